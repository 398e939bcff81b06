import type { DecimalSeparator } from './answer';

/** Digits with separators, such as "2,5", ".5" or "1,234.56". */
export const NUMBER_PATTERN = /[\d.,]*\d/;

const GROUPED_PATTERNS = {
  '.': /^[1-9]\d{0,2}(?:,\d{3})+(?:\.\d+)?$/,
  ',': /^[1-9]\d{0,2}(?:\.\d{3})+(?:,\d+)?$/,
};

export function getDecimalSeparator(languageTag: string): DecimalSeparator {
  return (1.5).toLocaleString(languageTag).includes(',') ? ',' : '.';
}

/** Where `text` has both separators, the last one is the decimal one. */
function findDecimalSeparator(text: string): DecimalSeparator | undefined {
  if (!text.includes('.') || !text.includes(',')) {
    return undefined;
  }
  return text.lastIndexOf('.') > text.lastIndexOf(',') ? '.' : ',';
}

/**
 * Accepts either separator as the decimal one. `decimalSeparator` decides the
 * ambiguous case, such as "1,500". Returns NaN for a malformed number, and for
 * one whose integer digits a double cannot hold.
 */
export function parseNumber(
  text: string,
  decimalSeparator: DecimalSeparator,
): number {
  const separator = findDecimalSeparator(text) ?? decimalSeparator;
  const ungroupedText = GROUPED_PATTERNS[separator].test(text)
    ? text.replace(separator === '.' ? /,/g : /\./g, '')
    : text;
  const value = Number(ungroupedText.replace(',', '.'));
  return value <= Number.MAX_SAFE_INTEGER ? value : NaN;
}

/** Keeps every digit of a safe integer, and uses an exponent beyond that range. */
export function formatNumber(
  value: number,
  significantDigitCount: number,
  decimalSeparator: DecimalSeparator,
): string {
  const roundedValue = Number.isSafeInteger(value)
    ? value
    : Number(value.toPrecision(significantDigitCount));
  const text =
    Math.abs(roundedValue) > Number.MAX_SAFE_INTEGER
      ? roundedValue.toExponential()
      : String(roundedValue);
  return text.replace('.', decimalSeparator);
}
