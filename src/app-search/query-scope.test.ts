import fc from 'fast-check';
import { formatScope, parseScope } from './query-scope';

const youTube = { name: 'YouTube', keywords: ['yt'] };
const notes = { name: 'Keep Notes', keywords: [] };
const providers = [youTube, notes];

test.each([
  ['yt lofi beats', youTube, 'lofi beats'],
  [' YT  lofi ', youTube, 'lofi'],
  ['yt ', youTube, ''],
  ['@keepnotes milk', notes, 'milk'],
])('"%s" is scoped', (text, provider, query) => {
  expect(parseScope(text, providers)).toEqual({ provider, query });
});

test.each(['yt', 'ytx lofi', 'lofi yt ', ''])('"%s" is not scoped', text => {
  expect(parseScope(text, providers)).toBeUndefined();
});

test('a formatted scope parses to itself', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...providers),
      fc.string(),
      (provider, text) => {
        const scope = { provider, query: text.trim() };
        expect(parseScope(formatScope(scope), providers)).toEqual(scope);
      },
    ),
    { seed: 4 },
  );
});
