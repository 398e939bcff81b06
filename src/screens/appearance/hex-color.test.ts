import { hexColorSchema } from './hex-color';

test.each([
  ['#0B7C88', '#0B7C88'],
  ['0b7c88', '#0B7C88'],
  ['#f0a', '#FF00AA'],
  [' f0a ', '#FF00AA'],
])('%p is read as %s', (text, expected) => {
  expect(hexColorSchema.parse(text)).toBe(expected);
});

test.each(['', '#', '#12', '1234', '#12345', '#0B7C88FF', 'red', '##123'])(
  '%p is refused',
  text => {
    expect(hexColorSchema.safeParse(text).success).toBe(false);
  },
);
