import { t } from '../i18n';
import { TASKER_PACKAGE_NAMES } from '../launch/tasker';
import { BRAND_ICONS } from '../model/brand-icons.gen';
import type { Icon } from '../model/icon';
import type { IntegrationItemKind } from '../model/integration';
import type { InstalledApp } from '../services/apps';
import type { ApiSchemas } from '../services/backend';

/** What a user can add to a provider by file or by typing. */
export type ImportType = 'forums' | 'places';

interface ProviderDetails {
  name: string;
  /** Replaces `name` in the tag of a result, where space is short. */
  shortName?: string;
  itemKinds: readonly IntegrationItemKind[];
  /** A glyph gives way to the installed app's own icon. */
  icon: Icon;
  /** The packages that the provider's app ships under, the usual one first. */
  packageNames: readonly string[];
  importType?: ImportType;
}

export type Provider = ProviderDetails &
  (
    | { route: 'server'; id: ApiSchemas['IntegrationId'] }
    | { route: 'import' | 'chat' | 'tasker'; id: string }
  );

/** Every provider, in the order of the cards. Stored data refers to the ids. */
export const PROVIDERS: readonly Provider[] = [
  {
    id: 'spotify',
    route: 'server',
    name: 'Spotify',
    itemKinds: ['album', 'artist', 'playlist'],
    icon: BRAND_ICONS.spotify,
    packageNames: ['com.spotify.music'],
  },
  {
    id: 'youtube',
    route: 'server',
    name: 'YouTube',
    itemKinds: ['subscription', 'playlist', 'watch_later'],
    icon: BRAND_ICONS.youtube,
    packageNames: ['com.google.android.youtube'],
  },
  {
    id: 'google_calendar',
    route: 'server',
    name: 'Google Calendar',
    shortName: 'Calendar',
    itemKinds: ['event'],
    icon: BRAND_ICONS.googlecalendar,
    packageNames: ['com.google.android.calendar'],
  },
  {
    id: 'slack',
    route: 'server',
    name: 'Slack',
    itemKinds: ['workspace', 'channel', 'direct_message'],
    icon: { type: 'glyph', glyph: 'hash', tint: 'violet' },
    packageNames: ['com.Slack'],
  },
  {
    id: 'reddit',
    route: 'server',
    name: 'Reddit',
    itemKinds: ['forum'],
    icon: BRAND_ICONS.reddit,
    packageNames: ['com.reddit.frontpage'],
    importType: 'forums',
  },
  {
    id: 'google_maps',
    route: 'import',
    name: 'Google Maps',
    shortName: 'Maps',
    itemKinds: ['place', 'map'],
    icon: BRAND_ICONS.googlemaps,
    packageNames: ['com.google.android.apps.maps'],
    importType: 'places',
  },
  {
    id: 'messaging',
    route: 'chat',
    name: t('integrations.messaging.name'),
    itemKinds: ['conversation'],
    icon: { type: 'glyph', glyph: 'message-circle', tint: 'green' },
    packageNames: [],
  },
  {
    id: 'tasker',
    route: 'tasker',
    name: 'Tasker',
    itemKinds: ['task'],
    icon: { type: 'glyph', glyph: 'zap', tint: 'amber' },
    packageNames: TASKER_PACKAGE_NAMES,
  },
];

export function getProvider(id: string): Provider {
  const provider = PROVIDERS.find(candidate => candidate.id === id);
  if (!provider) {
    throw new Error(`PROVIDERS has no entry with id "${id}"`);
  }
  return provider;
}

export function findProviderApp(
  { packageNames }: Provider,
  apps: readonly InstalledApp[],
): InstalledApp | undefined {
  return apps.find(app => packageNames.includes(app.packageName));
}

export function getProviderIcon({ icon }: Provider, appIconUri?: string): Icon {
  return icon.type === 'glyph' && appIconUri !== undefined
    ? { type: 'image', uri: appIconUri }
    : icon;
}
