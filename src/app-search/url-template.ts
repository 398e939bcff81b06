import { QUERY_PLACEHOLDER } from '../model/search-provider';

/** `encodeURIComponent` throws on these. With the `u` flag, a pair does not match. */
const LONE_SURROGATE_PATTERN = /[\uD800-\uDFFF]/gu;

/** `encodeURIComponent` keeps these, but parentheses delimit a label in a `geo:` link. */
const SUB_DELIMITER_PATTERN = /[!'()*]/g;

/** Puts `query`, percent-encoded once, in place of each placeholder. */
export function fillTemplate(template: string, query: string): string {
  const wellFormedQuery = query.replace(LONE_SURROGATE_PATTERN, '\uFFFD');
  const encodedQuery = encodeURIComponent(wellFormedQuery).replace(
    SUB_DELIMITER_PATTERN,
    character => `%${character.charCodeAt(0).toString(16).toUpperCase()}`,
  );
  return template.split(QUERY_PLACEHOLDER).join(encodedQuery);
}

export function isWebTemplate(template: string): boolean {
  return /^https?:/.test(template);
}
