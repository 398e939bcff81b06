import type { RankingMode, UsageTable } from '../model/usage';

export interface SearchItem {
  id: string;
  title: string;
  keywords: readonly string[];
  phoneNumbers?: readonly string[];
  expiresAt?: number;
}

/** UTF-16 offsets; `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

export interface SearchResult<Item extends SearchItem> {
  item: Item;
  /** Ascending, disjoint ranges of `item.title`. Empty for a keyword or phone number match. */
  highlights: readonly TextRange[];
}

export interface SystemUsage {
  foregroundMs: number;
  lastUsedAt: number;
}

export interface MatchingOptions {
  initials: boolean;
  substring: boolean;
  typos: boolean;
}

/** The index memoizes on the identity of each collection, so replace one instead of mutating it. */
export interface RankingContext {
  now: number;
  mode: RankingMode;
  usage: UsageTable;
  /** Android's app usage statistics, by item id. */
  systemUsage: ReadonlyMap<string, SystemUsage>;
  pinnedIds: ReadonlySet<string>;
  hiddenIds: ReadonlySet<string>;
  /** The enabled sources, highest priority first. */
  sources: readonly string[];
  matching: MatchingOptions;
  limit: number;
}
