import { t } from '../i18n';
import type { GlyphName } from '../model/icon';
import type { ShortcutAction } from '../model/shortcut';
import type { ContactRow } from '../services/contacts';
import {
  createRowTarget,
  MESSENGER_ACTION_TYPES,
  type MessengerActionType,
  MESSENGERS,
  readWhatsAppNumber,
} from './messengers';
import { isSamePhoneNumber, isServiceCode } from './phone-numbers';

/** A phone number or an e-mail address, with its type, such as "Mobile". */
export interface ContactAddress {
  value: string;
  label: string | null;
}

/** Each list holds the default entry first. */
interface ContactAddresses {
  phones: ContactAddress[];
  emails: ContactAddress[];
}

type Channel = 'call' | 'text' | 'email';

const MESSENGER_GLYPHS: Record<MessengerActionType, GlyphName> = {
  chat: 'message-circle',
  voice: 'phone',
  video: 'video',
};

function createAction(
  channel: Channel,
  value: string,
): Pick<ShortcutAction, 'glyph' | 'target'> {
  switch (channel) {
    case 'call':
      return { glyph: 'phone', target: { type: 'call', phoneNumber: value } };
    case 'text':
      return {
        glyph: 'message-square',
        target: { type: 'sms', phoneNumber: value },
      };
    case 'email':
      return { glyph: 'mail', target: { type: 'email', address: value } };
  }
}

function listChannels({
  phones,
  emails,
}: ContactAddresses): [Channel, ContactAddress[]][] {
  return [
    ['call', phones],
    ['text', phones.filter(phone => !isServiceCode(phone.value))],
    ['email', emails],
  ];
}

/** One button for each channel that the contact has, to its default address. */
export function createContactButtons(
  name: string,
  addresses: ContactAddresses,
): ShortcutAction[] {
  return listChannels(addresses).flatMap(([channel, [address]]) =>
    address
      ? {
          ...createAction(channel, address.value),
          label: t(`sources.contact.buttons.${channel}`, { name }),
        }
      : [],
  );
}

/** One sheet entry for each address of each channel. */
export function createAddressActions(
  addresses: ContactAddresses,
): ShortcutAction[] {
  return listChannels(addresses).flatMap(([channel, channelAddresses]) =>
    channelAddresses.map(({ value, label }) => ({
      ...createAction(channel, value),
      label: t(`sources.contact.actions.${channel}`),
      detail: label ? `${label} · ${value}` : value,
    })),
  );
}

/** Telegram stores a user id in `value`, which is left out. */
function readMessengerNumber(value: string | null): string | undefined {
  return value?.startsWith('+') ? value : readWhatsAppNumber(value);
}

/** The number in a messenger row's `value`, as the contact's matching phone spells it. */
function formatMessengerNumber(
  value: string | null,
  phones: ContactAddress[],
): string | undefined {
  const phoneNumber = readMessengerNumber(value);
  if (phoneNumber === undefined) {
    return undefined;
  }
  const phone = phones.find(entry =>
    isSamePhoneNumber(entry.value, phoneNumber),
  );
  return phone?.value ?? phoneNumber;
}

/** One sheet entry for each row that a messenger added to the contact. */
export function createMessengerActions(
  rows: ContactRow[],
  phones: ContactAddress[],
): ShortcutAction[] {
  return MESSENGERS.flatMap(({ name, mimeTypes }) =>
    MESSENGER_ACTION_TYPES.flatMap(type =>
      rows
        .filter(row => row.mimeType === mimeTypes[type])
        .map(row => ({
          label: t(`sources.contact.messenger.${type}`, { name }),
          detail: formatMessengerNumber(row.value, phones),
          glyph: MESSENGER_GLYPHS[type],
          target: createRowTarget(row),
        })),
    ),
  );
}
