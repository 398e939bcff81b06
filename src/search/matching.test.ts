import { rankItems } from '../../test/search/support';

describe('finds', () => {
  test.each([
    ['initials', 'sb', 'Music: Sunny Band'],
    ['initials that skip a word', 'mb', 'Music: Sunny Band'],
    ['initials of camelCase', 'od', 'OneDrive'],
    ['initials across punctuation', 'wf', 'Wi-Fi'],
    ['initials around an emoji', 'ml', 'Mia🎈Lund'],
    ['scattered initials of a long title', 'af', 'A Big Cat Dug Every Field'],
    ['a word prefix', 'ort', 'Bella Ortiz'],
    ['a camelCase word', 'drive', 'OneDrive'],
    ['digits after letters', '365', 'Office365'],
    ['three words in any order', 'plan q3 bud', 'Budget plan Q3.xlsx'],
    ['a word for each repeated initial', 'a a a', 'Ant x Ape y Asp'],
    ['a substring', 'gram', 'Telegram'],
    ['a title without its punctuation', 'k9', 'K-9 Mail'],
    ['a title without its spaces', 'playst', 'Play Store'],
    ['a title without the typed space', 'snap chat', 'Snapchat'],
    ['a title without the typed hyphen', 'e-mail', 'Email'],
    ['typed punctuation', 'at&t', 'myAT&T'],
    ['leading punctuation', '(work', 'Mail (Work)'],
    ['a query with stray whitespace', '  play   store ', 'Play Store'],
    ['an accented title', 'jose', 'José'],
    ['a plain title by an accented query', 'josé', 'Jose'],
    ['an umlaut by its base letter', 'muller', 'Müller'],
    ['an umlaut by its digraph', 'muel', 'MÜLLER'],
    ['a decomposed umlaut by its digraph', 'oel', 'O\u0308l'],
    ['one Chinese character', '信', '微信'],
    ['katakana by hiragana', 'らじお', 'ラジオ'],
    ['Hangul by leading consonants', 'ㄴㅇㅂ', '네이버'],
    ['Hangul while a final consonant is composed', '넹', '네이버'],
    ['Hangul while a compound vowel is composed', '전호', '전화'],
    ['Hangul while a compound final is composed', '앎', '알마'],
    ['an emoji', '🎈', 'Party🎈'],
    ['an emoji with another skin tone', '👍🏻', 'OK 👍🏿'],
    ['a substitution', 'telegrem', 'Telegram'],
    ['an omission', 'telgram', 'Telegram'],
    ['an insertion', 'teleegram', 'Telegram'],
    ['a transposition', 'etlegram', 'Telegram'],
    ['a typo in an unfinished word', 'trle', 'Telegram'],
    ['a typo in one of several words', 'ortiz bwlla', 'Bella Ortiz'],
    ['a typo in a short word of a longer query', 'jon smith', 'John Smith'],
    ['a typo in a short word, in any order', 'smith jon', 'John Smith'],
    ["a typo in a short word's first letter", 'rom weller', 'Tom Weller'],
    ['a typo in a two-letter word', 'bella pr', 'Bella Ortiz'],
    ['a space in place of a letter', 'calc lator', 'Calculator'],
    ['a typo in place of a space', 'playxstore', 'Play Store'],
    ['a typo in a title typed without spaces', 'playstroe', 'Play Store'],
    ['a typo in a word typed without its hyphen', 'wifo', 'Wi-Fi'],
    ['a typo beside typed punctuation', 'booking.con', 'Booking.com'],
    ['punctuation that the title lacks, as a typo', 'dr. smith', 'Dr Smith'],
    ['words in any order, without their punctuation', 'mail k9', 'K-9 Mail'],
    ['Hangul by leading consonants with a space', 'ㄴㅇㅂ ㅈㄷ', '네이버 지도'],
    ['symbols alone', '- (', 'Live - (2020)'],
  ])('%s', async (_, query, title) => {
    expect(await rankItems([title], query)).toEqual([title]);
  });

  test('a title at every prefix of its letters', async () => {
    for (const query of ['e', 'er', 'ere', 'erea', 'ereader']) {
      expect(await rankItems(['E-Reader'], query)).toEqual(['E-Reader']);
    }
  });
});

