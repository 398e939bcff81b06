import {
  createRecentSearch,
  listPurgeableIds,
  MAX_UNPINNED_SEARCH_COUNT,
  RETENTION_MS,
} from './recent-searches';

test('a search is purged at its expiry and not before', () => {
  const searches = [createRecentSearch('youtube', 'lofi', 0)];
  expect(listPurgeableIds(searches, new Set(), RETENTION_MS - 1)).toEqual([]);
  expect(listPurgeableIds(searches, new Set(), RETENTION_MS)).toHaveLength(1);
});

test('the oldest unpinned search is purged past the limit', () => {
  const searches = Array.from(
    { length: MAX_UNPINNED_SEARCH_COUNT + 2 },
    (_, index) => createRecentSearch('youtube', `query ${index}`, 0),
  );
  const [secondOldest, oldest] = searches.slice(-2);
  expect(listPurgeableIds(searches, new Set([oldest.id]), 0)).toEqual([
    secondOldest.id,
  ]);
});
