import { createPlaylist } from '../../../test/support/integration-data';
import { connectSpotify } from '../../../test/support/integration-store';
import { pinChanged } from '../search/customizations-slice';
import { launchRecorded } from '../search/usage-slice';

const NEWER_ITEMS = [createPlaylist('Newer')];

async function connectWithThreePlaylists() {
  const spotify = await connectSpotify();
  spotify.setItems(
    ['Pinned', 'Used', 'Untouched'].map(title => createPlaylist(title)),
  );
  await spotify.sync();
  const [pinned, used] = spotify.getShortcuts();
  spotify.store.dispatch(pinChanged({ id: pinned.id, isPinned: true }));
  spotify.store.dispatch(launchRecorded({ id: used.id, query: 'u', now: 1 }));
  return spotify;
}

test('a complete snapshot drops every item that it lacks', async () => {
  const spotify = await connectWithThreePlaylists();
  spotify.setItems(NEWER_ITEMS);
  await spotify.sync();
  expect(spotify.getTitles()).toEqual(['Newer']);
});

test('an item that returns to the account is pinned again', async () => {
  const spotify = await connectWithThreePlaylists();
  spotify.setItems([]);
  await spotify.sync();
  spotify.setItems([createPlaylist('Pinned')]);
  await spotify.sync();
  expect(spotify.store.getState().customizations.pinnedIds).toEqual([
    spotify.getShortcuts()[0].id,
  ]);
});

test('a truncated snapshot keeps the pinned and used items that it lacks', async () => {
  const spotify = await connectWithThreePlaylists();
  spotify.setItems(NEWER_ITEMS, true);
  await spotify.sync();
  expect(spotify.getTitles()).toEqual(['Newer', 'Pinned', 'Used']);
});

test('a truncated snapshot after a new sign-in keeps nothing of the earlier account', async () => {
  const spotify = await connectWithThreePlaylists();
  spotify.setItems(NEWER_ITEMS, true);
  await spotify.connect();
  expect(spotify.getTitles()).toEqual(['Newer']);
});
