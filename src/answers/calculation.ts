import type { Answer, DecimalSeparator } from './answer';
import { isDate, isPhoneNumber } from './digit-patterns';
import { evaluateExpression } from './evaluate-expression';
import { formatNumber, NUMBER_PATTERN, parseNumber } from './numbers';

const MAX_EXPRESSION_LENGTH = 200;
const SIGNIFICANT_DIGIT_COUNT = 14;

/** An operator after an operand, or a function. A lone number is no calculation. */
const OPERATION_PATTERN = /[\d)%i]\s*[-+*/]|(?:sqrt|abs|ln|log)\(/;
/** Dates and phone numbers pad with zeros; operands do not. */
const ZERO_PADDED_PATTERN = /(?:^|[^\d.,])0\d/;

/** Rewrites what people type as the syntax that `evaluateExpression` reads. */
function toSource(text: string, decimalSeparator: DecimalSeparator): string {
  return text
    .toLowerCase()
    .replace(/^=|=$/g, '')
    .replace(new RegExp(NUMBER_PATTERN, 'g'), number =>
      String(parseNumber(number, decimalSeparator)),
    )
    .replace(/[×·x]|\bof\b/g, '*')
    .replace(/÷/g, '/')
    .replace(/²/g, '^2')
    .replace(/³/g, '^3')
    .replace(/\^/g, '**')
    .replace(/π/g, 'pi')
    .replace(/(?:√|sqrt)\s*([\d.]+)/g, 'sqrt($1)')
    .replace(/√/g, 'sqrt')
    .replace(/([\d)])\s*(?=\(|pi|sqrt)/g, '$1*')
    .replace(/([a-z]*)\(/g, (_match, name) => `${name || 'group'}(`)
    .replace(/([\d.]+)\s*%/g, 'percent($1)');
}

export function parseCalculation(
  text: string,
  decimalSeparator: DecimalSeparator,
): Answer | undefined {
  if (
    text.length > MAX_EXPRESSION_LENGTH ||
    !/\d/.test(text) ||
    // "3 of 5" is a position; "of" multiplies only after a percentage.
    /[^%\s]\s*of\b/i.test(text) ||
    ZERO_PADDED_PATTERN.test(text) ||
    isDate(text) ||
    isPhoneNumber(text)
  ) {
    return undefined;
  }
  const source = toSource(text, decimalSeparator);
  const result = OPERATION_PATTERN.test(source)
    ? evaluateExpression(source)
    : NaN;
  if (!Number.isFinite(result)) {
    return undefined;
  }
  const value = formatNumber(result, SIGNIFICANT_DIGIT_COUNT, decimalSeparator);
  return {
    type: 'value',
    value,
    title: `= ${value}`,
    subtitle: text,
    icon: { type: 'glyph', glyph: 'calculator', tint: 'violet' },
  };
}
