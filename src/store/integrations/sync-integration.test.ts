import {
  createDeferred,
  createPlaylist,
} from '../../../test/support/integration-data';
import {
  connectSpotify,
  flushPromises,
  loadIntegration,
} from '../../../test/support/integration-store';
import { BackendError } from '../../services/backend';
import { pinChanged } from '../search/customizations-slice';
import { launchRecorded } from '../search/usage-slice';

const TOKEN_REF = 'integration.spotify';

function rejectFirstToken({ handlers }) {
  handlers.listItems = async (_id, accessToken) => {
    if (accessToken === 'spotify-access-token') {
      throw new BackendError('token_rejected', 'expired');
    }
    return { items: [createPlaylist('Morning Run')], isTruncated: false };
  };
}

function readToken({ phone }) {
  return JSON.parse(phone.state.secrets[TOKEN_REF]);
}

describe('a failed sync keeps the items', () => {
  test.each([
    ['unreachable', 'connected'],
    ['provider_timeout', 'connected'],
    ['rate_limited', 'connected'],
    ['provider_error', 'error'],
    ['internal_error', 'error'],
    ['access_denied', 'error'],
    ['provider_not_configured', 'error'],
    ['token_rejected', 'reauth'],
  ])('and %s leaves the status %s', async (code, status) => {
    const spotify = await connectSpotify();
    spotify.failWith('listItems', code);
    await spotify.sync();
    expect(spotify.getStatus()).toBe(status);
    expect(spotify.getTitles()).toEqual(['Deep Focus']);
  });

  test('and a timeout keeps an earlier error', async () => {
    const spotify = await connectSpotify();
    spotify.failWith('listItems', 'provider_error');
    await spotify.sync();
    spotify.failWith('listItems', 'unreachable');
    await spotify.sync();
    expect(spotify.getStatus()).toBe('error');
  });
});

describe('token refresh', () => {
  test('follows a rejected token, and keeps an unrotated refresh token', async () => {
    const spotify = await connectSpotify();
    rejectFirstToken(spotify);
    await spotify.sync();
    expect(spotify.getTitles()).toEqual(['Morning Run']);
    expect(readToken(spotify).refreshToken).toBe('spotify-refresh-token');
  });

  test('stores a rotated token although the retry fails', async () => {
    const spotify = await connectSpotify();
    spotify.failWith('listItems', 'token_rejected');
    spotify.handlers.refreshToken = async () => {
      spotify.failWith('listItems', 'unreachable');
      return { accessToken: 'new', refreshToken: 'rotated' };
    };
    await spotify.sync();
    expect(readToken(spotify).refreshToken).toBe('rotated');
  });

  /** Rotates the token to `rotated` while the Keystore refuses one write. */
  async function rotateWithFailedWrite() {
    const spotify = await connectSpotify();
    rejectFirstToken(spotify);
    spotify.handlers.refreshToken = async () => {
      spotify.failWith('refreshToken', 'token_rejected');
      return { accessToken: 'new', refreshToken: 'rotated' };
    };
    jest
      .spyOn(spotify.phone.services.secretStore, 'setSecret')
      .mockRejectedValueOnce(new Error('Keystore is unavailable'));
    expect(await spotify.sync()).toBe('device_error');
    return spotify;
  }

  test('stores a rotated token on the next sync after a failed write', async () => {
    const spotify = await rotateWithFailedWrite();
    await spotify.sync();
    expect(spotify.getStatus()).toBe('connected');
    expect(readToken(spotify).refreshToken).toBe('rotated');
  });

  test('keeps an unwritten token out of the next connection', async () => {
    const spotify = await rotateWithFailedWrite();
    await spotify.disconnect();
    spotify.setItems([]);
    await spotify.connect();
    expect(readToken(spotify).refreshToken).toBe('spotify-refresh-token');
  });

  test('happens once before reauth', async () => {
    const spotify = await connectSpotify();
    spotify.failWith('listItems', 'token_rejected');
    await spotify.sync();
    expect(spotify.calls.refreshToken).toHaveLength(1);
  });

  test('that times out does not ask for reauth', async () => {
    const spotify = await connectSpotify();
    rejectFirstToken(spotify);
    spotify.failWith('refreshToken', 'unreachable');
    await spotify.sync();
    expect(spotify.getStatus()).toBe('connected');
  });

  test('comes first for an expired token', async () => {
    const spotify = await loadIntegration('spotify');
    const token = { accessToken: 'old', refreshToken: 'r', expiresAt: 1 };
    spotify.handlers.exchangeCode = async () => token;
    await spotify.connect();
    expect(spotify.calls.listItems.map(call => call[1])).toEqual([
      'spotify-refreshed-token',
    ]);
  });
});

