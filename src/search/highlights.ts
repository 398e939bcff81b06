import { graphemeSegments } from 'unicode-segmenter/grapheme';

import type { Entry } from './entry';
import { normalizeField } from './field';
import type { Match } from './matchers/matcher';
import type { TextRange } from './types';

/** For each code unit of `title` up to `lastOffset`, its grapheme. */
function listGraphemeRanges(title: string, lastOffset: number): TextRange[] {
  const ranges: TextRange[] = [];
  for (const { index, segment } of graphemeSegments(title)) {
    const range = { start: index, end: index + segment.length };
    while (ranges.length < range.end) {
      ranges.push(range);
    }
    if (range.end > lastOffset) {
      break;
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
      ? ranges.filter(range => range.end <= entry.titleField.text.length)
      : ranges;
  if (field.hasIdentityOffsets) {
    return mergeRanges(titleRanges);
  }
  const { title } = entry.item;
  const { offsets } = normalizeField(title, field.role);
  const lastEnd = Math.max(1, ...titleRanges.map(range => range.end));
  const graphemeRanges = listGraphemeRanges(title, offsets[lastEnd - 1]);
  return mergeRanges(
    titleRanges.map(({ start, end }) => ({
      start: graphemeRanges[offsets[start]].start,
      end: graphemeRanges[offsets[end - 1]].end,
    })),
  );
}
