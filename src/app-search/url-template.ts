import { QUERY_PLACEHOLDER } from '../model/search-provider';

/** Matches a surrogate pair, or else a lone surrogate. */
const SURROGATE_PATTERN = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;

/** `encodeURIComponent` keeps these, but parentheses delimit a label in a `geo:` link. */
const SUB_DELIMITER_PATTERN = /[!'()*]/g;

/** Replaces each lone surrogate, on which `encodeURIComponent` throws, with U+FFFD. */
function replaceLoneSurrogates(text: string): string {
  return text.replace(SURROGATE_PATTERN, match =>
    match.length === 2 ? match : '\uFFFD',
  );
}

/** Puts `query`, percent-encoded once, in place of each placeholder. */
export function fillTemplate(template: string, query: string): string {
  const encodedQuery = encodeURIComponent(replaceLoneSurrogates(query)).replace(
    SUB_DELIMITER_PATTERN,
    character => `%${character.charCodeAt(0).toString(16).toUpperCase()}`,
  );
  return template.split(QUERY_PLACEHOLDER).join(encodedQuery);
}

export function isWebTemplate(template: string): boolean {
  return /^https?:/.test(template);
}
