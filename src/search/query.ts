import { CharacterType, type FoldedText } from './character-folding';
import { normalizeWithOffsets, removeSeparators } from './normalization';
import { parsePhoneNumber, type PhoneNumber } from './phone-number';

/** A longer query matches nothing and teaches nothing. */
export const MAX_QUERY_LENGTH = 256;

/** Separators that people add to or drop from a name. Others, as in "c++", stay literal. */
export const OPTIONAL_SEPARATORS = " '_-";
const OPTIONAL_SEPARATOR_PATTERN = new RegExp(`[${OPTIONAL_SEPARATORS}]`, 'g');
/** Leading consonants are typed with the spaces between their words. */
const HANGUL_INITIALS_PATTERN = /^[\u1100-\u1112 ]+$/;

export interface Query extends FoldedText {
  /** `text` without separators. */
  compactText: string;
  /** `text` without optional separators. */
  joinedText: string;
  /** The first letter or digit, or the empty string. */
  firstLetter: string;
  /** The initials that `text` may stand for, or the empty string. */
  initials: string;
  /** The whitespace-separated parts, in typed order. Symbols alone are one token. */
  tokens: readonly FoldedText[];
  hasDigit: boolean;
  phoneNumber: PhoneNumber | undefined;
}

/** Returns undefined for a blank query and one over `MAX_QUERY_LENGTH`. */
export function parseQuery(original: string): Query | undefined {
  if (original.length > MAX_QUERY_LENGTH) {
    return undefined;
  }
  const folded = normalizeWithOffsets(original);
  return folded.text === '' ? undefined : createQuery(folded);
}

/** The query as it was after its first `length` code units. */
export function truncateQuery({ text, types }: Query, length: number): Query {
  const prefix = text.slice(0, length).trimEnd();
  return createQuery({ text: prefix, types: types.slice(0, prefix.length) });
}

function createQuery(folded: FoldedText): Query {
  const { text, types } = folded;
  const compactText = removeSeparators(folded);
  return {
    text,
    types,
    compactText,
    joinedText: text.replace(OPTIONAL_SEPARATOR_PATTERN, ''),
    firstLetter: compactText.charAt(0),
    initials:
      text === compactText || HANGUL_INITIALS_PATTERN.test(text)
        ? compactText
        : '',
    tokens: compactText === '' ? [folded] : splitTokens(folded),
    hasDigit: types.includes(CharacterType.digit),
    phoneNumber: parsePhoneNumber(text),
  };
}

function splitTokens({ text, types }: FoldedText): FoldedText[] {
  let start = 0;
  return text.split(' ').map(word => {
    const token = {
      text: word,
      types: types.slice(start, start + word.length),
    };
    start += word.length + 1;
    return token;
  });
}

/** The initials of the words that `tokens` claim, one each. Punctuation may claim none. */
export function joinClaimedInitials(tokens: readonly FoldedText[]): string {
  return tokens
    .map(token => (startsWithSeparator(token) ? '' : token.text[0]))
    .join('');
}

export function startsWithSeparator({ types }: FoldedText): boolean {
  return types[0] === CharacterType.separator;
}
