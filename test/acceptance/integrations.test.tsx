import { act, screen, waitFor, within } from '@testing-library/react-native';
import { BackendError } from '../../src/services/backend';
import { createDeferred, createPlaylist } from '../support/integration-data';
import {
  listRowTitles,
  openTab,
  pressControl,
  startApp,
  typeQuery,
} from '../support/render-app';

async function connectSpotify(items) {
  const phone = await startApp();
  phone.backend.handlers.listItems = async () => ({
    items,
    isTruncated: false,
  });
  await openTab('Integrations');
  await pressControl('Connect Spotify');
  const card = within(screen.getByTestId('integration-spotify'));
  await card.findByText('Connected');
  return { handlers: phone.backend.handlers, card };
}

async function expectTopResult(query, title) {
  await openTab('Search');
  await typeQuery(query);
  await waitFor(() => expect(listRowTitles()[0]).toBe(title));
}

test('acceptance 5: Sync now goes from syncing to connected, and a playlist appears in results', async () => {
  const { handlers, card } = await connectSpotify([]);
  const answer = createDeferred();
  handlers.listItems = () => answer.promise;

  await pressControl('Sync now, Spotify');
  expect(await card.findByText('Syncing')).toBeOnTheScreen();
  await act(async () =>
    answer.resolve({
      items: [createPlaylist('Deep Focus')],
      isTruncated: false,
    }),
  );
  expect(await card.findByText('Connected')).toBeOnTheScreen();
  expect(card.getByText('1 item · just now')).toBeOnTheScreen();

  await expectTopResult('deep f', 'Deep Focus');
});

test('acceptance 6: a revoked token sets Needs re-auth, and the old items remain', async () => {
  const { handlers, card } = await connectSpotify([
    createPlaylist('Deep Focus'),
  ]);
  handlers.listItems = handlers.refreshToken = () =>
    Promise.reject(new BackendError('token_rejected', 'revoked'));

  await pressControl('Sync now, Spotify');
  expect(await card.findByText('Needs re-auth')).toBeOnTheScreen();

  await expectTopResult('deep f', 'Deep Focus');
  expect(await screen.findByText('Out of date · Playlist')).toBeOnTheScreen();
});
