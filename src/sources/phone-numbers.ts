import { readPhoneNumber } from '../search/phone-number';

const MAX_COUNTRY_CODE_LENGTH = 3;
const MIN_NATIONAL_NUMBER_LENGTH = 7;

/** A code such as `*135#`, which can be dialled but not texted. */
export function isServiceCode(phoneNumber: string): boolean {
  return /^[*#]/.test(phoneNumber);
}

/** Whether two spellings, national or international, reach the same line. */
export function isSamePhoneNumber(first: string, second: string): boolean {
  if (isServiceCode(first) || isServiceCode(second)) {
    return first.replace(/\s/g, '') === second.replace(/\s/g, '');
  }
  const [shorter, longer] = [first, second]
    .map(readPhoneNumber)
    .sort((a, b) => a.significantDigits.length - b.significantDigits.length);
  const nationalDigits = shorter.significantDigits;
  const prefixLength = longer.significantDigits.length - nationalDigits.length;
  const canDifferByCountryCode =
    !shorter.isInternational &&
    nationalDigits.length >= MIN_NATIONAL_NUMBER_LENGTH &&
    prefixLength <= MAX_COUNTRY_CODE_LENGTH;
  return (
    longer.significantDigits.endsWith(nationalDigits) &&
    (prefixLength === 0 || canDifferByCountryCode)
  );
}
