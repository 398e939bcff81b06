import type { InstalledApp } from '../../../src/services/apps';
import { createApp, TASKER_PACKAGE_NAME } from '../../../test/fakes';
import { createIconUri, type Logo } from './app-icon';
import * as logos from './logos';

type AppEntry = [label: string, packageName: string, logo: Logo];

const WORK_USER_SERIAL = 10;
const WORK_APP_LABELS = ['Gmail', 'Drive', 'Meet'];

// prettier-ignore
const SYSTEM_APPS: AppEntry[] = [
  ['Calculator', 'com.google.android.calculator', { hex: '3C4043' }],
  ['Calendar', 'com.google.android.calendar', { hex: '4285F4', svg: logos.googlecalendar }],
  ['Camera', 'com.google.android.GoogleCamera', { hex: '4285F4', svg: logos.googlelens }],
  ['Chrome', 'com.android.chrome', { hex: '4285F4', svg: logos.googlechrome }],
  ['Clock', 'com.google.android.deskclock', { hex: '03A9F4', svg: logos.clockify }],
  ['Contacts', 'com.google.android.contacts', { hex: '1A73E8' }],
  ['Drive', 'com.google.android.apps.docs', { hex: '4285F4', svg: logos.googledrive }],
  ['Files', 'com.google.android.apps.nbu.files', { hex: '4285F4', svg: logos.files }],
  ['Gmail', 'com.google.android.gm', { hex: 'EA4335', svg: logos.gmail }],
  ['Google', 'com.google.android.googlequicksearchbox', { hex: '4285F4', svg: logos.google }],
  ['Maps', 'com.google.android.apps.maps', { hex: '4285F4', svg: logos.googlemaps }],
  ['Meet', 'com.google.android.apps.tachyon', { hex: '00897B', svg: logos.googlemeet }],
  ['Messages', 'com.google.android.apps.messaging', { hex: '1A73E8', svg: logos.googlemessages }],
  ['Phone', 'com.google.android.dialer', { hex: '188038' }],
  ['Photos', 'com.google.android.apps.photos', { hex: '4285F4', svg: logos.googlephotos }],
  ['Play Store', 'com.android.vending', { hex: '414141', svg: logos.googleplay }],
  ['Settings', 'com.android.settings', { hex: '5F6368' }],
  ['YouTube', 'com.google.android.youtube', { hex: 'FF0000', svg: logos.youtube }],
];

