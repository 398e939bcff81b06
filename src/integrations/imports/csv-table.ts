import Papa from 'papaparse';
import { ImportError } from './import-error';

const DELIMITERS = [',', ';', '\t'];
/** How far below a title or a description the header may be. */
const MAX_HEADER_ROW_COUNT = 50;

interface CsvTable {
  /** In lower case. */
  header: string[];
  /** The rows below the header, without empty ones and repeats of the header. */
  rows: string[][];
}

function trimCells(row: string[]): string[] {
  return row.map(cell => cell.trim());
}

function toHeader(row: string[]): string[] {
  return trimCells(row).map(cell => cell.toLowerCase());
}

/**
 * Reads the table under the first row that `isHeader` accepts; null without
 * one. The header decides the delimiter, as a title misleads papaparse's guess.
 */
export function parseCsvTable(
  text: string,
  isHeader: (cells: string[]) => boolean,
): CsvTable | null {
  const csv = text.replace(/\r\n?/g, '\n');
  const isHeaderRow = (row: string[]): boolean => isHeader(toHeader(row));
  const parseRows = (
    delimiter: string,
    preview = 0,
  ): Papa.ParseResult<string[]> =>
    Papa.parse(csv, {
      delimiter,
      preview,
      newline: '\n',
      skipEmptyLines: 'greedy',
    });

  const delimiter = DELIMITERS.find(candidate =>
    parseRows(candidate, MAX_HEADER_ROW_COUNT).data.some(isHeaderRow),
  );
  if (delimiter === undefined) {
    return null;
  }
  const { data, errors } = parseRows(delimiter);
  // After a stray quote, the rows that follow would merge into one cell.
  if (errors.length > 0) {
    const [{ message, row }] = errors;
    throw new ImportError('damaged', `${message} in row ${row}`);
  }
  const headerIndex = data.findIndex(isHeaderRow);
  return {
    header: toHeader(data[headerIndex]),
    rows: data
      .slice(headerIndex + 1)
      .filter(row => !isHeaderRow(row))
      .map(trimCells),
  };
}
