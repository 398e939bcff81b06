const PHONE_DIGIT_RANGE = { min: 7, max: 15 };

const DATE_PATTERNS = [
  // 2027-01-15
  /^(?:19|20)\d\d([-/.])[01]?\d\1[0-3]?\d$/,
  // 15.01.2027 and 1/15/27
  /^[0-3]?\d([-/.])[0-3]?\d\1(?:19|20)?\d\d$/,
  // 2027-11 and 2026-2027
  /^(?:19|20)\d\d-(?:1[0-2]|20\d\d)$/,
];

const PHONE_PATTERNS = [
  // +44 20 7946 0958 and 030/1234567: no calculation starts like these.
  /^\(?(?:\+\d|0\d)[\d ()./-]*$/,
  // 4155550134 and 415 555 0134
  /^\d[\d ]*$/,
  // 555-0134, 415.555.0134 and 1 (415) 555-0134
  /^(?:(?:1[ .-]?)?(?:\(\d{3}\) ?|\d{3}[ .-])\d{3}[ .-]|[2-9]\d\d-)\d{4}$/,
  // (11) 91234-5678 and 11 91234-5678
  /^(?:\(\d{2,4}\) ?|\d{2,4} )\d{3,5}[ -]?\d{3,4}$/,
];

export function isDate(text: string): boolean {
  return DATE_PATTERNS.some(pattern => pattern.test(text));
}

export function isPhoneNumber(text: string): boolean {
  const digitCount = text.replace(/\D/g, '').length;
  return (
    digitCount >= PHONE_DIGIT_RANGE.min &&
    digitCount <= PHONE_DIGIT_RANGE.max &&
    !isDate(text) &&
    PHONE_PATTERNS.some(pattern => pattern.test(text))
  );
}
