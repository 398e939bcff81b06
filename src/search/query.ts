import { CharacterType, type FoldedText } from './character-folding';
import { normalizeWithOffsets, removeSeparators } from './normalization';
import { parsePhoneNumber, type PhoneNumber } from './phone-number';

/** A longer query matches nothing and teaches nothing. */
export const MAX_QUERY_LENGTH = 256;

/** Separators that people add to or drop from a name. Others, as in "c++", stay literal. */
const OPTIONAL_SEPARATOR_PATTERN = /[ '_-]/g;

export interface Query extends FoldedText {
  /** `text` without separators. */
  compactText: string;
  /** `text` without optional separators. */
  joinedText: string;
  /** The first letter or digit, or the empty string. */
  firstLetter: string;
  /** The whitespace-separated parts, in typed order. */
  tokens: readonly FoldedText[];
  phoneNumber: PhoneNumber | undefined;
}

/** Returns undefined for a blank query and one over `MAX_QUERY_LENGTH`. */
export function parseQuery(original: string): Query | undefined {
  if (original.length > MAX_QUERY_LENGTH) {
    return undefined;
  }
  const folded = normalizeWithOffsets(original);
  const { text, types } = folded;
  if (text === '') {
    return undefined;
  }
  const compactText = removeSeparators(folded);
  return {
    text,
    types,
    compactText,
    joinedText: text.replace(OPTIONAL_SEPARATOR_PATTERN, ''),
    firstLetter: compactText.charAt(0),
    tokens: splitTokens(folded),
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

export function startsWithSeparator({ types }: FoldedText): boolean {
  return types[0] === CharacterType.separator;
}
