import { createCharacterMask } from './character-mask';
import { createField, type Field } from './field';
import { hasUmlaut } from './normalization';
import {
  findPhoneNumber,
  readPhoneNumber,
  type PhoneNumber,
} from './phone-number';
import type { SearchItem } from './types';

const NO_PHONE_NUMBERS: readonly PhoneNumber[] = [];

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
}

export function createEntry<Item extends SearchItem>(item: Item): Entry<Item> {
  const { title, keywords } = item;
  const titleField = createField(title, 'title');
  const fields = [titleField].concat(
    hasUmlaut(title) ? [createField(title, 'digraphTitle')] : [],
    keywords.map(keyword => createField(keyword, 'keyword')),
  );
  return {
    item,
    fields,
    combinedField:
      keywords.length > 0
        ? createField([title, ...keywords].join(' '), 'title')
        : undefined,
    phoneNumbers: parsePhoneNumbers(item, titleField),
    firstLetter: titleField.initials.charAt(0),
  };
}

export function createEntryCharacterMask({
  fields,
  phoneNumbers,
}: Entry): number {
  const texts = fields.map(field => field.compactText);
  const digits = phoneNumbers.map(phoneNumber => phoneNumber.digits);
  return createCharacterMask(texts.concat(digits).join(''));
}

export function createEntryInitialsMask({ fields }: Entry): number {
  return createCharacterMask(fields.map(field => field.initials).join(''));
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
