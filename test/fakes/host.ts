import type { HomeScreen, Host } from '../../src/services/host';
import { ServiceError } from '../../src/services/service-error';
import type { HomeScreenRequest } from './state';
import { watchKey, type PhoneStore } from './store';

const CLOSED_STATE = { isClosed: true, isForeground: false };

export function createFakeHost(store: PhoneStore): Host {
  const { state, update } = store;
  const subscribeToEntryRequest = watchKey(store, 'entryRequest');
  return {
    async takeEntryRequest() {
      const request = state.entryRequest;
      update({ entryRequest: null });
      return request;
    },
    subscribeToEntryRequests: listener =>
      subscribeToEntryRequest(request => request && listener()),
    isForeground: () => state.isForeground,
    subscribeToForeground: watchKey(store, 'isForeground'),
    subscribeToKeyboardHeight: watchKey(store, 'keyboardHeight'),
    showKeyboard: () =>
      update({ showKeyboardCount: state.showKeyboardCount + 1 }),
    close: () => update(CLOSED_STATE),
    setDarkSystemBars: hasDarkSystemBars => update({ hasDarkSystemBars }),
    getWallpaperColor: async () => state.wallpaperColor,
  };
}

export function createFakeHomeScreen({
  state,
  update,
}: PhoneStore): HomeScreen {
  function recordRequest(request: HomeScreenRequest): void {
    update({ homeScreenRequests: [...state.homeScreenRequests, request] });
  }

  async function requestPin(request: HomeScreenRequest): Promise<void> {
    if (!state.isPinningSupported) {
      throw new ServiceError('unavailable', `cannot pin a ${request.type}`);
    }
    recordRequest(request);
  }

  return {
    requestPinShortcut: shortcut => requestPin({ type: 'shortcut', shortcut }),
    requestPinWidget: () => requestPin({ type: 'widget' }),
    requestAddTile: () => requestPin({ type: 'tile' }),
    isSearchAppListed: async () => state.isSearchAppListed,
    setSearchAppListed: async isSearchAppListed =>
      update({ isSearchAppListed }),
    async finishPick(shortcut) {
      recordRequest({ type: 'pick', shortcut });
      update(CLOSED_STATE);
    },
  };
}
