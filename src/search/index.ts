export { normalizeText } from './normalization';
export { MAX_QUERY_LENGTH } from './query';
export { SearchIndex } from './search-index';
export type {
  MatchingOptions,
  RankingContext,
  SearchItem,
  SearchResult,
  SystemUsage,
  TextRange,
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