// prettier-ignore
const USER_APPS: AppEntry[] = [
  ['1Password', 'com.onepassword.android', { hex: '145FE4', svg: logos.onepassword }],
  ['Airbnb', 'com.airbnb.android', { hex: 'FF5A5F', svg: logos.airbnb }],
  ['Audible', 'com.audible.application', { hex: 'F8991C', svg: logos.audible }],
  ['Discord', 'com.discord', { hex: '5865F2', svg: logos.discord }],
  ['DoorDash', 'com.dd.doordash', { hex: 'FF3008', svg: logos.doordash }],
  ['Dropbox', 'com.dropbox.android', { hex: '0061FF', svg: logos.dropbox }],
  ['DuckDuckGo', 'com.duckduckgo.mobile.android', { hex: 'DE5833', svg: logos.duckduckgo }],
  ['Duolingo', 'com.duolingo', { hex: '58CC02', svg: logos.duolingo }],
  ['eBay', 'com.ebay.mobile', { hex: 'E53238', svg: logos.ebay }],
  ['Etsy', 'com.etsy.android', { hex: 'F16521', svg: logos.etsy }],
  ['Facebook', 'com.facebook.katana', { hex: '0866FF', svg: logos.facebook }],
  ['Firefox', 'org.mozilla.firefox', { hex: 'FF7139', svg: logos.firefoxbrowser }],
  ['GitHub', 'com.github.android', { hex: '181717', svg: logos.github }],
  ['IMDb', 'com.imdb.mobile', { hex: 'F5C518', svg: logos.imdb }],
  ['Instagram', 'com.instagram.android', { hex: 'FF0069', svg: logos.instagram }],
  ['Keep Notes', 'com.google.android.keep', { hex: 'FFBB00', svg: logos.googlekeep }],
  ['Lyft', 'me.lyft.android', { hex: 'FF00BF', svg: logos.lyft }],
  ['Netflix', 'com.netflix.mediaclient', { hex: 'E50914', svg: logos.netflix }],
  ['Notion', 'notion.id', { hex: '000000', svg: logos.notion }],
  ['PayPal', 'com.paypal.android.p2pmobile', { hex: '002991', svg: logos.paypal }],
  ['Pinterest', 'com.pinterest', { hex: 'BD081C', svg: logos.pinterest }],
  ['Pocket Casts', 'au.com.shiftyjelly.pocketcasts', { hex: 'F43E37', svg: logos.pocketcasts }],
  ['Reddit', 'com.reddit.frontpage', { hex: 'FF4500', svg: logos.reddit }],
  ['Revolut', 'com.revolut.revolut', { hex: '191C1F', svg: logos.revolut }],
  ['Shazam', 'com.shazam.android', { hex: '0088FF', svg: logos.shazam }],
  ['Signal', 'org.thoughtcrime.securesms', { hex: '3B45FD', svg: logos.signal }],
  ['Slack', 'com.Slack', { hex: '4A154B' }],
  ['Snapchat', 'com.snapchat.android', { hex: 'FFFC00', svg: logos.snapchat }],
  ['Spotify', 'com.spotify.music', { hex: '1ED760', svg: logos.spotify }],
  ['Strava', 'com.strava', { hex: 'FC4C02', svg: logos.strava }],
  ['Tasker', TASKER_PACKAGE_NAME, { hex: 'E8710A' }],
  ['Telegram', 'org.telegram.messenger', { hex: '26A5E4', svg: logos.telegram }],
  ['TikTok', 'com.zhiliaoapp.musically', { hex: '000000', svg: logos.tiktok }],
  ['Todoist', 'com.todoist', { hex: 'E44332', svg: logos.todoist }],
  ['Translate', 'com.google.android.apps.translate', { hex: '4285F4', svg: logos.googletranslate }],
  ['Uber', 'com.ubercab', { hex: '000000', svg: logos.uber }],
  ['WhatsApp', 'com.whatsapp', { hex: '25D366', svg: logos.whatsapp }],
  ['Wikipedia', 'org.wikipedia', { hex: '000000', svg: logos.wikipedia }],
  ['YouTube Music', 'com.google.android.apps.youtube.music', { hex: 'FF0000', svg: logos.youtubemusic }],
  ['Zoom', 'us.zoom.videomeetings', { hex: '0B5CFF', svg: logos.zoom }],
];

function createSampleApp(
  [label, packageName, logo]: AppEntry,
  overrides: Partial<InstalledApp> = {},
): InstalledApp {
  const iconUri = createIconUri(label, logo, 'userSerial' in overrides);
  return createApp(label, packageName, { iconUri, ...overrides });
}

export const SAMPLE_APPS: InstalledApp[] = [
  ...SYSTEM_APPS.map(entry => createSampleApp(entry, { isSystem: true })),
  ...USER_APPS.map(entry => createSampleApp(entry)),
  ...SYSTEM_APPS.filter(([label]) => WORK_APP_LABELS.includes(label)).map(
    entry => createSampleApp(entry, { userSerial: WORK_USER_SERIAL }),
  ),
];

/** The app that the panel installs and removes. */
export const OPTIONAL_APP = createSampleApp([
  'Twitch',
  'tv.twitch.android.app',
  { hex: '9146FF', svg: logos.twitch },
]);

export function getSampleApp(label: string): InstalledApp {
  const app = SAMPLE_APPS.find(candidate => candidate.label === label);
  if (!app) {
    throw new Error(`no sample app has the label ${label}`);
  }
  return app;
}
