import { EMPTY_USAGE, type UsageTable } from '../../src/model/usage';
import {
  recordLaunch,
  SearchIndex,
  type RankingContext,
  type SearchItem,
} from '../../src/search';

export const NOW = Date.UTC(2027, 0, 15, 12);
export const RESULT_LIMIT = 50;
export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;

/** A string is an item with that title and id. */
export type ItemInput = string | (Partial<SearchItem> & { title: string });

export function createItem(input: ItemInput): SearchItem {
  const fields = typeof input === 'string' ? { title: input } : input;
  return { id: fields.title, keywords: [], ...fields };
}

/** The default search behaviour, without usage, pins or hidden items. */
export function createContext(
  overrides: Partial<RankingContext> = {},
): RankingContext {
  return {
    now: NOW,
    mode: 'frequency',
    usage: EMPTY_USAGE,
    systemUsage: new Map(),
    pinnedIds: new Set(),
    hiddenIds: new Set(),
    sources: ['contact', 'app'],
    matching: { initials: true, substring: true, typos: true },
    limit: RESULT_LIMIT,
    ...overrides,
  };
}

export async function createIndex(
  inputsBySource: Record<string, readonly ItemInput[]>,
): Promise<SearchIndex<SearchItem>> {
  const index = new SearchIndex();
  for (const [source, inputs] of Object.entries(inputsBySource)) {
    await index.setSource(source, inputs.map(createItem), async () => {});
  }
  return index;
}

export function searchIds(
  index: SearchIndex<SearchItem>,
  query: string,
  overrides?: Partial<RankingContext>,
): string[] {
  return index
    .search(query, createContext(overrides))
    .map(({ item }) => item.id);
}

/** Searches `inputs` as one source and returns the ids, best first. */
export async function rankItems(
  inputs: readonly ItemInput[],
  query: string,
  overrides?: Partial<RankingContext>,
): Promise<string[]> {
  return searchIds(await createIndex({ app: inputs }), query, overrides);
}

interface LaunchInput {
  id: string;
  query: string;
  count?: number;
  ageMs?: number;
}

/** Records `launches` in order. By default each happens once, two days ago. */
export function createUsage(...launches: LaunchInput[]): UsageTable {
  let usage = EMPTY_USAGE;
  for (const { id, query, count = 1, ageMs = 2 * DAY_MS } of launches) {
    for (let index = 0; index < count; index++) {
      usage = recordLaunch(usage, id, query, NOW - ageMs);
    }
  }
  return usage;
}
