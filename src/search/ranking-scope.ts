import type { UsageRecord } from '../model/usage';
import { createCharacterMask } from './character-mask';
import type { Entry } from './entry';
import { calculateMaxUnrelatedBonus, type RankingSignals } from './scoring';
import type { SourceIndex } from './source-index';
import type { RankingContext, SearchItem } from './types';

/** An entry that usage or a pin may lift above its match weight. */
export interface BoostedEntry<Item extends SearchItem> extends RankingSignals {
  entry: Entry<Item>;
  /** A character mask of the entry's initials and its learned queries' first letters. */
  relatedMask: number;
  maxUnrelatedBonus: number;
}

export interface ScopedSource<
  Item extends SearchItem,
> extends SourceIndex<Item> {
  /** 0 for the source with the highest priority. */
  rank: number;
  /** Without hidden items. */
  boostedEntries: BoostedEntry<Item>[];
}

/** What a search needs that does not change between keystrokes. */
export interface RankingScope<Item extends SearchItem> {
  context: RankingContext;
  sources: readonly ScopedSource<Item>[];
  /** Holds undefined for a hidden item, so that one lookup excludes both from a scan. */
  boostedOrHidden: ReadonlyMap<Entry<Item>, BoostedEntry<Item> | undefined>;
}

const queryMasks = new WeakMap<UsageRecord, number>();

/** Memoized, because a launch replaces the scope but only one record. */
function getQueryMask(record: UsageRecord): number {
  let mask = queryMasks.get(record);
  if (mask === undefined) {
    const rows = [...record.queryCounts, ...record.recentLaunches];
    mask = createCharacterMask(rows.map(row => row.query.charAt(0)).join(''));
    queryMasks.set(record, mask);
  }
  return mask;
}

function createBoostedEntry<Item extends SearchItem>(
  entry: Entry<Item>,
  record: UsageRecord | undefined,
  context: RankingContext,
): BoostedEntry<Item> {
  const systemUsage = context.systemUsage.get(entry.item.id);
  const isPinned = context.pinnedIds.has(entry.item.id);
  return {
    entry,
    record,
    systemUsage,
    isPinned,
    // eslint-disable-next-line no-bitwise -- The union of two bit sets.
    relatedMask: entry.initialsMask | (record ? getQueryMask(record) : 0),
    maxUnrelatedBonus: calculateMaxUnrelatedBonus({
      record,
      systemUsage,
      isPinned,
    }),
  };
}

export function createRankingScope<Item extends SearchItem>(
  sourceIndexes: readonly SourceIndex<Item>[],
  context: RankingContext,
): RankingScope<Item> {
  const sources = sourceIndexes.map(
    (sourceIndex, rank): ScopedSource<Item> => ({
      ...sourceIndex,
      rank,
      boostedEntries: [],
    }),
  );
  const boostedOrHidden = new Map<
    Entry<Item>,
    BoostedEntry<Item> | undefined
  >();
  for (const { entriesById, boostedEntries } of sources) {
    const addBoostedEntry = (id: string, record?: UsageRecord): void => {
      const entry = entriesById.get(id);
      if (entry !== undefined && !boostedOrHidden.has(entry)) {
        const boosted = createBoostedEntry(entry, record, context);
        boostedOrHidden.set(entry, boosted);
        boostedEntries.push(boosted);
      }
    };
    context.hiddenIds.forEach(id => {
      const entry = entriesById.get(id);
      if (entry !== undefined) {
        boostedOrHidden.set(entry, undefined);
      }
    });
    context.usage.records.forEach(record => addBoostedEntry(record.id, record));
    context.systemUsage.forEach((_, id) => addBoostedEntry(id));
    context.pinnedIds.forEach(id => addBoostedEntry(id));
  }
  return { context: { ...context }, sources, boostedOrHidden };
}

export function isScopeCurrent(
  { context: previous }: RankingScope<SearchItem>,
  context: RankingContext,
): boolean {
  return (
    previous.usage === context.usage &&
    previous.systemUsage === context.systemUsage &&
    previous.pinnedIds === context.pinnedIds &&
    previous.hiddenIds === context.hiddenIds &&
    previous.sources === context.sources
  );
}

export function isExpired({ expiresAt }: SearchItem, now: number): boolean {
  return expiresAt !== undefined && expiresAt <= now;
}
