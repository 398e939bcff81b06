import fc from 'fast-check';
import { canSendQuery } from './suggestion-privacy';

// prettier-ignore
test.each([
  'lofi', 'bella', 'dr. who', '7 eleven', 'iphone 17', 'world cup 2026', 'c++ tutorial',
  'ac/dc', 'covid-19', 'שלום', '東京', 'how to cook rice', '3.5 mm jack',
])('"%s" may be sent', query => {
  expect(canSendQuery(query)).toBe(true);
});

// prettier-ignore
test.each([
  '', 'call +1', 'call 415 55', 'mum 07', '٠١٢٣', '１２３', 'bella@', 'bella.o', 'bella_o',
  'http', 'https:', 'www', 'example.', 'see example.com/a', 'mailto:b', '192.168',
  'localhost/admin', 'tel 415\u2013555', '\u202A415',
  '15% o', '15% of 80', '3 x 4', 'sqrt(', '2*pi', '5 km in', '70f to c', 'a'.repeat(201),
])('"%s" stays on the phone', query => {
  expect(canSendQuery(query)).toBe(false);
});

test('no prefix of a phone number or calculation is sent', () => {
  const character = fc.constantFrom(...'0123456789 +-()./*×÷%,^');
  fc.assert(
    fc.property(fc.string({ unit: character }), text => {
      expect(canSendQuery(text)).toBe(false);
    }),
    { seed: 4 },
  );
});

test('no e-mail address or URL is sent', () => {
  fc.assert(
    fc.property(fc.oneof(fc.emailAddress(), fc.webUrl(), fc.domain()), text => {
      expect(canSendQuery(text)).toBe(false);
    }),
    { seed: 4, numRuns: 300 },
  );
});
