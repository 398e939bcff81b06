import { createCharacterMask } from './character-mask';
import { createField, type Field } from './field';
import { hasUmlaut } from './normalization';
import {
  findPhoneNumber,
  readPhoneNumber,
  type PhoneNumber,
} from './phone-number';
import type { SearchItem } from './types';

const NO_FIELDS: readonly Field[] = [];
const NO_PHONE_NUMBERS: readonly PhoneNumber[] = [];

/** An item, prepared for matching. */
export interface Entry<Item extends SearchItem = SearchItem> {
  item: Item;
  titleField: Field;
  /** The title with digraphs, and the keywords. Most entries share one empty array. */
  otherFields: readonly Field[];
  /** The title and keywords as one text, so that query words can match across them. */
  combinedField: Field | undefined;
  phoneNumbers: readonly PhoneNumber[];
  /** The title's first letter or digit, or the empty string. */
  firstLetter: string;
}

export function createEntry<Item extends SearchItem>(item: Item): Entry<Item> {
  const { title, keywords } = item;
  const titleField = createField(title, 'title');
  const otherFields = NO_FIELDS.concat(
    hasUmlaut(title) ? [createField(title, 'digraphTitle')] : [],
    keywords.map(keyword => createField(keyword, 'keyword')),
  );
  return {
    item,
    titleField,
    otherFields: otherFields.length > 0 ? otherFields : NO_FIELDS,
    combinedField:
      keywords.length > 0
        ? createField([title, ...keywords].join(' '), 'title')
        : undefined,
    phoneNumbers: parsePhoneNumbers(item, titleField),
    firstLetter: titleField.initials.charAt(0),
  };
}

/** The title first. */
export function listFields({ titleField, otherFields }: Entry): Field[] {
  return [titleField, ...otherFields];
}

export function createEntryCharacterMask(entry: Entry): number {
  const texts = listFields(entry).map(field => field.compactText);
  const digits = entry.phoneNumbers.map(phoneNumber => phoneNumber.digits);
  return createCharacterMask(texts.concat(digits).join(''));
}

export function joinEntryInitials(entry: Entry): string {
  return listFields(entry)
    .map(field => field.initials)
    .join('');
}

/** A number in the title counts too, as for a contact without a name. */
function parsePhoneNumbers(
  item: SearchItem,
  titleField: Field,
): readonly PhoneNumber[] {
  const titleNumber = findPhoneNumber(titleField.text);
  if (titleNumber === undefined && !item.phoneNumbers?.length) {
    return NO_PHONE_NUMBERS;
  }
  const phoneNumbers = (item.phoneNumbers ?? []).map(readPhoneNumber);
  return titleNumber ? [titleNumber, ...phoneNumbers] : phoneNumbers;
}
