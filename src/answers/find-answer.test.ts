import fc from 'fast-check';
import { DEFAULT_SETTINGS } from '../model/settings';
import { findAnswer } from './find-answer';
import { getDecimalSeparator } from './numbers';

const PROPERTY_OPTIONS = { seed: 4, numRuns: 500 };

function getAnswer(text, decimalSeparator = '.') {
  return findAnswer(text, DEFAULT_SETTINGS.answers, decimalSeparator);
}

function listExtraValues(text) {
  return getAnswer(text).target.intent.extras.map(({ value }) => value);
}

describe('calculations', () => {
  test.each([
    ['12*7', '84'],
    ['2 + 3 × 4', '14'],
    ['2(3+4)', '14'],
    ['10 ÷ 4', '2.5'],
    ['3x4', '12'],
    ['2,5*4', '10'],
    ['1,500*2', '3000'],
    ['1000-250', '750'],
    ['555 - 1234', '-679'],
    ['100/5/2', '10'],
    ['15% of 80', '12'],
    ['80+15%', '92'],
    ['80 - 25 %', '60'],
    ['10%+5%', '0.15'],
    ['10%+10%+10%', '0.3'],
    ['100+10%+10%', '121'],
    ['100+(10%)', '110'],
    ['100+-10%', '90'],
    ['1.234,56+1', '1235.56'],
    ['100-2000', '-1900'],
    ['3²+2³', '17'],
    ['2^3^2', '512'],
    ['-2^2', '-4'],
    ['(-2)^2', '4'],
    ['2^-1', '0.5'],
    ['0.1+0.2-0.3', '0'],
    ['1000000.1-1000000', '0.1'],
    ['1/3', '0.33333333333333'],
    ['√16', '4'],
    ['sqrt(9)+1', '4'],
    ['2π', '6.2831853071796'],
    ['6*7=', '42'],
    ['2^64', '1.844674407371e+19'],
  ])('%s is %s', (text, expected) => {
    expect(getAnswer(text)?.value).toBe(expected);
  });

  test('the language decides what "1.500" means and how the result is written', () => {
    const separator = getDecimalSeparator('de-AT');
    expect(getAnswer('1.500/8', separator).value).toBe('187,5');
  });

  test('integer arithmetic is exact', () => {
    const operand = fc.integer({ min: -99_999, max: 99_999 });
    fc.assert(
      fc.property(operand, operand, operand, (first, second, third) => {
        expect(getAnswer(`${first} + ${second} * ${third}`).value).toBe(
          String(first + second * third),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('conversions', () => {
  test.each([
    ['5 km in miles', '= 3.10686 miles'],
    ['70f to c', '= 21.1111 °C'],
    ['32 °F in Celsius', '= 0 celsius'],
    ['-40 degrees c to f', '= -40 °F'],
    ['5 in in cm', '= 12.7 cm'],
    ['2,5 KG to lbs', '= 5.51156 lbs'],
    ['1/2 c to ml', '= 118.294 ml'],
    ['8 oz to ml', '= 236.588 ml'],
    ['8 oz to g', '= 226.796 g'],
    ['2 gb to mb', '= 2000 MB'],
    ['100 Mb to MB', '= 12.5 MB'],
    ['90 m to hrs', '= 1.5 h'],
    ['5 M to ft', '= 16.4042 ft'],
    ['1 mile in mm', '= 1609344 mm'],
    ['100 gr to oz', '= 3.5274 oz'],
    ['100 Kb to kB', '= 12.5 kB'],
    ['8 b to B', '= 1 B'],
  ])('%s is %s', (text, expected) => {
    expect(getAnswer(text).title).toBe(expected);
  });

  test.each([
    ['123456.78 m to cm', '123456.78 m'],
    ['-1/3 c to ml', '-1/3 cups'],
  ])('%s is read as %s', (text, expected) => {
    expect(getAnswer(text).subtitle).toBe(expected);
  });
});

describe('addresses', () => {
  test.each([
    ['555-0134', '5550134'],
    ['415-555-1234', '4155551234'],
    ['1 (415) 555-1234', '14155551234'],
    ['+44 (0)20 7946 0958', '+442079460958'],
    ['030/1234567', '0301234567'],
    ['415\u2013555\u20110134', '4155550134'],
    ['\u202A+1 415 555 0134\u202C', '+14155550134'],
  ])('%s calls %s', (text, phoneNumber) => {
    expect(getAnswer(text).target).toEqual({ type: 'call', phoneNumber });
  });

  test.each([
    ['example.com', 'https://example.com'],
    ['bbc.co.uk/news?a=1#b', 'https://bbc.co.uk/news?a=1#b'],
    ['HTTP://Example.test/Path', 'http://Example.test/Path'],
    ['www.example.museum', 'https://www.example.museum'],
    ['192.168.1.1', 'http://192.168.1.1'],
  ])('%s opens %s', (text, url) => {
    expect(getAnswer(text).target).toEqual({ type: 'url', url });
  });

  test('an e-mail address starts a message', () => {
    expect(getAnswer('ann+x@example.com').target).toEqual({
      type: 'email',
      address: 'ann+x@example.com',
    });
  });
});

describe('timers and alarms', () => {
  test.each([
    ['15 min', 900],
    ['90s', 90],
    ['1h30', 5400],
    ['1 h 5 min 10 sec', 3910],
    ['1,5 hours', 5400],
    ['set a timer for 3 minutes', 180],
    ['timer 7:30', 450],
    ['timer 5', 300],
    ['alarm 5 min', 300],
  ])('%s sets a timer for %i seconds', (text, seconds) => {
    expect(listExtraValues(text)).toEqual([seconds]);
  });

  test.each([
    ['7:30', [7, 30]],
    ['19:05', [19, 5]],
    ['7:30 PM', [19, 30]],
    ['12am', [0, 0]],
    ['alarm 12 pm', [12, 0]],
    ['alarm 7h30', [7, 30]],
    ['alarm 7', [7, 0]],
    ['7.30pm', [19, 30]],
    ['24:00', [0, 0]],
  ])('%s sets an alarm for %j', (text, time) => {
    expect(listExtraValues(text)).toEqual(time);
  });
});

// prettier-ignore
test.each([
  '', '42', '-5', '3.1415926', '2+', '1/0', '1/(1/0)', '3 of 5', '1 < 2', '1.2.3*2',
  '2027-01-15', '15.01.2027', '1/15/27', '01/02', '2026-2027', '2027-11',
  'notes.md', 'archive.zip', 'node.js', 'IMG-2027.jpg', '1920x1080.png', 'covid-19',
  '5 km in kg', '5 things to do', '1 constructor to m', 'constructor(1)+1',
  '9007199254740993-9007199254740992', '5 m in m', '1990s', '7.30', '24:30', 'timer 7pm',
  '25:00', '13pm', '0 min', '25 h', 'intent://a.com', 'ann@', 'file:///a.com',
])('"%s" has no answer', text => {
  expect(getAnswer(text)).toBeUndefined();
});

test('a kind that is switched off gives no answer', () => {
  const enabledKinds = { ...DEFAULT_SETTINGS.answers, calculation: false };
  expect(findAnswer('2+2', enabledKinds, '.')).toBeUndefined();
});

test('a 10,000-character paste has no answer', () => {
  expect(getAnswer('1+'.repeat(5000) + '1')).toBeUndefined();
});

test('no text throws, and every value is a finite number', () => {
  // prettier-ignore
  const token = fc.constantFrom(
    '0', '1', '25', '.', ',', ' ', '+', '-', '*', '/', '^', '%', '(', ')', ':', '@', '"',
    '[', '?', 'e', 'sqrt', 'pi', ' to ', 'km', 'm', 'c', 'h', 'pm', 'com', '\uD83D',
  );
  fc.assert(
    fc.property(fc.string({ unit: token, maxLength: 8 }), text => {
      expect(Number.isFinite(Number(getAnswer(text)?.value ?? 0))).toBe(true);
    }),
    { ...PROPERTY_OPTIONS, numRuns: 5000 },
  );
});