describe('omits', () => {
  test.each([
    ['a subsequence', 'tgm', 'Telegram'],
    ['reversed initials', 'ob', 'Bella Ortiz'],
    ['a title without one of the words', 'bella cruz', 'Bella Ortiz'],
    ['a title with one word for two tokens', 'bella b', 'Bella Ortiz'],
    ['a typo in three letters', 'tle', 'Telegram'],
    ['a typo in four letters that span a space', 'note', 'No Time'],
    ['a regular expression between letters', 'tele.*ram', 'Telegram'],
    ['two typos', 'tilegrem', 'Telegram'],
    ['a typo in a number', '2026', 'Taxes 2025'],
    ['a folded query digraph', 'moe', 'Mo'],
    ['a regular expression', 't.*m', 'Telegram'],
    ['a title without the typed symbols', 'c++', 'Calendar'],
    ['an emoji with the same high surrogate', '🍎', 'Pear 🍐'],
    ['a flag across two flags', '🇪🇸', 'Trip 🇩🇪🇸🇪'],
    ['a flag across later flags', '🇪🇸', '🇫🇷🇩🇪🇸🇪'],
    ['two flags across three flags', '🇪🇸🇪🇬', '🇩🇪🇸🇪🇬🇧'],
    ['the second half of a flag', '\u{1F1EA} trip', '🇩🇪 Trip'],
    ['half of an emoji', '\ud83c', 'Pear 🍐'],
  ])('%s', async (_, query, title) => {
    expect(await rankItems([title], query)).toEqual([]);
  });
});

describe('keywords', () => {
  const item = { title: 'Display', keywords: ['dark mode', 'brightness'] };

  test.each([
    'brightness',
    'dm',
    'bri',
    'mode dark',
    'ghtn',
    'brihgt',
    'disp bri',
  ])('match "%s"', async query => {
    expect(await rankItems([item], query)).toEqual(['Display']);
  });

  test('do not run into each other', async () => {
    expect(await rankItems([item], 'modebri')).toEqual([]);
  });
});

describe('phone numbers', () => {
  test.each([
    ['inner digits', '7946', '+44 20 7946 0018'],
    ['other separators', '(20) 7946-00', '+44 20 7946 0018'],
    ['the national form', '020 794', '+44 20 7946 0018'],
    ['the 00 prefix', '004420', '+44 20 7946 0018'],
    ['the international form', '+44 20 79', '020 7946 0018'],
    ['a country code without a plus', '14155550134', '(415) 555-0134'],
    ['the trunk prefix 8', '8916', '+7 916 123-45-67'],
    ['the country code for the trunk prefix 8', '+7916', '8 (916) 123-45-67'],
    ['a number stored with "(0)"', '+442079', '+44 (0)20 7946 0018'],
  ])('match by %s', async (_, query, phoneNumber) => {
    const item = { title: 'Ada', phoneNumbers: ['112', phoneNumber] };
    expect(await rankItems([item], query)).toEqual(['Ada']);
  });

  test.each([
    ['another country code', '+33 20 7946'],
    ['a wrong digit', '020 7947'],
    ['two digits', '79'],
  ])('do not match by %s', async (_, query) => {
    const item = { title: 'Ada', phoneNumbers: ['+44 20 7946 0018'] };
    expect(await rankItems([item], query)).toEqual([]);
  });

  test('match inside a title', async () => {
    expect(await rankItems(['Dentist +33 6 12 34 56 78'], '0612')).toHaveLength(
      1,
    );
  });

  test('match as the title of a contact without a name', async () => {
    expect(await rankItems(['+49 30 901820'], '030901')).toHaveLength(1);
  });
});

describe('matching options', () => {
  const matching = { initials: true, substring: true, typos: true };

  test.each([
    ['initials', 'ps'],
    ['substring', 'tor'],
    ['typos', 'stire'],
  ])('switch %s off', async (option, query) => {
    const overrides = { matching: { ...matching, [option]: false } };
    expect(await rankItems(['Play Store'], query)).toHaveLength(1);
    expect(await rankItems(['Play Store'], query, overrides)).toEqual([]);
  });

  test('keep word prefixes when all are off', async () => {
    const overrides = {
      matching: { initials: false, substring: false, typos: false },
    };
    expect(await rankItems(['Play Store'], 's', overrides)).toHaveLength(1);
  });
});

describe('bad input', () => {
  test.each([
    ['a blank query', ' \n'],
    ['invisible characters', '\u200b\u0301'],
    ['a 10,000-character paste', 'notes '.repeat(2000)],
    ['characters that expand to many words', 'ﷺ'.repeat(250)],
    ['unbalanced regular expression characters', '([{\\*+?^$|'],
    ['lone surrogates', '\udc00\ud800'],
  ])('%s matches nothing', async (_, query) => {
    expect(await rankItems(['Notes'], query)).toEqual([]);
  });

  test.each(['__proto__', 'constructor'])(
    '%s is an ordinary title',
    async title => {
      expect(await rankItems([title, 'Notes'], title)).toEqual([title]);
    },
  );

  test('empty and huge titles are indexed with the rest', async () => {
    const titles = ['', '   ', 'no '.repeat(10_000), 'Notes'];
    expect(await rankItems(titles, 'no')).toEqual([titles[3], titles[2]]);
  });
});
