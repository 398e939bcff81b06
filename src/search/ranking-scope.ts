import type { Entry } from './entry';
import type { RankingSignals } from './scoring';
import type { SourceIndex } from './source-index';
import type { RankingContext, SearchItem } from './types';

/** An entry that usage or a pin may lift above its match weight. */
export interface BoostedEntry<Item extends SearchItem> extends RankingSignals {
  entry: Entry<Item>;
  sourceRank: number;
}

/** What a search needs that does not change between keystrokes. */
export interface RankingScope<Item extends SearchItem> {
  context: RankingContext;
  /** The enabled sources, highest priority first. */
  sourceIndexes: readonly SourceIndex<Item>[];
  /** Without hidden items. */
  boostedEntries: readonly BoostedEntry<Item>[];
  boostedOrHiddenIds: ReadonlySet<string>;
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

export function createRankingScope<Item extends SearchItem>(
  sourceIndexes: readonly SourceIndex<Item>[],
  context: RankingContext,
): RankingScope<Item> {
  const { usage, systemUsage, pinnedIds, hiddenIds } = context;
  const boostedEntries: BoostedEntry<Item>[] = [];
  const boostedOrHiddenIds = new Set(hiddenIds);

  const addBoostedEntry = (
    id: string,
    record: RankingSignals['record'],
  ): void => {
    if (boostedOrHiddenIds.has(id)) {
      return;
    }
    boostedOrHiddenIds.add(id);
    for (let sourceRank = 0; sourceRank < sourceIndexes.length; sourceRank++) {
      const entry = sourceIndexes[sourceRank].entriesById.get(id);
      if (entry !== undefined) {
        boostedEntries.push({
          entry,
          sourceRank,
          record,
          systemUsage: systemUsage.get(id),
          isPinned: pinnedIds.has(id),
        });
        return;
      }
    }
  };
  usage.records.forEach(record => addBoostedEntry(record.id, record));
  systemUsage.forEach((_, id) => addBoostedEntry(id, undefined));
  pinnedIds.forEach(id => addBoostedEntry(id, undefined));

  return {
    context: { ...context },
    sourceIndexes,
    boostedEntries,
    boostedOrHiddenIds,
  };
}

export function isExpired({ expiresAt }: SearchItem, now: number): boolean {
  return expiresAt !== undefined && expiresAt <= now;
}
