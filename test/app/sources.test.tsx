import { screen } from '@testing-library/react-native';
import {
  createApp,
  createContactRows,
  createConversation,
  createFile,
} from '../fakes';
import {
  listRowTitles,
  longPressControl,
  pressControl,
  pressEnter,
  startApp,
  typeQuery,
  updatePhone,
} from '../support/render-app';

async function openTopResult(phone, query) {
  await typeQuery(query);
  await pressEnter();
  return phone.state.launches.at(-1);
}

describe('apps', () => {
  const workApp = createApp('Ledger', 'com.ledger', { userSerial: 10 });

  test('an install and a removal show without a restart', async () => {
    const phone = await startApp();
    await typeQuery('ledger');

    await updatePhone(phone, { apps: [workApp] });
    expect(listRowTitles()).toContain('Ledger');

    await updatePhone(phone, { apps: [] });
    expect(listRowTitles()).not.toContain('Ledger');
  });

  test('a work app is marked and opens in its profile', async () => {
    const phone = await startApp({ apps: [workApp] });
    await typeQuery('ledger');
    await pressControl(/Work app/);
    expect(phone.state.launches).toMatchObject([
      { packageName: 'com.ledger', userSerial: 10 },
    ]);
  });

  test('a paused work profile is explained', async () => {
    const phone = await startApp({
      apps: [workApp],
      isWorkProfilePaused: true,
    });
    await openTopResult(phone, 'ledger');
    expect(await screen.findByText(/Work apps are paused/)).toBeOnTheScreen();
  });

  test.each([
    ['granted', 'Zulip'],
    ['denied', 'Zoom'],
  ])('with usage access %s, %s is first', async (usage, expectedTitle) => {
    await startApp({
      apps: [createApp('Zoom', 'us.zoom'), createApp('Zulip', 'com.zulip')],
      appUsage: [
        {
          packageName: 'com.zulip',
          foregroundMs: 7_200_000,
          lastUsedAt: Date.UTC(2027, 0, 15),
        },
      ],
      permissions: { usage },
    });
    await typeQuery('z');
    expect(listRowTitles()[0]).toBe(expectedTitle);
  });
});

describe('contacts', () => {
  const contactRows = createContactRows({
    id: 5,
    name: 'Bella Ortiz',
    phones: ['+1 415 555 0134', { value: '+1 415 555 0199', label: 'Work' }],
    messengers: ['whatsapp', 'signal', 'telegram'],
  });

  test('Enter opens the card and places no call', async () => {
    const phone = await startApp({ contactRows });
    await openTopResult(phone, 'bo');
    expect(phone.state.launches).toMatchObject([
      {
        intent: {
          data: 'content://com.android.contacts/contacts/lookup/lookup-5/5',
        },
      },
    ]);
  });

  test('a contact is found by its number', async () => {
    await startApp({ contactRows });
    await typeQuery('5550199');
    expect(listRowTitles()).toContain('Bella Ortiz');
  });

  test.each([
    ['granted', 'call'],
    ['denied', 'dial'],
  ])('with the phone permission %s, Call is a %s', async (status, type) => {
    const phone = await startApp({
      contactRows: createContactRows({ name: 'Balance', phones: ['*135#'] }),
      permissions: { phone: status },
    });
    await typeQuery('balance');
    await pressControl('Call Balance');
    expect(phone.state.launches).toEqual([{ type, phoneNumber: '*135#' }]);
  });

  test.each([
    [/^Call.*Work/, { type: 'call', phoneNumber: '+1 415 555 0199' }],
    [
      /^WhatsApp message/,
      { intent: { mimeType: expect.stringMatching(/whatsapp\.profile$/) } },
    ],
    [
      /^Signal call/,
      { intent: { mimeType: expect.stringMatching(/securesms\.call$/) } },
    ],
    [
      /^Telegram video call/,
      { intent: { mimeType: expect.stringMatching(/android\.call\.video$/) } },
    ],
  ])('the sheet offers %s', async (name, expectedLaunch) => {
    const phone = await startApp({ contactRows });
    await typeQuery('bo');
    await longPressControl(/^Bella Ortiz|Bella Ortiz.*Contact/);
    await pressControl(name);
    expect(phone.state.launches).toMatchObject([expectedLaunch]);
  });
});

