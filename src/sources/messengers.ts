import { ACTION_VIEW } from '../model/intent';
import type { Target } from '../model/target';
import type { ContactRow } from '../services/contacts';

export const MESSENGER_ACTION_TYPES = ['chat', 'voice', 'video'] as const;
export type MessengerActionType = (typeof MESSENGER_ACTION_TYPES)[number];

/** An app that adds rows of its own MIME types to the contacts that use it. */
interface Messenger {
  name: string;
  packageName: string;
  mimeTypes: Record<MessengerActionType, string>;
  /** The link to a chat, given an international number's digits. */
  createChatUrl(digits: string): string;
}

function createMimeTypes(
  stem: string,
  [chat, voice, video]: [string, string, string],
): Messenger['mimeTypes'] {
  const prefix = `vnd.android.cursor.item/vnd.${stem}.`;
  return { chat: prefix + chat, voice: prefix + voice, video: prefix + video };
}

function createWhatsApp(name: string, packageName: string): Messenger {
  return {
    name,
    packageName,
    mimeTypes: createMimeTypes(packageName, [
      'profile',
      'voip.call',
      'video.call',
    ]),
    createChatUrl: digits => `https://wa.me/${digits}`,
  };
}

export const MESSENGERS: readonly Messenger[] = [
  createWhatsApp('WhatsApp', 'com.whatsapp'),
  createWhatsApp('WhatsApp Business', 'com.whatsapp.w4b'),
  {
    name: 'Signal',
    packageName: 'org.thoughtcrime.securesms',
    mimeTypes: createMimeTypes('org.thoughtcrime.securesms', [
      'contact',
      'call',
      'videocall',
    ]),
    createChatUrl: digits => `https://signal.me/#p/+${digits}`,
  },
  {
    name: 'Telegram',
    packageName: 'org.telegram.messenger',
    mimeTypes: createMimeTypes('org.telegram.messenger.android', [
      'profile',
      'call',
      'call.video',
    ]),
    createChatUrl: digits => `tg://resolve?phone=${digits}`,
  },
];

/** Opens a messenger's contact row in the app that handles its MIME type. */
export function createRowTarget({ dataId, mimeType }: ContactRow): Target {
  const data = `content://com.android.contacts/data/${dataId}`;
  return { type: 'intent', intent: { action: ACTION_VIEW, data, mimeType } };
}

/** The international number in a WhatsApp id of the form `<digits>@s.whatsapp.net`. */
export function readWhatsAppNumber(
  id: string | null | undefined,
): string | undefined {
  const digits = id?.match(/^(\d+)@s\.whatsapp\.net$/)?.[1];
  return digits && `+${digits}`;
}
