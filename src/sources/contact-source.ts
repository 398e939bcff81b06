import { createViewIntent } from '../launch/intents';
import { createShortcutId, type Shortcut } from '../model/shortcut';
import { runInSlices, type SlicedTask } from '../search';
import type { ContactRow } from '../services/contacts';
import { groupBy, removeDuplicates } from './collections';
import {
  type ContactAddress,
  createAddressActions,
  createContactButtons,
  createMessengerActions,
} from './contact-actions';
import { MESSENGERS } from './messengers';
import { isSamePhoneNumber } from './phone-numbers';
import type { Source } from './source';
import { yieldToEventLoop } from './yield-to-event-loop';

const MIME_TYPES = {
  name: 'vnd.android.cursor.item/name',
  nickname: 'vnd.android.cursor.item/nickname',
  company: 'vnd.android.cursor.item/organization',
  phone: 'vnd.android.cursor.item/phone_v2',
  email: 'vnd.android.cursor.item/email_v2',
};
const ID_PREFIX = createShortcutId('contact', '');
const CONTACTS_URI = 'content://com.android.contacts/contacts';

/** The non-empty values of one MIME type, the default first. */
function listValues(rows: ContactRow[], mimeType: string): ContactAddress[] {
  return rows
    .filter(row => row.mimeType === mimeType)
    .sort((a, b) => Number(b.isDefault) - Number(a.isDefault))
    .map(({ value, label }) => ({ value: value?.trim() ?? '', label }))
    .filter(({ value }) => value !== '');
}

function listPhones(rows: ContactRow[]): ContactAddress[] {
  return listValues(rows, MIME_TYPES.phone).filter(
    (phone, index, phones) =>
      !phones
        .slice(0, index)
        .some(earlier => isSamePhoneNumber(earlier.value, phone.value)),
  );
}

/** Android has already percent-encoded `lookupKey`. */
function createCardUri({ lookupKey, contactId }: ContactRow): string {
  return lookupKey
    ? `${CONTACTS_URI}/lookup/${lookupKey}/${contactId}`
    : `${CONTACTS_URI}/${contactId}`;
}

/** Returns nothing for a contact with no text to show. */
function createShortcut(key: string, rows: ContactRow[]): Shortcut[] {
  const [firstRow] = rows;
  const phones = listPhones(rows);
  const emails = removeDuplicates(listValues(rows, MIME_TYPES.email), email =>
    email.value.toLowerCase(),
  );
  const otherNames = [
    ...listValues(rows, MIME_TYPES.nickname),
    ...listValues(rows, MIME_TYPES.company),
  ].map(({ value }) => value);
  const mainAddress: ContactAddress | undefined = phones[0] ?? emails[0];
  const title =
    firstRow.displayName?.trim() || otherNames[0] || mainAddress?.value;
  if (!title) {
    return [];
  }
  return [
    {
      id: ID_PREFIX + key,
      source: 'contact',
      title,
      subtitle: mainAddress?.label ?? mainAddress?.value,
      keywords: [...new Set(otherNames)].filter(name => name !== title),
      phoneNumbers: phones.map(({ value }) => value),
      icon: {
        type: 'avatar',
        name: title,
        photoUri: firstRow.photoUri ?? undefined,
      },
      target: {
        type: 'intent',
        intent: createViewIntent(createCardUri(firstRow)),
      },
      buttons: createContactButtons(title, { phones, emails }),
      actions: [
        ...createAddressActions({ phones, emails }),
        ...createMessengerActions(rows, phones),
      ],
    },
  ];
}

function* createShortcuts(rows: readonly ContactRow[]): SlicedTask<Shortcut[]> {
  const rowsByKey = groupBy(rows, row => row.lookupKey || `#${row.contactId}`);
  const shortcuts: Shortcut[] = [];
  for (const [key, contactRows] of rowsByKey) {
    shortcuts.push(...createShortcut(key, contactRows));
    yield;
  }
  return shortcuts;
}

export const contactSource: Source = {
  id: 'contact',
  permission: 'contacts',
  async load({ services, isSuperseded }) {
    const rows = await services.contacts.listRows([
      ...Object.values(MIME_TYPES),
      ...MESSENGERS.flatMap(({ mimeTypes }) => Object.values(mimeTypes)),
    ]);
    const shortcuts = await runInSlices(
      createShortcuts(rows),
      yieldToEventLoop,
      isSuperseded,
    );
    return { shortcuts: shortcuts ?? [] };
  },
  async findCurrentId({ services }, id) {
    const key = await services.contacts.findLookupKey(
      id.slice(ID_PREFIX.length),
    );
    return key ? ID_PREFIX + key : undefined;
  },
  subscribe: (services, listener) => services.contacts.subscribe(listener),
};
