import { getProvider } from '../../src/integrations/catalog';
import { BackendError } from '../../src/services/backend';
import { connectAccount } from '../../src/store/integrations/connect-integration';
import { disconnectIntegration } from '../../src/store/integrations/disconnect-integration';
import {
  selectIntegrationShortcuts,
  selectIntegrationStatus,
} from '../../src/store/integrations/integration-selectors';
import { syncIntegration } from '../../src/store/integrations/sync-integration';
import { loadRuntime } from '../../src/store/runtime';
import { createFakePhone } from '../fakes';
import { createPlaylist } from './integration-data';

/** The store on a fake phone, without screens or watchers, for one provider. */
export async function loadIntegration(providerId, phoneState = {}) {
  const provider = getProvider(providerId);
  const phone = createFakePhone(phoneState);
  const { store, environment } = await loadRuntime(phone.services);
  const { handlers, calls } = phone.backend;
  const getShortcuts = () => selectIntegrationShortcuts(store.getState());
  return {
    phone,
    store,
    handlers,
    calls,
    saveState: environment.saveState,
    getShortcuts,
    getTitles: () => getShortcuts().map(shortcut => shortcut.title),
    getStatus: () => selectIntegrationStatus(store.getState(), provider),
    setItems(items, isTruncated = false) {
      handlers.listItems = async () => ({ items, isTruncated });
    },
    failWith(method, code) {
      handlers[method] = () => Promise.reject(new BackendError(code, code));
    },
    connect: () => store.dispatch(connectAccount(provider)),
    sync: () => store.dispatch(syncIntegration(provider)),
    disconnect: () => store.dispatch(disconnectIntegration(provider)),
  };
}

/** Spotify, connected and synced with the playlist "Deep Focus". */
export async function connectSpotify() {
  const spotify = await loadIntegration('spotify');
  spotify.setItems([createPlaylist('Deep Focus')]);
  await spotify.connect();
  return spotify;
}

/** Lets every pending promise run. */
export function flushPromises() {
  return new Promise(resolve => setTimeout(resolve, 0));
}
