import {
  createApp,
  createContactRows,
  createConversation,
} from '../../test/fakes';
import { listShortcuts } from '../../test/support/sources';
import { chatSource } from './chat-source';

const SIGNAL = 'org.thoughtcrime.securesms';
const apps = [
  createApp('WhatsApp', 'com.whatsapp'),
  createApp('WhatsApp', 'com.whatsapp', { userSerial: 10 }),
  createApp('Signal', SIGNAL),
  createApp('Messages', 'com.sms'),
];
const contactRows = createContactRows({
  id: 3,
  name: 'Maya',
  phones: ['+1 415 555 0134'],
  messengers: ['whatsapp'],
});
const CONTACT_ROW_URI = 'content://com.android.contacts/data/302';

function listChats(packageName, overrides, phoneState = {}) {
  const conversations = [createConversation('Maya', packageName, overrides)];
  return listShortcuts(chatSource, {
    apps,
    contactRows,
    conversations,
    ...phoneState,
  });
}

/** Each target's address, or else its type. */
function describeTargets([{ target }]: any) {
  return target.targets.map(
    entry => entry.url ?? entry.intent?.data ?? entry.type,
  );
}

test.each([
  [
    'com.whatsapp',
    { shortcutId: '14155550134@s.whatsapp.net' },
    [CONTACT_ROW_URI, 'https://wa.me/14155550134'],
  ],
  [
    'com.whatsapp',
    {
      shortcutId: '8812@lid',
      personUri: 'content://com.android.contacts/contacts/lookup/lookup-3/3',
    },
    [CONTACT_ROW_URI],
  ],
  ['com.whatsapp', { shortcutId: '8812@lid' }, []],
  [
    'com.whatsapp',
    { shortcutId: '14155550134@s.whatsapp.net', userSerial: 10 },
    [],
  ],
  [
    SIGNAL,
    { personUri: 'tel:%2B14155550134' },
    ['https://signal.me/#p/+14155550134'],
  ],
  [SIGNAL, { personUri: 'tel:4155550134' }, []],
  ['com.sms', { personUri: 'tel:4155550134' }, ['smsto:4155550134']],
])(
  'a chat in %s with %j falls back to %j, then the app',
  async (packageName, overrides, expected) => {
    expect(describeTargets(await listChats(packageName, overrides))).toEqual([
      'conversation',
      ...expected,
      'app',
    ]);
  },
);

test.each(['1203@g.us', 'status@broadcast', '1203@newsletter'])(
  'the unmarked group %s is skipped',
  async shortcutId => {
    expect(await listChats('com.whatsapp', { shortcutId })).toEqual([]);
  },
);

test('a chat of an uninstalled app is skipped', async () => {
  expect(await listChats('com.removed', {})).toEqual([]);
});

test('chats load without the contacts permission', async () => {
  const phoneState = { permissions: { contacts: 'denied' } };
  expect(await listChats('com.whatsapp', {}, phoneState)).toHaveLength(1);
});
