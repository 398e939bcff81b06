import { convert, getMeasureKind, MeasureKind, type Unit } from 'convert';
import type { Answer, DecimalSeparator } from './answer';
import { formatNumber, NUMBER_PATTERN, parseNumber } from './numbers';

const MAX_CONVERSION_LENGTH = 100;
const MIN_SIGNIFICANT_DIGIT_COUNT = 6;
/** Temperature scales have offsets, whose binary error shows near zero. */
const TEMPERATURE_DECIMAL_COUNT = 9;

const CONVERSION_PATTERN = new RegExp(
  `^(-?)(${NUMBER_PATTERN.source})(?:/(\\d+))?\\s*(\\S.*?)\\s+(?:to|in|into|as|=|->)\\s+(.+)$`,
  'i',
);

/** Symbols whose case people type on purpose: bits or bytes, and milliwatts or megawatts. */
const CASE_SENSITIVE_PATTERN = /^(?:B|[KMGT]b|[mM]Wh?)$/;

// prettier-ignore
/** The units that a name may mean, where `convert` reads it differently or not at all. */
const UNIT_ALIASES = new Map<string, Unit[]>([
  ['c', ['°C', 'cups']], ['f', ['°F']], ['k', ['K']], ['centigrade', ['°C']],
  ['m', ['m', 'min']], ['oz', ['oz', 'fl oz']], ['ounces', ['ounces', 'fl oz']],
  ['floz', ['fl oz']], ['gr', ['g']], ['kilo', ['kg']], ['kilos', ['kg']], ['kgs', ['kg']], ['kms', ['km']],
  ['sec', ['s']], ['secs', ['s']], ['mins', ['min']], ['hr', ['h']], ['hrs', ['h']],
  ['sqft', ['sq ft']], ['sqm', ['m²']], ['sq m', ['m²']], ['sq km', ['km²']],
  ['b', ['B', 'b']], ['Kb', ['kb']], ['kb', ['kB']], ['mb', ['MB']], ['gb', ['GB']], ['tb', ['TB']], ['pb', ['PB']],
  ['kib', ['KiB']], ['mib', ['MiB']], ['gib', ['GiB']], ['tib', ['TiB']],
  ['w', ['W']], ['kw', ['kW']], ['wh', ['Wh']], ['kwh', ['kWh']], ['j', ['J']], ['kj', ['kJ']],
  ['pa', ['Pa']], ['hpa', ['hPa']], ['kpa', ['kPa']], ['n', ['N']],
  ['hz', ['Hz']], ['khz', ['kHz']], ['mhz', ['MHz']], ['ghz', ['GHz']],
]);

function listUnits(text: string): Unit[] {
  const name = CASE_SENSITIVE_PATTERN.test(text)
    ? text
    : text.toLowerCase().replace(/^(?:°\s*|deg(?:rees?)?\s+)(?=\S)/, '');
  return (
    UNIT_ALIASES.get(name) ??
    (getMeasureKind(name) === undefined ? [] : [name as Unit])
  );
}

/** The first reading of the names as two different units of the same quantity. */
function findUnitPair(
  sourceName: string,
  targetName: string,
): Unit[] | undefined {
  return listUnits(sourceName)
    .flatMap(source => listUnits(targetName).map(target => [source, target]))
    .find(
      ([source, target]) =>
        source !== target && getMeasureKind(source) === getMeasureKind(target),
    );
}

function convertQuantity(quantity: number, source: Unit, target: Unit): number {
  const result = convert(quantity, source).to(target);
  return getMeasureKind(source) === MeasureKind.Temperature
    ? Number(result.toFixed(TEMPERATURE_DECIMAL_COUNT))
    : result;
}

export function parseConversion(
  text: string,
  decimalSeparator: DecimalSeparator,
): Answer | undefined {
  const match =
    text.length <= MAX_CONVERSION_LENGTH && CONVERSION_PATTERN.exec(text);
  if (!match) {
    return undefined;
  }
  const [, sign, number, denominator, sourceName, targetName] = match;
  const units = findUnitPair(sourceName, targetName);
  if (!units) {
    return undefined;
  }
  const [source, target] = units;
  const numerator = parseNumber(number, decimalSeparator) * (sign ? -1 : 1);
  const quantity = numerator / Number(denominator ?? 1);
  const result = convertQuantity(quantity, source, target);
  if (!Number.isFinite(result)) {
    return undefined;
  }

  const integerDigitCount = Math.abs(result).toFixed(0).length;
  const digitCount = Math.max(MIN_SIGNIFICANT_DIGIT_COUNT, integerDigitCount);
  const value = formatNumber(result, digitCount, decimalSeparator);
  const numeratorText = String(numerator).replace('.', decimalSeparator);
  return {
    type: 'value',
    value,
    title: `= ${value} ${target}`,
    subtitle: `${numeratorText}${denominator ? `/${denominator}` : ''} ${source}`,
    icon: { type: 'glyph', glyph: 'ruler', tint: 'teal' },
  };
}