describe('chats', () => {
  const conversation = createConversation('Maya', 'com.whatsapp', {
    shortcutId: '14155550134@s.whatsapp.net',
  });
  const phoneState = {
    apps: [createApp('WhatsApp', 'com.whatsapp')],
    conversations: [conversation],
  };

  test('a chat opens through its live notification', async () => {
    const phone = await startApp({
      ...phoneState,
      liveConversationKeys: [conversation.key],
    });
    expect(await openTopResult(phone, 'maya')).toMatchObject({
      type: 'conversation',
    });
  });

  test('a chat opens through its link after a reboot', async () => {
    const phone = await startApp(phoneState);
    expect(await openTopResult(phone, 'maya')).toMatchObject({
      intent: {
        data: 'https://wa.me/14155550134',
        packageName: 'com.whatsapp',
      },
    });
  });

  test('uninstalling the messenger removes its chats', async () => {
    const phone = await startApp(phoneState);
    await typeQuery('maya');
    await updatePhone(phone, { apps: [] });
    expect(listRowTitles()).not.toContain('Maya');
  });
});

describe('files', () => {
  const file = createFile('Lease.pdf');

  test('a new file appears and opens by its content URI', async () => {
    const phone = await startApp();
    await updatePhone(phone, { files: [file] });
    expect(await openTopResult(phone, 'lease')).toEqual({
      type: 'file',
      uri: file.uri,
      mimeType: 'application/pdf',
    });
  });

  test('a deleted file explains the failed launch', async () => {
    const phone = await startApp({
      files: [file],
      nextLaunchError: 'not_found',
    });
    await openTopResult(phone, 'lease');
    expect(
      await screen.findByText('This is no longer on your phone.'),
    ).toBeOnTheScreen();
  });
});

describe('app shortcuts', () => {
  const apps = [createApp('Post', 'com.post')];
  const shortcut = {
    packageName: 'com.post',
    shortcutId: 'drafts',
    label: 'Drafts',
  };

  test('a static shortcut is found with the name of its app', async () => {
    const intent = { action: 'com.post.DRAFTS', packageName: 'com.post' };
    const phone = await startApp({
      apps,
      staticShortcuts: [{ ...shortcut, intent }],
    });
    expect(await openTopResult(phone, 'post dra')).toEqual({
      type: 'intent',
      intent,
    });
  });

  test('a dynamic shortcut opens through the partner launcher', async () => {
    const phone = await startApp({ apps, partnerShortcuts: [shortcut] });
    expect(await openTopResult(phone, 'drafts')).toMatchObject({
      type: 'partner_shortcut',
      shortcutId: 'drafts',
    });
  });
});

describe('preloaded shortcuts', () => {
  test.each([
    ['brightness', {}, { action: 'android.settings.DISPLAY_SETTINGS' }],
    [
      'nfc',
      { unhandledActions: ['android.settings.NFC_SETTINGS'] },
      { action: 'android.settings.SETTINGS' },
    ],
    ['petrol', {}, { data: 'geo:0,0?q=gas%20stations' }],
    [
      'petrol',
      { urlSchemes: [] },
      {
        data: 'https://www.google.com/maps/search/?api=1&query=gas%20stations',
      },
    ],
    ['flights', {}, { data: 'https://www.google.com/travel/flights' }],
    [
      'pomodoro',
      {},
      { action: 'android.intent.action.SET_TIMER', extras: [{ value: 1500 }] },
    ],
  ])('"%s" on a phone with %j opens %j', async (query, phoneState, intent) => {
    const phone = await startApp(phoneState);
    expect(await openTopResult(phone, query)).toMatchObject({ intent });
  });
});
