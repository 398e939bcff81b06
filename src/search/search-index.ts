import { normalizeText } from './normalization';
import type { RankingContext, SearchItem, SearchResult } from './types';

export class SearchIndex<Item extends SearchItem> {
  private readonly sources = new Map<string, readonly Item[]>();

  async setSource(
    source: string,
    items: readonly Item[],
    yieldControl: () => Promise<void>,
  ): Promise<void> {
    await yieldControl();
    this.sources.set(source, items);
  }

  getItem(id: string): Item | undefined {
    return [...this.sources.values()].flat().find(item => item.id === id);
  }

  search(query: string, context: RankingContext): SearchResult<Item>[] {
    return this.filter(query, context.sources)
      .filter(item => !context.hiddenIds.has(item.id))
      .slice(0, context.limit)
      .map(item => ({ item, highlights: [] }));
  }

  listLikelyItems(context: RankingContext): Item[] {
    return context.usage.records
      .flatMap(record => this.getItem(record.id) ?? [])
      .filter(
        item =>
          !context.hiddenIds.has(item.id) && !context.pinnedIds.has(item.id),
      )
      .slice(0, context.limit);
  }

  filter(query: string, sources: readonly string[]): Item[] {
    const text = normalizeText(query);
    return sources
      .flatMap(source => this.sources.get(source) ?? [])
      .filter(item => normalizeText(item.title).includes(text));
  }
}
