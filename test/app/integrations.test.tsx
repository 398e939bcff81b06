import {
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { forumEntrySchema } from '../../src/integrations/imports/forums';
import { BackendError } from '../../src/services/backend';
import { createApp, createConversation, TASKER_PACKAGE_NAME } from '../fakes';
import { createPlaylist } from '../support/integration-data';
import {
  answerDialog,
  listRowTitles,
  openTab,
  pressControl,
  startApp,
  updatePhone,
} from '../support/render-app';

const SPOTIFY_APP = createApp('Spotify', 'com.spotify.music');
const TASKER_APP = createApp('Tasker', TASKER_PACKAGE_NAME);
const SAVED_LIST = {
  name: 'Want to go.csv',
  text: 'Title,Note,URL\nOld Quay,,https://maps.google.com/?cid=7\nRecipe,,https://example.com\n',
};

async function openIntegrations(phoneState = {}, handlers = {}) {
  const phone = await startApp(phoneState);
  Object.assign(phone.backend.handlers, {
    listItems: async () => ({
      items: [createPlaylist('Deep Focus'), createPlaylist('Morning Run')],
      isTruncated: false,
    }),
    ...handlers,
  });
  await openTab('Integrations');
  return phone;
}

async function expectCardText(providerId, text) {
  const card = within(await screen.findByTestId(`integration-${providerId}`));
  expect(await card.findByText(text)).toBeOnTheScreen();
}

async function expectRows(titles) {
  await waitFor(() => expect(listRowTitles()).toEqual(titles));
}

async function openSpotifyItems() {
  await pressControl('Connect Spotify');
  await expectCardText('spotify', 'Connected');
  await pressControl(/^Spotify/);
}

describe('an account', () => {
  test('explains that the server has no credentials for it', async () => {
    await openIntegrations({}, { listProviders: async () => [] });
    await expectCardText('spotify', /Not set up on Keyhop’s server/);
    expect(screen.queryByLabelText('Connect Spotify')).toBeNull();
  });

  test('explains that connecting needs a network', async () => {
    await openIntegrations({ isOnline: false });
    await pressControl('Connect Spotify');
    expect(await screen.findByTestId('toast')).toHaveTextContent(/offline/);
  });

  test('shows the message of a provider fault', async () => {
    const listItems = () =>
      Promise.reject(new BackendError('provider_error', 'status 500'));
    await openIntegrations({}, { listItems });
    await pressControl('Connect Spotify');
    await expectCardText('spotify', 'Error');
    await expectCardText('spotify', /Spotify is having trouble/);
  });

  test('says when its items are truncated', async () => {
    const listItems = async () => ({ items: [], isTruncated: true });
    await openIntegrations({}, { listItems });
    await pressControl('Connect Spotify');
    await expectCardText('spotify', /some are missing/);
  });

  test('is disconnected only after a confirmation', async () => {
    const phone = await openIntegrations();
    await pressControl('Connect Spotify');
    await pressControl('Disconnect Spotify');
    await answerDialog('Cancel');
    await expectCardText('spotify', 'Connected');

    await pressControl('Disconnect Spotify');
    await answerDialog('Disconnect');
    await expectCardText('spotify', 'Not connected');
    expect(phone.state.secrets).toEqual({});
  });

  test('filters its items', async () => {
    await openIntegrations();
    await openSpotifyItems();
    const filter = await screen.findByLabelText('Filter 2 items');
    await fireEvent.changeText(filter, 'morn');
    await expectRows(['Morning Run']);
  });

  test('clears a filter that matches no item', async () => {
    await openIntegrations();
    await openSpotifyItems();
    const filter = await screen.findByLabelText('Filter 2 items');
    await fireEvent.changeText(filter, 'zzqq');
    await pressControl('Clear filter');
    await expectRows(['Deep Focus', 'Morning Run']);
  });

  test.each([
    ['its app', [SPOTIFY_APP], 'spotify:playlist:DeepFocus'],
    ['the browser', [], 'https://open.spotify.com/playlist/DeepFocus'],
  ])('opens an item in %s', async (_name, apps, data) => {
    const phone = await openIntegrations({ apps });
    await openSpotifyItems();
    await pressControl(/^Deep Focus/);
    await waitFor(() =>
      expect(phone.state.launches).toMatchObject([{ intent: { data } }]),
    );
  });
});

describe('adding items by hand', () => {
  async function importSavedList() {
    const phone = await openIntegrations({ pickedDocument: SAVED_LIST });
    await pressControl('Connect Google Maps');
    await pressControl(/^Import from Google Takeout/);
    await expectRows(['Old Quay']);
    return phone;
  }

  test('an import reports what it added and skipped', async () => {
    await importSavedList();
    expect(screen.getByTestId('toast')).toHaveTextContent(
      /Added 1 item\. Skipped 1 entry/,
    );
  });

  test('a second import of a file adds nothing', async () => {
    await importSavedList();
    await pressControl(/^Import from Google Takeout/);
    expect(await screen.findByText(/^Nothing new/)).toBeOnTheScreen();
    await expectRows(['Old Quay']);
  });

  test('a file over 20 MB is refused and changes nothing', async () => {
    const phone = await importSavedList();
    const text = 'x'.repeat(20 * 1024 * 1024 + 1);
    await updatePhone(phone, { pickedDocument: { name: 'big.csv', text } });
    await pressControl(/^Import from Google Takeout/);
    expect(await screen.findByText(/over 20 MB/)).toBeOnTheScreen();
    await answerDialog('Close');
    await expectRows(['Old Quay']);
  });

  test('an import that cannot be saved says so', async () => {
    const phone = await openIntegrations({ pickedDocument: SAVED_LIST });
    await updatePhone(phone, { storageFailure: 'write' });
    await pressControl('Connect Google Maps');
    await pressControl(/^Import from Google Takeout/);
    expect(await screen.findByText(/^Added, but not saved/)).toBeOnTheScreen();
  });

  test('a removed item returns with Undo', async () => {
    await importSavedList();
    await pressControl('Remove Old Quay');
    await expectRows([]);
    await pressControl('Undo');
    await expectRows(['Old Quay']);
  });

  test('a pasted link without a name asks for one', async () => {
    await openIntegrations();
    await pressControl('Connect Google Maps');
    await pressControl(/^Paste a link/);
    const link = 'https://maps.app.goo.gl/Ab12Cd';
    await fireEvent.changeText(screen.getByLabelText('Link'), link);
    await pressControl('Add');
    expect(await screen.findByText(/has no name/)).toBeOnTheScreen();

    await fireEvent.changeText(screen.getByLabelText('Name'), 'Gym');
    await pressControl('Add');
    await expectRows(['Gym']);
  });

  test('a typed forum that the account also has offers no Remove', async () => {
    const listItems = async () => ({
      items: forumEntrySchema.parse({ names: 'android' }),
      isTruncated: false,
    });
    await openIntegrations({}, { listItems });
    await pressControl('Connect Reddit');
    await expectCardText('reddit', 'Connected');
    await pressControl(/^Reddit/);
    await pressControl(/^Type community names/);
    const field = screen.getByLabelText('Community names');
    await fireEvent.changeText(field, 'android, cooking');
    await pressControl('Add');
    expect(await screen.findByLabelText('Remove r/cooking')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Remove r/android')).toBeNull();
  });

  test('Reddit takes typed names where the server has no credentials', async () => {
    await openIntegrations({}, { listProviders: async () => [] });
    await expectCardText('reddit', 'Add by file or by name');
    await pressControl('Connect Reddit');
    await pressControl(/^Type community names/);
    const field = screen.getByLabelText('Community names');
    await fireEvent.changeText(field, 'android, r/cooking');
    await pressControl('Add');
    await expectRows(['r/android', 'r/cooking']);
  });
});

describe('Messaging', () => {
  const chatState = {
    apps: [createApp('Signal', 'org.thoughtcrime.securesms')],
    conversations: [createConversation('Noor', 'org.thoughtcrime.securesms')],
  };

  test('connects by granting notification access', async () => {
    await openIntegrations({
      ...chatState,
      permissions: { notifications: 'denied' },
    });
    await pressControl('Connect Messaging');
    await expectCardText('messaging', /^1 item/);
  });

  test('forgets its conversations on disconnect', async () => {
    const phone = await openIntegrations(chatState);
    await pressControl('Disconnect Messaging');
    await answerDialog('Disconnect');
    await expectCardText('messaging', 'Not connected');
    expect(phone.state.conversations).toEqual([]);
  });
});

describe('Tasker', () => {
  test('asks for its permission, lists tasks and runs one', async () => {
    const phone = await openIntegrations({
      apps: [TASKER_APP],
      tasks: [{ name: 'Lights off', projectName: 'Home' }],
      permissions: { tasker: 'denied' },
    });
    await pressControl('Connect Tasker');
    await expectCardText('tasker', 'Connected');
    await pressControl(/^Tasker/);
    await pressControl(/^Lights off/);
    await waitFor(() =>
      expect(phone.state.launches).toEqual([
        { type: 'task', taskName: 'Lights off' },
      ]),
    );
  });

  test.each([
    ['Get Tasker', /not installed/, { apps: [] }, 'intent'],
    [
      'Open settings',
      /needs permission/,
      { permissions: { tasker: 'blocked' } },
      'app_info',
    ],
    ['Open Tasker', /External Access/, { isTaskerAccessOn: false }, 'app'],
  ])('explains a failure and offers %s', async (label, text, state, type) => {
    const phone = await openIntegrations({ apps: [TASKER_APP], ...state });
    await pressControl('Connect Tasker');
    expect(await screen.findByText(text)).toBeOnTheScreen();
    await answerDialog(label);
    await waitFor(() => expect(phone.state.launches).toMatchObject([{ type }]));
  });
});
