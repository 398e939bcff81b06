import { normalizeText } from '../search';

/** The limit of the `q` parameter of `GET /suggest`. */
const MAX_SUGGESTION_QUERY_LENGTH = 200;

/** Each pattern also matches the unfinished form, which is typed first. */
const PRIVATE_TEXT_PATTERNS = [
  // A number or calculation: only digits, operators and punctuation.
  /^[\d\s!-/:-@[-`{-~×÷−·√π]*$/,
  // A phone number among words: a country code, an area code, or five digits.
  /\+\s?\d|\(\d|(?:^|\s)0\d|\d(?:[\s()./-]*\d){4}/,
  // An e-mail address, or a user name that may become one.
  /[@_]/,
  // A URL or address: a scheme, "www", or a dot or colon within a word.
  /^(?:https?|www)$|^localhost\b|[^\s\d][.:](?:\S|$)|\S\.[^\s\d]/,
  // A calculation among words: an operator after a digit, or a function call.
  /\d\s*[-+*/×÷−^=x]\s*(?:[\d(]|pi\b|$)|\d\s*%|[a-z]\(|(?:pi|π)\s*[-+*/×÷^]|^sqrt\b/,
  // A unit conversion.
  /^[-\d.,/]+.*\s(?:to|in|into|as)(?:\s|$)/,
];

/** Whether `query` may leave the phone for suggestions, given the user's consent. */
export function canSendQuery(query: string): boolean {
  if (query.length > MAX_SUGGESTION_QUERY_LENGTH) {
    return false;
  }
  const text = normalizeText(query);
  return !PRIVATE_TEXT_PATTERNS.some(pattern => pattern.test(text));
}
