import { createCharacterMask } from './character-mask';
import { createField, type Field } from './field';
import { hasUmlaut } from './normalization';
import {
  parsePhoneNumber,
  readPhoneNumber,
  type PhoneNumber,
} from './phone-number';
import type { SearchItem } from './types';

const NO_PHONE_NUMBERS: readonly PhoneNumber[] = [];
const PRINTABLE_ASCII_PATTERN = /^[ -~]*$/;

/** An item, prepared for matching. */
export interface Entry<Item extends SearchItem = SearchItem> {
  item: Item;
  /** The title first. */
  fields: readonly Field[];
  /** The title and keywords as one text, so that query words can match across them. */
  combinedField: Field | undefined;
  phoneNumbers: readonly PhoneNumber[];
  /** The title's first letter or digit, or the empty string. */
  firstLetter: string;
  /** True if an offset in the normalized title is the same in the original. */
  hasIdentityOffsets: boolean;
  characterMask: number;
  initialsMask: number;
}

export function createEntry<Item extends SearchItem>(item: Item): Entry<Item> {
  const { title, keywords } = item;
  const titleField = createField(title, 'title');
  const fields = [titleField].concat(
    hasUmlaut(title) ? [createField(title, 'digraphTitle')] : [],
    keywords.map(keyword => createField(keyword, 'keyword')),
  );
  const phoneNumbers = parsePhoneNumbers(item, titleField);
  const texts = fields.map(field => field.compactText);
  const digits = phoneNumbers.map(phoneNumber => phoneNumber.digits);
  return {
    item,
    fields,
    combinedField:
      keywords.length > 0
        ? createField([title, ...keywords].join(' '), 'title')
        : undefined,
    phoneNumbers,
    firstLetter: titleField.initials.charAt(0),
    hasIdentityOffsets:
      titleField.text.length === title.length &&
      PRINTABLE_ASCII_PATTERN.test(title),
    characterMask: createCharacterMask(texts.concat(digits).join('')),
    initialsMask: createCharacterMask(
      fields.map(field => field.initials).join(''),
    ),
  };
}

/** A contact without a name has its number as its title, so that counts too. */
function parsePhoneNumbers(
  item: SearchItem,
  titleField: Field,
): readonly PhoneNumber[] {
  const titleNumber = parsePhoneNumber(titleField.text);
  if (titleNumber === undefined && !item.phoneNumbers?.length) {
    return NO_PHONE_NUMBERS;
  }
  const phoneNumbers = (item.phoneNumbers ?? []).map(readPhoneNumber);
  return titleNumber ? [titleNumber, ...phoneNumbers] : phoneNumbers;
}
