import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import NativeClipboard from '@react-native-clipboard/clipboard';
import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { getModel, getVersion } from 'react-native-device-info';
import type { BackgroundSync } from '../services/authorization';
import type {
  Clipboard,
  DeviceInfo,
  Network,
  Storage,
} from '../services/system';
import NativeBackgroundSync from './specs/NativeBackgroundSync';
import NativeHost from './specs/NativeHost';

export function createStorage(): Storage {
  const database = createAsyncStorage('keyhop');
  return {
    getItem: key => database.getItem(key),
    setItems: entries => database.setMany(entries),
  };
}

/** An unknown state counts as online, so that the request itself decides. */
function isConnected(state: NetInfoState): boolean {
  return state.isConnected !== false;
}

export function createNetwork(): Network {
  // NetInfo's own reachability test would send requests to a Google server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    isOnline: async () => isConnected(await NetInfo.fetch()),
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(isConnected(state))),
  };
}

export function readDeviceInfo(): DeviceInfo {
  const { isBeta, languageTag } = NativeHost.getConfiguration();
  return {
    appVersion: getVersion(),
    deviceModel: getModel(),
    isBeta,
    languageTag,
  };
}

export const clipboard: Clipboard = {
  copyText: text => NativeClipboard.setString(text),
};

export const backgroundSync: BackgroundSync = {
  setScheduled: isScheduled => NativeBackgroundSync.setScheduled(isScheduled),
};
