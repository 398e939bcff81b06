import { DEFAULT_SETTINGS } from '../../src/model/settings';
import { loadRuntime } from '../../src/store/runtime';
import { createApp } from '../fakes';

export const DAY_MS = 24 * 60 * 60 * 1000;
export const YOUTUBE = createApp('YouTube', 'com.google.android.youtube');
export const SUGGESTIONS_ON = {
  settings: {
    ...DEFAULT_SETTINGS,
    suggestionsOn: true,
    suggestionsAsked: true,
  },
};

/** The intents that the app has started, oldest first. */
export function listIntents(phone) {
  return phone.state.launches.map(launch => launch.intent);
}

export async function listRecentSearches(phone) {
  const { store } = await loadRuntime(phone.services);
  return store.getState().recentSearches.searches;
}
