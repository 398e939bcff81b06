import { createApp } from '../../test/fakes';
import { DEFAULT_PROVIDER_PREFERENCES } from '../model/search-provider';
import { findProviderByKeyword } from './query-scope';
import { resolveProviders } from './resolve-providers';

const YOUTUBE = createApp('YouTube', 'com.google.android.youtube');
const NOTES = createApp('Notes', 'org.example.notes');

function listEnabledIds(preferences, apps = [], activities = []) {
  return resolveProviders(
    { ...DEFAULT_PROVIDER_PREFERENCES, ...preferences },
    apps,
    activities,
  )
    .filter(provider => provider.isEnabled)
    .map(provider => provider.id);
}

test('only the web search and installed apps are on by default', () => {
  expect(listEnabledIds({}, [YOUTUBE, NOTES])).toEqual(['google', 'youtube']);
});

test('an app that is only in the work profile is off', () => {
  expect(listEnabledIds({}, [{ ...YOUTUBE, userSerial: 10 }])).toEqual([
    'google',
  ]);
});

test('an app with search activities is listed once', () => {
  expect(listEnabledIds({}, [YOUTUBE, NOTES], [YOUTUBE, NOTES, NOTES])).toEqual(
    ['google', 'youtube', 'activity-org.example.notes'],
  );
});

test("the user's order comes first, and unknown ids are ignored", () => {
  expect(
    listEnabledIds({ orderedIds: ['removed', 'youtube'] }, [YOUTUBE]),
  ).toEqual(['youtube', 'google']);
});

test('another web search can replace the bundled one', () => {
  expect(
    listEnabledIds({
      defaultProviderId: 'duckduckgo',
      overrides: [{ id: 'google', isEnabled: false }],
    }),
  ).toEqual(['duckduckgo']);
});

test('a web search stays on when the default is an app', () => {
  expect(
    listEnabledIds({
      defaultProviderId: 'youtube',
      overrides: [{ id: 'google', isEnabled: false }],
    }),
  ).toEqual(['google', 'youtube']);
});

test('the web search takes over from a default that is gone', () => {
  const providers = resolveProviders(
    { ...DEFAULT_PROVIDER_PREFERENCES, defaultProviderId: 'gemini' },
    [],
    [],
  );
  expect(providers.filter(provider => provider.isDefault)).toMatchObject([
    { id: 'google' },
  ]);
});

test("the user's keyword wins over the catalog's when that app is installed later", () => {
  const providers = resolveProviders(
    {
      ...DEFAULT_PROVIDER_PREFERENCES,
      overrides: [{ id: 'duckduckgo', isEnabled: true, keywords: ['YT'] }],
    },
    [YOUTUBE],
    [],
  );
  expect(findProviderByKeyword(providers, 'yt').id).toBe('duckduckgo');
});