test('a token that the Keystore lost asks for reauth', async () => {
  const spotify = await connectSpotify();
  spotify.phone.update({ secrets: {} });
  await spotify.sync();
  expect(spotify.getStatus()).toBe('reauth');
});

test('items stay stale after reconnecting until a sync succeeds', async () => {
  const spotify = await connectSpotify();
  spotify.failWith('listItems', 'token_rejected');
  await spotify.sync();
  spotify.failWith('listItems', 'unreachable');
  await spotify.connect();
  expect(spotify.getShortcuts()[0].subtitle).toBe('Out of date · Playlist');

  spotify.setItems([createPlaylist('Deep Focus')]);
  await spotify.sync();
  expect(spotify.getShortcuts()[0].subtitle).toBe('Playlist');
});

test('an offline sync sends no request', async () => {
  const spotify = await connectSpotify();
  spotify.phone.update({ isOnline: false });
  expect(await spotify.sync()).toBe('offline');
  expect(spotify.calls.listItems).toHaveLength(1);
});

test('concurrent syncs send one request', async () => {
  const spotify = await connectSpotify();
  await Promise.all([spotify.sync(), spotify.sync()]);
  expect(spotify.calls.listItems).toHaveLength(2);
});

test('an unchanged sync after a restart keeps the same items and shortcuts', async () => {
  const { phone, saveState } = await connectSpotify();
  await saveState();
  const spotify = await loadIntegration('spotify', phone.state);
  const { integrationItems } = spotify.store.getState();
  const shortcuts = spotify.getShortcuts();
  spotify.setItems([createPlaylist('Deep Focus')]);
  await spotify.sync();
  expect(spotify.store.getState().integrationItems).toBe(integrationItems);
  expect(spotify.getShortcuts()).toBe(shortcuts);
});

test('pins and usage survive a sync that renames the item', async () => {
  const spotify = await connectSpotify();
  const [{ id }] = spotify.getShortcuts();
  spotify.store.dispatch(pinChanged({ id, isPinned: true }));
  spotify.store.dispatch(launchRecorded({ id, query: 'df', now: 1 }));
  spotify.setItems([createPlaylist('Deep Focus', { title: 'Focus' })]);
  await spotify.sync();

  const { customizations, usage } = spotify.store.getState();
  expect(spotify.getShortcuts()).toMatchObject([{ id, title: 'Focus' }]);
  expect(customizations.pinnedIds).toEqual([id]);
  expect(usage.records).toMatchObject([{ id }]);
});

test('an app killed during a sync restarts as connected', async () => {
  const spotify = await connectSpotify();
  spotify.handlers.listItems = () => createDeferred().promise;
  void spotify.sync();
  await flushPromises();
  expect(spotify.getStatus()).toBe('syncing');

  const restarted = await loadIntegration('spotify', spotify.phone.state);
  expect(restarted.getStatus()).toBe('connected');
});

test('5,000 long items are readable after a restart', async () => {
  const spotify = await connectSpotify();
  const title = 'Long title '.repeat(20);
  spotify.setItems(
    Array.from({ length: 5000 }, (_, index) => createPlaylist(title + index)),
  );
  await spotify.sync();
  await spotify.saveState();
  const restarted = await loadIntegration('spotify', spotify.phone.state);
  expect(restarted.getShortcuts()).toHaveLength(5000);
});

test('unsafe links and image links from the server are not stored', async () => {
  const spotify = await connectSpotify();
  spotify.setItems([
    createPlaylist('Plain', { webUrl: 'http://open.spotify.com/x' }),
    createPlaylist('Intent', {
      appUrl: 'intent://x#Intent;end',
      imageUrl: 'https://images.example/1.png',
    }),
  ]);
  await spotify.sync();
  expect(spotify.store.getState().integrationItems.synced.spotify).toEqual([
    {
      id: 'playlist:Intent',
      kind: 'playlist',
      title: 'Intent',
      webUrl: 'https://open.spotify.com/playlist/Intent',
    },
  ]);
});
