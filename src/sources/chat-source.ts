import { createSmsIntent } from '../launch/intents';
import { createShortcutId, type Shortcut } from '../model/shortcut';
import type { Target } from '../model/target';
import type { InstalledApp } from '../services/apps';
import type { Conversation } from '../services/chats';
import type { ContactRow } from '../services/contacts';
import { findApp } from './app-source';
import { NO_KEYWORDS } from './collections';
import { createRowTarget, MESSENGERS, readWhatsAppNumber } from './messengers';
import { isSamePhoneNumber } from './phone-numbers';
import type { Source } from './source';

/** WhatsApp's ids of groups, broadcast lists and channels, which Android may not mark. */
const GROUP_ID_PATTERN = /@(g\.us|broadcast|newsletter)$/;

function readPhoneNumber({
  shortcutId,
  personUri,
}: Conversation): string | undefined {
  return (
    readWhatsAppNumber(shortcutId) ??
    personUri
      ?.replace(/%2B/i, '+')
      .replace(/%20/g, '')
      .match(/^tel:(\+?[\d ().-]+)$/)?.[1]
  );
}

/** A name can belong to two people, so only the number or the lookup key identifies a row. */
function isRowOfSender(
  { lookupKey, value }: ContactRow,
  personUri: string | undefined,
  phoneNumber: string | undefined,
): boolean {
  if (phoneNumber) {
    return value !== null && isSamePhoneNumber(value, phoneNumber);
  }
  const senderLookupKey = personUri?.match(/\/lookup\/([^/]+)/)?.[1];
  return senderLookupKey === lookupKey;
}

/** The ways to the chat that outlive its notification, best first. */
function listDurableTargets(
  conversation: Conversation,
  messengerRows: ContactRow[],
): Target[] {
  const { packageName, personUri } = conversation;
  const phoneNumber = readPhoneNumber(conversation);
  const messenger = MESSENGERS.find(entry => entry.packageName === packageName);
  if (!messenger) {
    const intent = phoneNumber && createSmsIntent(phoneNumber);
    return intent
      ? [{ type: 'intent', intent: { ...intent, packageName } }]
      : [];
  }

  const targets: Target[] = [];
  const row = messengerRows.find(
    entry =>
      entry.mimeType === messenger.mimeTypes.chat &&
      isRowOfSender(entry, personUri, phoneNumber),
  );
  if (row) {
    targets.push(createRowTarget(row));
  }
  // Without its country code, a number would open a stranger's chat.
  if (phoneNumber?.startsWith('+')) {
    const url = messenger.createChatUrl(phoneNumber.replace(/\D/g, ''));
    targets.push({ type: 'deeplink', url, packageName });
  }
  return targets;
}

function createShortcut(
  conversation: Conversation,
  app: InstalledApp,
  messengerRows: ContactRow[],
): Shortcut {
  const { key, packageName, userSerial } = conversation;
  const title = conversation.title.trim();
  // Contact rows and links open in the user's own profile, never the work one.
  const durableTargets =
    userSerial === undefined
      ? listDurableTargets(conversation, messengerRows)
      : [];
  return {
    id: createShortcutId('chat', key),
    source: 'chat',
    title,
    subtitle: app.label,
    keywords: NO_KEYWORDS,
    icon: app.iconUri
      ? { type: 'image', uri: app.iconUri }
      : { type: 'avatar', name: title },
    target: {
      type: 'fallback',
      targets: [
        { type: 'conversation', conversationKey: key },
        ...durableTargets,
        { type: 'app', packageName, userSerial },
      ],
    },
    packageName,
  };
}

export const chatSource: Source = {
  id: 'chat',
  permission: 'notifications',
  dependsOnApps: true,
  async load({ services, apps }) {
    const conversations = (await services.chats.listConversations()).filter(
      ({ title, shortcutId = '' }) =>
        title.trim() !== '' && !GROUP_ID_PATTERN.test(shortcutId),
    );
    // Contacts only add a fallback, so chats load without that permission.
    const messengerRows = await services.contacts
      .listRows(MESSENGERS.map(({ mimeTypes }) => mimeTypes.chat))
      .catch(() => []);
    const shortcuts = conversations.flatMap(conversation => {
      const { packageName, userSerial } = conversation;
      const app = findApp(apps, packageName, userSerial);
      return app ? createShortcut(conversation, app, messengerRows) : [];
    });
    return { shortcuts };
  },
  subscribe: (services, listener) => services.chats.subscribe(listener),
};
