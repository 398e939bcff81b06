import { AppState, Keyboard } from 'react-native';
import type { HomeScreen, Host } from '../services/host';
import NativeHomeScreen from './specs/NativeHomeScreen';
import NativeHost from './specs/NativeHost';
import { toSubscribe } from './subscriptions';

/** Returns the server's origin, which the Gradle build type sets. */
export function getServerUrl(): string {
  return NativeHost.getConfiguration().serverUrl;
}

export const host: Host = {
  takeEntryRequest: () => NativeHost.takeEntryRequest(),
  subscribeToEntryRequests: toSubscribe(listener =>
    NativeHost.onEntryRequest(listener),
  ),
  isForeground: () => AppState.currentState === 'active',
  subscribeToForeground: toSubscribe(listener =>
    AppState.addEventListener('change', state => listener(state === 'active')),
  ),
  subscribeToKeyboardHeight(listener) {
    // Keyboard.metrics() misses a keyboard that the previous app left up, and
    // outlives the activity that it measured.
    void NativeHost.getKeyboardHeight().then(listener);
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', event =>
        listener(event.endCoordinates.height),
      ),
      Keyboard.addListener('keyboardDidHide', () => listener(0)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  },
  showKeyboard: () => NativeHost.showKeyboard(),
  close: () => NativeHost.close(),
  setDarkSystemBars: isDark => NativeHost.setDarkSystemBars(isDark),
  getWallpaperColor: () => NativeHost.getWallpaperColor(),
};

export const homeScreen: HomeScreen = {
  requestPinShortcut: ({ shortcutId, label, iconUri }) =>
    NativeHomeScreen.requestPinShortcut(shortcutId, label, iconUri ?? null),
  requestPinWidget: () => NativeHomeScreen.requestPinWidget(),
  requestAddTile: () => NativeHomeScreen.requestAddTile(),
  isSearchAppListed: () => NativeHomeScreen.isSearchAppListed(),
  setSearchAppListed: isListed => NativeHomeScreen.setSearchAppListed(isListed),
  finishPick(shortcut) {
    if (!shortcut) {
      return NativeHomeScreen.cancelPick();
    }
    const { shortcutId, label, iconUri } = shortcut;
    return NativeHomeScreen.finishPick(shortcutId, label, iconUri ?? null);
  },
};
