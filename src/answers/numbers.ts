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

/**
 * Accepts either separator as the decimal one. `decimalSeparator` decides the
 * ambiguous case, such as "1,500". Returns NaN for a malformed number.
 */
export function parseNumber(
  text: string,
  decimalSeparator: DecimalSeparator,
): number {
  const ungroupedText = GROUPED_PATTERNS[decimalSeparator].test(text)
    ? text.replace(decimalSeparator === '.' ? /,/g : /\./g, '')
    : text;
  return Number(ungroupedText.replace(',', '.'));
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
