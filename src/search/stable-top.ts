import type { Candidate } from './candidate';
import type { Entry } from './entry';
import { createMatcherTiers } from './matchers/create-matchers';
import { isMatchAtStart } from './matchers/matcher';
import { createPrefixMatcher } from './matchers/prefix-matcher';
import { createSubstringMatcher } from './matchers/substring-matcher';
import { truncateQuery, type Query } from './query';
import { rankCandidates } from './ranking';
import type { RankingScope } from './ranking-scope';
import type { RankingContext, SearchItem } from './types';

/** Each earlier keystroke may cost a search, so a longer query is ranked on its own. */
const MAX_TRACKED_QUERY_LENGTH = 32;

/** True if `query` is a prefix of the entry's words, or of its title without separators. */
function isPrefixOf(
  query: Query,
  entry: Entry,
  { matching }: RankingContext,
): boolean {
  if (createPrefixMatcher(query).matchEntry(entry) !== undefined) {
    return true;
  }
  const match = createSubstringMatcher(query).matchEntry(entry);
  return (
    matching.substring &&
    match !== undefined &&
    isMatchAtStart(entry, match, query.firstLetter)
  );
}

/** Replays the keystrokes before `query` and returns the last one's top result. */
function findPreviousTopEntry<Item extends SearchItem>(
  query: Query,
  scope: RankingScope<Item>,
  context: RankingContext,
): Entry<Item> | undefined {
  const topContext = { ...context, limit: 1 };
  let topEntry: Entry<Item> | undefined;
  for (let length = 1; length < query.text.length; length++) {
    const prefix = truncateQuery(query, length);
    if (topEntry === undefined || !isPrefixOf(prefix, topEntry, context)) {
      topEntry = rankCandidates(prefix, scope, topContext).at(0)?.entry;
    }
  }
  return topEntry;
}

/**
 * Ranks like `rankCandidates`, but keeps the previous keystroke's top result first while `query`
 * is a prefix of it. An exact match displaces it, since no further letter could find that one.
 */
export function rankWithStableTop<Item extends SearchItem>(
  query: Query,
  scope: RankingScope<Item>,
  context: RankingContext,
): Pick<Candidate<Item>, 'entry' | 'match'>[] {
  const candidates = rankCandidates(query, scope, context);
  const bestKind = candidates.at(0)?.kind;
  if (
    bestKind === undefined ||
    bestKind === 'exact' ||
    bestKind === 'typo' ||
    query.text.length > MAX_TRACKED_QUERY_LENGTH
  ) {
    return candidates;
  }
  const entry = findPreviousTopEntry(query, scope, context);
  if (entry === undefined || !isPrefixOf(query, entry, context)) {
    return candidates;
  }
  const [match] = createMatcherTiers(query, context.matching)
    .flat()
    .flatMap(({ matchEntry }) => matchEntry(entry) ?? []);
  const others = candidates.filter(candidate => candidate.entry !== entry);
  return [{ entry, match }, ...others].slice(0, context.limit);
}
