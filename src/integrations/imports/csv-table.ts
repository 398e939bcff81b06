import Papa from 'papaparse';
import { ImportError } from './import-error';
import { checkItemCount, MAX_ADDED_ITEM_COUNT } from './import-limits';

const DELIMITERS = [',', ';', '\t'];
/** How far below a title or a description the header may be. */
const MAX_PREAMBLE_LINE_COUNT = 50;
/** In UTF-16 code units. */
const MAX_HEADER_LENGTH = 2000;
/** More than the item limit, because a note may take several lines. */
const MAX_LINE_COUNT = 4 * MAX_ADDED_ITEM_COUNT;
/**
 * A line break with the empty rows after it. Removing them first spares the
 * parser an array for each of the million rows that a spreadsheet may append.
 */
const LINE_BREAK_PATTERN = /[\r\n](?:[\s,;]*[\r\n])?/;

type HeaderPredicate = (cells: string[]) => boolean;

interface CsvTable {
  /** In lower case. */
  header: string[];
  /** The rows below the header, without empty ones and repeats of the header. */
  rows: string[][];
}

function toHeader(row: string[] = []): string[] {
  return row.map(cell => cell.trim().toLowerCase());
}

/** Parses each line alone, because a description may hold any quote or delimiter. */
function findHeader(
  lines: string[],
  isHeader: HeaderPredicate,
): { lineIndex: number; delimiter: string } | null {
  for (const [lineIndex, line] of lines
    .slice(0, MAX_PREAMBLE_LINE_COUNT)
    .entries()) {
    const text = line.slice(0, MAX_HEADER_LENGTH);
    const delimiter = DELIMITERS.find(candidate => {
      const [row] = Papa.parse<string[]>(text, { delimiter: candidate }).data;
      return isHeader(toHeader(row));
    });
    if (delimiter !== undefined) {
      return { lineIndex, delimiter };
    }
  }
  return null;
}

/** Reads the table under the first row that `isHeader` accepts; null without one. */
export function parseCsvTable(
  text: string,
  isHeader: HeaderPredicate,
): CsvTable | null {
  const lines = text.split(LINE_BREAK_PATTERN, MAX_LINE_COUNT + 1);
  const location = findHeader(lines, isHeader);
  if (!location) {
    return null;
  }
  if (lines.length > MAX_LINE_COUNT) {
    throw new ImportError('too_many', `line count exceeds ${MAX_LINE_COUNT}`);
  }
  const { data, errors } = Papa.parse<string[]>(
    lines.slice(location.lineIndex).join('\n'),
    { delimiter: location.delimiter, newline: '\n', skipEmptyLines: 'greedy' },
  );
  // After a stray quote, the rows that follow would merge into one cell.
  if (errors.length > 0) {
    const [{ message, row }] = errors;
    throw new ImportError('damaged', `${message} in row ${row}`);
  }
  const headerText = data[0].join();
  const rows = data.filter(row => row.join() !== headerText);
  checkItemCount(rows.length);
  return { header: toHeader(data[0]), rows };
}
