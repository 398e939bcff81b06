import type { UsageRecord } from '../model/usage';
import { createCharacterMask } from './character-mask';
import type { Entry } from './entry';
import { calculateMaxUnrelatedBonus, type RankingSignals } from './scoring';
import type { SourceIndex } from './source-index';
import type { RankingContext, SearchItem } from './types';

/** An entry that usage or a pin may lift above its match weight. */
export interface BoostedEntry<Item extends SearchItem> extends RankingSignals {
  entry: Entry<Item>;
  characterMask: number;
  initialsMask: number;
  /** A character mask of the entry's initials and its learned queries' first letters. */
  relatedMask: number;
  maxUnrelatedBonus: number;
}

export interface ScopedSource<
  Item extends SearchItem,
> extends SourceIndex<Item> {
  /** 0 for the source with the highest priority. */
  rank: number;
  /** Without hidden items, in descending order of `maxUnrelatedBonus`. */
  boostedEntries: BoostedEntry<Item>[];
  /** By entry index. Holds undefined for a hidden item, so that one lookup excludes both from a scan. */
  boostedOrHidden: ReadonlyMap<number, BoostedEntry<Item> | undefined>;
}

/** What a search needs that does not change between keystrokes. */
export interface RankingScope<Item extends SearchItem> {
  context: RankingContext;
  sources: readonly ScopedSource<Item>[];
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
  { entries, characterMasks, initialsMasks }: SourceIndex<Item>,
  entryIndex: number,
  record: UsageRecord | undefined,
  context: RankingContext,
): BoostedEntry<Item> {
  const entry = entries[entryIndex];
  const initialsMask = initialsMasks[entryIndex];
  const systemUsage = context.systemUsage.get(entry.item.id);
  const isPinned = context.pinnedIds.has(entry.item.id);
  return {
    entry,
    record,
    systemUsage,
    isPinned,
    characterMask: characterMasks[entryIndex],
    initialsMask,
    // eslint-disable-next-line no-bitwise -- The union of two bit sets.
    relatedMask: initialsMask | (record ? getQueryMask(record) : 0),
    maxUnrelatedBonus: calculateMaxUnrelatedBonus({
      record,
      systemUsage,
      isPinned,
    }),
  };
}

function createScopedSource<Item extends SearchItem>(
  sourceIndex: SourceIndex<Item>,
  rank: number,
  context: RankingContext,
): ScopedSource<Item> {
  const { entryIndexesById } = sourceIndex;
  const boostedEntries: BoostedEntry<Item>[] = [];
  const boostedOrHidden = new Map<number, BoostedEntry<Item> | undefined>();
  const addBoostedEntry = (id: string, record?: UsageRecord): void => {
    const entryIndex = entryIndexesById.get(id);
    if (entryIndex !== undefined && !boostedOrHidden.has(entryIndex)) {
      const boosted = createBoostedEntry(
        sourceIndex,
        entryIndex,
        record,
        context,
      );
      boostedOrHidden.set(entryIndex, boosted);
      boostedEntries.push(boosted);
    }
  };
  context.hiddenIds.forEach(id => {
    const entryIndex = entryIndexesById.get(id);
    if (entryIndex !== undefined) {
      boostedOrHidden.set(entryIndex, undefined);
    }
  });
  context.usage.records.forEach(record => addBoostedEntry(record.id, record));
  context.systemUsage.forEach((_, id) => addBoostedEntry(id));
  context.pinnedIds.forEach(id => addBoostedEntry(id));
  boostedEntries.sort((a, b) => b.maxUnrelatedBonus - a.maxUnrelatedBonus);
  return { ...sourceIndex, rank, boostedEntries, boostedOrHidden };
}

export function createRankingScope<Item extends SearchItem>(
  sourceIndexes: readonly SourceIndex<Item>[],
  context: RankingContext,
): RankingScope<Item> {
  return {
    context: { ...context },
    sources: sourceIndexes.map((sourceIndex, rank) =>
      createScopedSource(sourceIndex, rank, context),
    ),
  };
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
