import { foldCharacter } from './character-folding';
import type { Entry } from './entry';
import { normalizeField } from './field';
import type { Match } from './matchers/matcher';
import type { TextRange } from './types';

const ZERO_WIDTH_JOINER = '\u200d';

function isRegionalIndicator(text: string): boolean {
  return text.length === 2 && text >= '\u{1F1E6}' && text <= '\u{1F1FF}';
}

/** True if `character` is drawn as a part of the `grapheme` before it. */
function extendsGrapheme(grapheme: string, character: string): boolean {
  const isHangulVowelOrFinal = character >= '\u1160' && character <= '\u11ff';
  return (
    foldCharacter(character).text === '' ||
    isHangulVowelOrFinal ||
    grapheme.endsWith(ZERO_WIDTH_JOINER) ||
    (isRegionalIndicator(grapheme) && isRegionalIndicator(character))
  );
}

/** For each code unit of `title`, its grapheme. Hermes has no `Intl.Segmenter`. */
function listGraphemeRanges(title: string): TextRange[] {
  const ranges: TextRange[] = [];
  let range = { start: 0, end: 0 };
  for (const character of title) {
    if (!extendsGrapheme(title.slice(range.start, range.end), character)) {
      range = { start: range.end, end: range.end };
    }
    range.end += character.length;
    while (ranges.length < range.end) {
      ranges.push(range);
    }
  }
  return ranges;
}

function mergeRanges(ranges: readonly TextRange[]): readonly TextRange[] {
  if (ranges.length < 2) {
    return ranges;
  }
  const merged: TextRange[] = [];
  for (const { start, end } of ranges) {
    const last = merged[merged.length - 1];
    if (last !== undefined && start <= last.end) {
      last.end = Math.max(last.end, end);
    } else {
      merged.push({ start, end });
    }
  }
  return merged;
}

/** Converts a match to ranges of whole graphemes in the original title. */
export function createHighlights(
  entry: Entry,
  { field, ranges }: Match,
): readonly TextRange[] {
  if (field === undefined || field.role === 'keyword') {
    return [];
  }
  const titleRanges =
    field === entry.combinedField
      ? ranges.filter(range => range.end <= entry.fields[0].text.length)
      : ranges;
  if (entry.hasIdentityOffsets) {
    return mergeRanges(titleRanges);
  }
  const { title } = entry.item;
  const { offsets } = normalizeField(title, field.role);
  const graphemeRanges = listGraphemeRanges(title);
  return mergeRanges(
    titleRanges.map(({ start, end }) => ({
      start: graphemeRanges[offsets[start]].start,
      end: graphemeRanges[offsets[end - 1]].end,
    })),
  );
}
