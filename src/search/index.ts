export { normalizeText } from './normalization';
export { MAX_QUERY_LENGTH } from './query';
export { SearchIndex } from './search-index';
export { runInSlices, type SlicedTask } from './sliced-task';
export type {
  RankingContext,
  SearchItem,
  SearchResult,
  SystemUsage,
} from './types';
export {
  countUsedItems,
  mapUsageIds,
  mergeUsage,
  recordLaunch,
  removeUsage,
  restoreUsage,
  summarizeUsage,
} from './usage';
