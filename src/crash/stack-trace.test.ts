import fc from 'fast-check';
import { formatStackTrace } from './stack-trace';

const FRAMES = [
  '    at openContact (address at index.android.bundle:1:48213)',
  '    at forEach (native)',
].join('\n');

function createError(message, frames = FRAMES) {
  const error = new TypeError(message);
  error.stack = `TypeError: ${message}\n${frames}`;
  return error;
}

test('keeps the type and the frames', () => {
  expect(formatStackTrace(createError('no number for Bella Ortiz'))).toBe(
    `TypeError\n${FRAMES}`,
  );
});

test('drops message lines that look like frames', () => {
  const error = createError('bad title:\n    at Bella (0412 555:1:2)');
  expect(formatStackTrace(error)).toBe(`TypeError\n${FRAMES}`);
});

test('replaces a name that is not an error type', () => {
  const error = Object.assign(createError('failed'), { name: 'Bella Ortiz' });
  expect(formatStackTrace(error)).toBe(`Error\n${FRAMES}`);
});

test('reports nothing of a thrown string', () => {
  expect(formatStackTrace('call Bella')).toBe('NonErrorThrown');
});

test('keeps the top 100 frames of a stack overflow', () => {
  const error = createError('overflow', Array(5000).fill(FRAMES).join('\n'));
  expect(formatStackTrace(error).split('\n')).toHaveLength(101);
});

test('gives the same trace for any message', () => {
  fc.assert(
    fc.property(fc.array(fc.string()), lines => {
      const error = createError(lines.join('\n    at '));
      expect(formatStackTrace(error)).toBe(`TypeError\n${FRAMES}`);
    }),
    { seed: 1 },
  );
});
