import { normalizeText } from './normalization';

const MIN_PHONE_DIGIT_COUNT = 3;
const MAX_COUNTRY_CODE_LENGTH = 3;
/** From this length, a number typed without a plus may include a country code. */
const MIN_FULL_NUMBER_LENGTH = 11;
const PHONE_NUMBER_PATTERN = /^[(+]*\d[\d ()./-]*$/;
/** Among other words, only a plus, an area code or a trunk prefix marks a phone number. */
const EMBEDDED_NUMBER_PATTERN = / ([(+0][+\d][\d ()./-]{6,})/;
/** Country code 7 is the one whose trunk prefix, 8, is neither 0 nor the code itself. */
const TRUNK_8_PATTERN = /^8/;

export interface PhoneNumber {
  digits: string;
  /** `digits` without the leading zeros of a trunk or international prefix. */
  significantDigits: string;
  isInternational: boolean;
}

/** Reads a stored number in any format. */
export function readPhoneNumber(original: string): PhoneNumber {
  // In "+44 (0)20", the trunk prefix is not dialled.
  const text = normalizeText(original).replace(/^(\+\d+ ?)\(0\)/, '$1');
  const digits = text.replace(/\D/g, '');
  return {
    digits,
    significantDigits: digits.replace(/^0+/, ''),
    isInternational: /^\(?(\+|00)/.test(text),
  };
}

/** Returns undefined unless the normalized `text` is written like a phone number. */
export function parsePhoneNumber(text: string): PhoneNumber | undefined {
  if (!PHONE_NUMBER_PATTERN.test(text)) {
    return undefined;
  }
  const phoneNumber = readPhoneNumber(text);
  return phoneNumber.digits.length >= MIN_PHONE_DIGIT_COUNT
    ? phoneNumber
    : undefined;
}

/** Finds a phone number that is all or a part of the normalized `title`. */
export function findPhoneNumber(title: string): PhoneNumber | undefined {
  return (
    parsePhoneNumber(title) ??
    parsePhoneNumber(EMBEDDED_NUMBER_PATTERN.exec(title)?.[1] ?? '')
  );
}

/** The digits that every match has. A typed country code or trunk prefix may be absent. */
export function getRequiredDigits(typed: PhoneNumber): string {
  const prefixLength =
    typed.digits.length -
    typed.significantDigits.length +
    MAX_COUNTRY_CODE_LENGTH;
  return typed.digits.slice(
    Math.min(prefixLength, typed.digits.length - MIN_PHONE_DIGIT_COUNT),
  );
}

/** Compares digits, allowing one side a country code where the other has a trunk prefix. */
export function matchesPhoneNumber(
  stored: PhoneNumber,
  typed: PhoneNumber,
): boolean {
  if (
    stored.digits.includes(typed.digits) ||
    (typed.digits.length > MIN_PHONE_DIGIT_COUNT &&
      replaceTrunk8(stored).startsWith(replaceTrunk8(typed)))
  ) {
    return true;
  }
  const mayLackCountryCode = !typed.isInternational;
  const mayHaveCountryCode =
    typed.isInternational || typed.digits.length >= MIN_FULL_NUMBER_LENGTH;
  for (let length = 0; length <= MAX_COUNTRY_CODE_LENGTH; length++) {
    const canSkipStored =
      length === 0 || (stored.isInternational && mayLackCountryCode);
    const canSkipTyped = !stored.isInternational && mayHaveCountryCode;
    if (
      (canSkipStored && startsWithDigits(stored, length, typed, 0)) ||
      (canSkipTyped && startsWithDigits(stored, 0, typed, length))
    ) {
      return true;
    }
  }
  return false;
}

function replaceTrunk8({ digits, isInternational }: PhoneNumber): string {
  return isInternational ? `+${digits}` : digits.replace(TRUNK_8_PATTERN, '+7');
}

function startsWithDigits(
  stored: PhoneNumber,
  storedOffset: number,
  typed: PhoneNumber,
  typedOffset: number,
): boolean {
  const typedDigits = typed.significantDigits.slice(typedOffset);
  return (
    typedDigits.length >= MIN_PHONE_DIGIT_COUNT &&
    stored.significantDigits.startsWith(typedDigits, storedOffset)
  );
}
