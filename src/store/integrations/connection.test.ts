import {
  createDeferred,
  createPlaylist,
} from '../../../test/support/integration-data';
import {
  connectSpotify,
  flushPromises,
  loadIntegration,
} from '../../../test/support/integration-store';
import { forumEntrySchema } from '../../integrations/imports/forums';
import { pinChanged } from '../search/customizations-slice';
import { launchRecorded } from '../search/usage-slice';
import { addItems } from './added-items';

describe('connect', () => {
  test('keeps the token in the Keystore and out of storage', async () => {
    const { phone, saveState } = await connectSpotify();
    await saveState();
    expect(phone.state.secrets['integration.spotify']).toContain(
      'access-token',
    );
    expect(JSON.stringify(phone.state.storage)).not.toMatch(/-token/);
  });

  test('changes nothing when the user declines', async () => {
    const spotify = await loadIntegration('spotify');
    spotify.phone.authorizer.handlers.authorize = async () => null;
    expect(await spotify.connect()).toBeNull();
    expect(spotify.getStatus()).toBe('disconnected');
  });

  test('stays disconnected when the code is rejected', async () => {
    const spotify = await loadIntegration('spotify');
    spotify.failWith('exchangeCode', 'token_rejected');
    expect(await spotify.connect()).toBe('reauth');
    expect(spotify.getStatus()).toBe('disconnected');
  });

  test('opens no browser for a provider without credentials', async () => {
    const spotify = await loadIntegration('spotify');
    spotify.handlers.listProviders = async () => [];
    expect(await spotify.connect()).toBe('not_configured');
    expect(spotify.phone.authorizer.calls.authorize).toEqual([]);
  });

  test('keeps typed forums, without duplicating synced ones', async () => {
    const reddit = await loadIntegration('reddit');
    const forums = forumEntrySchema.parse({ names: 'golang cooking' });
    reddit.store.dispatch(addItems('reddit', forums));
    reddit.setItems([forums[0]]);
    await reddit.connect();
    expect(reddit.getTitles()).toEqual(['r/golang', 'r/cooking']);
  });
});

describe('disconnect', () => {
  function expectNothingStored(spotify) {
    expect(spotify.getStatus()).toBe('disconnected');
    expect(spotify.getTitles()).toEqual([]);
    expect(spotify.phone.state.secrets).toEqual({});
  }

  test('deletes the pins and usage of an item that left the account', async () => {
    const spotify = await connectSpotify();
    const [{ id }] = spotify.getShortcuts();
    spotify.store.dispatch(pinChanged({ id, isPinned: true }));
    spotify.store.dispatch(pinChanged({ id: 'app:other', isPinned: true }));
    spotify.store.dispatch(launchRecorded({ id, query: 'df', now: 1 }));
    spotify.setItems([]);
    await spotify.sync();
    await spotify.disconnect();

    const { customizations, usage } = spotify.store.getState();
    expect(customizations.pinnedIds).toEqual(['app:other']);
    expect(usage.records).toEqual([]);
  });

  test('discards items that arrive late', async () => {
    const spotify = await connectSpotify();
    const answer = createDeferred();
    spotify.handlers.listItems = () => answer.promise;
    const sync = spotify.sync();
    await flushPromises();
    await spotify.disconnect();
    answer.resolve({ items: [createPlaylist('Late')], isTruncated: false });
    await sync;
    expectNothingStored(spotify);
  });

  test('discards a rotated token that arrives late', async () => {
    const spotify = await connectSpotify();
    const answer = createDeferred();
    spotify.failWith('listItems', 'token_rejected');
    spotify.handlers.refreshToken = () => answer.promise;
    const sync = spotify.sync();
    await flushPromises();
    await spotify.disconnect();
    answer.resolve({ accessToken: 'late', refreshToken: 'late' });
    await sync;
    expectNothingStored(spotify);
  });

  test('deletes a token whose write was under way', async () => {
    const spotify = await connectSpotify();
    const { secretStore } = spotify.phone.services;
    const { setSecret } = secretStore;
    const write = createDeferred();
    secretStore.setSecret = (...args) =>
      write.promise.then(() => setSecret(...args));
    spotify.failWith('listItems', 'token_rejected');
    const sync = spotify.sync();
    await flushPromises();
    await spotify.disconnect();
    write.resolve();
    await sync;
    expectNothingStored(spotify);
  });

  test('keeps a late answer out of the next connection', async () => {
    const spotify = await connectSpotify();
    const answer = createDeferred();
    spotify.handlers.listItems = () => answer.promise;
    const sync = spotify.sync();
    await flushPromises();
    await spotify.disconnect();
    spotify.setItems([createPlaylist('Other account')]);
    await spotify.connect();
    answer.resolve({ items: [createPlaylist('Late')], isTruncated: false });
    await sync;
    expect(spotify.getTitles()).toEqual(['Other account']);
  });

  test('stays connected when the token cannot be deleted', async () => {
    const spotify = await connectSpotify();
    spotify.phone.services.secretStore.removeSecret = () =>
      Promise.reject(new Error('Keystore is unavailable'));
    await expect(spotify.disconnect()).rejects.toThrow('Keystore');
    expect(spotify.getStatus()).toBe('connected');
  });
});
