import { filterSource } from './filtering';
import { createHighlights } from './highlights';
import { MAX_QUERY_LENGTH, parseQuery } from './query';
import { rankCandidates } from './ranking';
import {
  createRankingScope,
  isExpired,
  isScopeCurrent,
  type RankingScope,
} from './ranking-scope';
import { calculateActivation, calculateLastUseAge } from './scoring';
import { runInSlices } from './sliced-task';
import {
  buildSourceIndex,
  compareItems,
  type SourceIndex,
} from './source-index';
import { rankWithStableTop } from './stable-top';
import type { RankingContext, SearchItem, SearchResult } from './types';

/** Indexes items by source. Usage, pins and settings are arguments, so they rebuild nothing. */
export class SearchIndex<Item extends SearchItem> {
  private readonly sourceIndexes = new Map<string, SourceIndex<Item>>();
  private readonly latestBuilds = new Map<string, unknown>();
  private scope: RankingScope<Item> | undefined;

  /**
   * Replaces the items of `source`, awaiting `yieldControl` about once a frame. The
   * previous items are served until it resolves. A later call for the same source makes
   * this one resolve early, without effect.
   */
  async setSource(
    source: string,
    items: readonly Item[],
    yieldControl: () => Promise<void>,
  ): Promise<void> {
    const buildToken = {};
    this.latestBuilds.set(source, buildToken);
    const isSuperseded = (): boolean =>
      this.latestBuilds.get(source) !== buildToken;
    const sourceIndex = await runInSlices(
      buildSourceIndex(items),
      yieldControl,
      isSuperseded,
    );
    if (sourceIndex !== undefined && !isSuperseded()) {
      this.sourceIndexes.set(source, sourceIndex);
      this.scope = undefined;
    }
  }

  getItem(id: string): Item | undefined {
    for (const { entries, entryIndexesById } of this.sourceIndexes.values()) {
      const entryIndex = entryIndexesById.get(id);
      if (entryIndex !== undefined) {
        return entries[entryIndex].item;
      }
    }
    return undefined;
  }

  /** The best matches, best first. A blank query has none. */
  search(query: string, context: RankingContext): SearchResult<Item>[] {
    const parsedQuery = parseQuery(query);
    if (parsedQuery === undefined) {
      return [];
    }
    const rank =
      context.mode === 'recency' ? rankWithStableTop : rankCandidates;
    const matches = rank(parsedQuery, this.getScope(context), context);
    return matches.map(({ entry, match }) => ({
      item: entry.item,
      highlights: createHighlights(entry, match),
    }));
  }

  /**
   * For the empty query: the unpinned, visible items that were launched, likeliest first,
   * then the apps that only the system saw in use, latest first.
   */
  listLikelyItems(context: RankingContext): Item[] {
    const { now, limit } = context;
    return this.getScope(context)
      .sources.flatMap(source => source.boostedEntries)
      .filter(({ entry, isPinned }) => !isPinned && !isExpired(entry.item, now))
      .map(boosted => ({
        item: boosted.entry.item,
        activation: calculateActivation(
          boosted.record?.recentLaunches ?? [],
          now,
        ),
        age: calculateLastUseAge(boosted, now),
      }))
      .sort(
        (a, b) =>
          b.activation - a.activation ||
          a.age - b.age ||
          compareItems(a.item, b.item),
      )
      .slice(0, limit)
      .map(({ item }) => item);
  }

  /** All literal matches, in each source's own order. A blank query matches every item. */
  filter(query: string, sources: readonly string[]): Item[] {
    if (query.length > MAX_QUERY_LENGTH) {
      return [];
    }
    const parsedQuery = parseQuery(query);
    return this.getSourceIndexes(sources).flatMap(sourceIndex =>
      filterSource(sourceIndex, parsedQuery),
    );
  }

  private getSourceIndexes(sources: readonly string[]): SourceIndex<Item>[] {
    return sources.flatMap(source => this.sourceIndexes.get(source) ?? []);
  }

  private getScope(context: RankingContext): RankingScope<Item> {
    if (this.scope === undefined || !isScopeCurrent(this.scope, context)) {
      const sourceIndexes = this.getSourceIndexes(context.sources);
      this.scope = createRankingScope(sourceIndexes, context);
    }
    return this.scope;
  }
}
