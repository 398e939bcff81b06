import { startsWithRegionalIndicator } from './flags';
import { createMatcherTiers } from './matchers/create-matchers';
import { selectPostings } from './posting-selection';
import type { Query } from './query';
import type { SourceIndex } from './source-index';
import type { MatchingOptions, SearchItem } from './types';

const LITERAL_MATCHING: MatchingOptions = {
  initials: true,
  substring: true,
  typos: false,
};

/** For each entry index, 1 if the entry matches. */
function flagMatches(
  { entries, postingLists }: SourceIndex<SearchItem>,
  query: Query,
): Uint8Array {
  const { text } = query;
  const isSubstringSufficient = !startsWithRegionalIndicator(text);
  const flags = new Uint8Array(entries.length);
  for (const matcher of createMatcherTiers(query, LITERAL_MATCHING).flat()) {
    const postings = selectPostings(postingLists, matcher.condition);
    for (let index = 0; index < postings.length; index++) {
      const entryIndex = postings[index];
      const entry = entries[entryIndex];
      // `includes` accepts most matches of a common query for less than a matcher costs.
      if (
        flags[entryIndex] === 0 &&
        ((isSubstringSufficient && entry.titleField.text.includes(text)) ||
          matcher.matchEntry(entry))
      ) {
        flags[entryIndex] = 1;
      }
    }
  }
  return flags;
}

/** The literal matches in the source's own order, or all items without a `query`. */
export function filterSource<Item extends SearchItem>(
  sourceIndex: SourceIndex<Item>,
  query: Query | undefined,
): Item[] {
  const { entries, entryIndexesById } = sourceIndex;
  const flags = query && flagMatches(sourceIndex, query);
  const items: Item[] = [];
  entryIndexesById.forEach(entryIndex => {
    if (flags === undefined || flags[entryIndex] === 1) {
      items.push(entries[entryIndex].item);
    }
  });
  return items;
}
