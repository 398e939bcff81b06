import type { Entry } from '../entry';
import type { Field } from '../field';
import type { TextRange } from '../types';

export const MatchWeight = {
  exact: 3,
  initials: 3,
  prefix: 2,
  partial: 1,
  typo: 1,
} as const;

export type MatchKind =
  | 'exact'
  | 'consecutiveInitials'
  | 'skippingInitials'
  | 'prefix'
  | 'partial'
  | 'typo';

export interface Match {
  /** Undefined for a phone number. */
  field: Field | undefined;
  /** Ranges of the field's normalized text, ascending by start. */
  ranges: readonly TextRange[];
}

/** One kind of match for one query. */
export interface Matcher {
  kind: MatchKind;
  weight: number;
  /** Every match has all index keys of at least one of these sets. */
  keySets: readonly (readonly number[])[];
  /** Every match has these bits in its `initialsMask`. */
  initialsMask: number;
  matchEntry: (entry: Entry) => Match | undefined;
}

export type FieldMatcher = (field: Field) => TextRange[] | undefined;

/** Returns the match in the entry's first matching field. */
export function matchFields(
  { fields }: Entry,
  matchField: FieldMatcher,
): Match | undefined {
  for (let index = 0; index < fields.length; index++) {
    const field = fields[index];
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
