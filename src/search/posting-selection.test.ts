import { createContext, createItem } from '../../test/search/support';
import { createMatcherTiers } from './matchers/create-matchers';
import { selectPostings } from './posting-selection';
import { parseQuery } from './query';
import { runInSlices } from './sliced-task';
import { buildSourceIndex } from './source-index';

const PHOTO_COUNT = 500;
const PHOTOS = Array.from({ length: PHOTO_COUNT }, (_, index) =>
  createItem(`IMG_20240101_${100_000 + index}.jpg`),
);

/** The most photos that a matcher of `kind` has to check for `text`. */
async function countCandidates(text, kind) {
  const { postingLists } = await runInSlices(
    buildSourceIndex(PHOTOS),
    async () => {},
    () => false,
  );
  const counts = createMatcherTiers(parseQuery(text), createContext().matching)
    .flat()
    .filter(matcher => matcher.kind === kind)
    .map(({ condition }) => selectPostings(postingLists, condition).length);
  expect(counts).not.toEqual([]);
  return Math.max(...counts);
}

test.each([
  ['a phone number', '555 2024', 'phoneNumber'],
  ['a leading symbol that they lack', '+2', 'substring'],
  ['a trailing symbol that they lack', '20*', 'prefix'],
  ['a repeated initial', 'i i', 'prefix'],
  ['a typo beside a word with its initial', 'img img', 'typo'],
])('similar titles are not candidates for %s', async (_, text, kind) => {
  expect(await countCandidates(text, kind)).toBeLessThan(PHOTO_COUNT / 10);
});
