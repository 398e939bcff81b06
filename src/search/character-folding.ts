/** One letter a type, so that a text's types form a string of the same length. */
export const CharacterType = {
  separator: ' ',
  digit: '0',
  lowercase: 'a',
  uppercase: 'A',
  uncased: 'x',
  hangulInitial: 'h',
} as const;

export interface FoldedText {
  text: string;
  /** The `CharacterType` of each code unit of `text`, before case folding. */
  types: string;
}

/** Pairs the nth code unit of `characters` with the nth space-separated replacement. */
function pairReplacements(
  characters: string,
  replacements: string,
): [string, string][] {
  return replacements
    .split(' ')
    .map((replacement, index) => [characters[index], replacement]);
}

const REPLACEMENTS = new Map([
  // Letters without a Unicode decomposition.
  ...pairReplacements('ßłøđðæœıħŧþəς', 'ss l o d d ae oe i h t th e σ'),
  // Arabic and Persian variants of alef, yeh, kaf and heh.
  ...pairReplacements('ٱىیےکةہە', 'ا ي ي ي ك ه ه ه'),
  // Keyboards and titles disagree on quotes and dashes.
  ...pairReplacements('‘’ʻʼ`“”„‐‒–—―−', `' ' ' ' ' " " " - - - - - -`),
  // Hangul becomes its keystrokes: a final consonant may yet become the next syllable's leading
  // consonant, and a compound jamo is typed as two.
  ...pairReplacements(
    'ᆨᆩᆪᆫᆬᆭᆮᆯᆰᆱᆲᆳᆴᆵᆶᆷᆸᆹᆺᆻᆼᆽᆾᆿᇀᇁᇂ',
    'ᄀ ᄁ ᄀᄉ ᄂ ᄂᄌ ᄂᄒ ᄃ ᄅ ᄅᄀ ᄅᄆ ᄅᄇ ᄅᄉ ᄅᄐ ᄅᄑ ᄅᄒ ᄆ ᄇ ᄇᄉ ᄉ ᄊ ᄋ ᄌ ᄎ ᄏ ᄐ ᄑ ᄒ',
  ),
  ...pairReplacements('ᄚᄡ', 'ᄅᄒ ᄇᄉ'),
  ...pairReplacements('ᅪᅫᅬᅯᅰᅱᅴ', 'ᅩᅡ ᅩᅢ ᅩᅵ ᅮᅥ ᅮᅦ ᅮᅵ ᅳᅵ'),
]);

/** Combining marks, format characters, the Arabic tatweel and emoji skin tones. */
const IGNORED_PATTERN = /[\p{M}\p{Cf}\u0640\u{1F3FB}-\u{1F3FF}]/u;
const WHITESPACE_PATTERN = /[\s\p{Cc}]/u;
const LETTER_PATTERN = /\p{L}/u;
const DIGIT_PATTERN = /\p{N}/u;
const HANGUL_INITIAL_PATTERN = /[\u1100-\u1112]/;

const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;
/** The zeros of the Arabic, Persian, Devanagari, Bengali and Thai digits. */
const DIGIT_ZERO_CODES = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50];

const foldedCharacters = new Map<string, FoldedText>();

/** Folds one code point. Memoized, since `normalize` and the patterns are slow on Hermes. */
export function foldCharacter(character: string): FoldedText {
  let folded = foldedCharacters.get(character);
  if (folded === undefined) {
    folded = { text: '', types: '' };
    for (const component of decomposeCharacter(character)) {
      const text = foldComponent(component);
      folded.text += text;
      folded.types += typeComponent(component, text);
    }
    foldedCharacters.set(character, folded);
  }
  return folded;
}

function decomposeCharacter(character: string): string {
  // A lone surrogate would otherwise match half of an emoji.
  const isLoneSurrogate =
    character.length === 1 && character >= '\ud800' && character <= '\udfff';
  return isLoneSurrogate ? '\ufffd' : character.normalize('NFKD');
}

function foldComponent(component: string): string {
  if (IGNORED_PATTERN.test(component)) {
    return '';
  }
  if (WHITESPACE_PATTERN.test(component)) {
    return ' ';
  }
  const code = component.charCodeAt(0);
  if (component >= 'ァ' && component <= 'ヶ') {
    return String.fromCharCode(code - KATAKANA_TO_HIRAGANA_OFFSET);
  }
  const zeroCode = DIGIT_ZERO_CODES.find(
    zero => code >= zero && code <= zero + 9,
  );
  if (zeroCode !== undefined) {
    return String(code - zeroCode);
  }
  const lowercase = component.toLowerCase();
  return REPLACEMENTS.get(lowercase) ?? lowercase;
}

function typeComponent(component: string, foldedText: string): string {
  if (HANGUL_INITIAL_PATTERN.test(component)) {
    return CharacterType.hangulInitial;
  }
  if (!LETTER_PATTERN.test(foldedText)) {
    const type = DIGIT_PATTERN.test(foldedText)
      ? CharacterType.digit
      : CharacterType.separator;
    return type.repeat(foldedText.length);
  }
  if (component !== component.toLowerCase()) {
    return CharacterType.uppercase.repeat(foldedText.length);
  }
  const isCased = component !== component.toUpperCase();
  return (isCased ? CharacterType.lowercase : CharacterType.uncased).repeat(
    foldedText.length,
  );
}
