import type { Entry } from '../entry';
import type { Field } from '../field';
import type { KeyCondition } from '../posting-selection';
import type { TextRange } from '../types';

export const MATCH_WEIGHTS = {
  exact: 3,
  consecutiveInitials: 3,
  skippingInitials: 3,
  prefix: 2,
  substring: 1,
  phoneNumber: 1,
  scatteredInitials: 1,
  typo: 1,
} as const;

export type MatchKind = keyof typeof MATCH_WEIGHTS;

export interface Match {
  /** Undefined for a phone number. */
  field: Field | undefined;
  /** Ranges of the field's normalized text, ascending by start. */
  ranges: readonly TextRange[];
}

/** One kind of match for one query. */
export interface Matcher {
  kind: MatchKind;
  /** Every match meets this. */
  condition: KeyCondition;
  /** Every match at the start of a title starts the title's `compactText` with this. */
  titlePrefix: string;
  /** Every match has these bits in its initials mask. */
  initialsMask: number;
  matchEntry: (entry: Entry) => Match | undefined;
}

export type FieldMatcher = (field: Field) => TextRange[] | undefined;

/** Returns the match in the entry's first matching field. */
export function matchFields(
  { titleField, otherFields }: Entry,
  matchField: FieldMatcher,
): Match | undefined {
  const titleRanges = matchField(titleField);
  if (titleRanges !== undefined) {
    return { field: titleField, ranges: titleRanges };
  }
  for (let index = 0; index < otherFields.length; index++) {
    const field = otherFields[index];
    const ranges = matchField(field);
    if (ranges !== undefined) {
      return { field, ranges };
    }
  }
  return undefined;
}

/** True if the match covers the title's first letter with the query's first letter. */
export function isMatchAtStart(
  entry: Entry,
  { field, ranges }: Match,
  firstLetter: string,
): boolean {
  return (
    entry.firstLetter === firstLetter &&
    field !== undefined &&
    field.role !== 'keyword' &&
    ranges[0].start <= field.starts[0]
  );
}
