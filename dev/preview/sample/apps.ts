import * as icons from 'simple-icons';
import type { InstalledApp } from '../../../src/services/apps';
import { createApp, TASKER_PACKAGE_NAME } from '../../../test/fakes';
import { createIconUri, type Logo } from './app-icon';

type AppEntry = [label: string, packageName: string, logo: Logo];

const WORK_USER_SERIAL = 10;
const WORK_APP_LABELS = ['Gmail', 'Drive', 'Meet'];

// prettier-ignore
const SYSTEM_APPS: AppEntry[] = [
  ['Calculator', 'com.google.android.calculator', { hex: '3C4043' }],
  ['Calendar', 'com.google.android.calendar', icons.siGooglecalendar],
  ['Camera', 'com.google.android.GoogleCamera', icons.siGooglelens],
  ['Chrome', 'com.android.chrome', icons.siGooglechrome],
  ['Clock', 'com.google.android.deskclock', icons.siClockify],
  ['Contacts', 'com.google.android.contacts', { hex: '1A73E8' }],
  ['Drive', 'com.google.android.apps.docs', icons.siGoogledrive],
  ['Files', 'com.google.android.apps.nbu.files', icons.siFiles],
  ['Gmail', 'com.google.android.gm', icons.siGmail],
  ['Google', 'com.google.android.googlequicksearchbox', icons.siGoogle],
  ['Maps', 'com.google.android.apps.maps', icons.siGooglemaps],
  ['Meet', 'com.google.android.apps.tachyon', icons.siGooglemeet],
  ['Messages', 'com.google.android.apps.messaging', icons.siGooglemessages],
  ['Phone', 'com.google.android.dialer', { hex: '188038' }],
  ['Photos', 'com.google.android.apps.photos', icons.siGooglephotos],
  ['Play Store', 'com.android.vending', icons.siGoogleplay],
  ['Settings', 'com.android.settings', { hex: '5F6368' }],
  ['YouTube', 'com.google.android.youtube', icons.siYoutube],
];

// prettier-ignore
const USER_APPS: AppEntry[] = [
  ['1Password', 'com.onepassword.android', icons.si1password],
  ['Airbnb', 'com.airbnb.android', icons.siAirbnb],
  ['Audible', 'com.audible.application', icons.siAudible],
  ['Discord', 'com.discord', icons.siDiscord],
  ['DoorDash', 'com.dd.doordash', icons.siDoordash],
  ['Dropbox', 'com.dropbox.android', icons.siDropbox],
  ['DuckDuckGo', 'com.duckduckgo.mobile.android', icons.siDuckduckgo],
  ['Duolingo', 'com.duolingo', icons.siDuolingo],
  ['eBay', 'com.ebay.mobile', icons.siEbay],
  ['Etsy', 'com.etsy.android', icons.siEtsy],
  ['Facebook', 'com.facebook.katana', icons.siFacebook],
  ['Firefox', 'org.mozilla.firefox', icons.siFirefoxbrowser],
  ['GitHub', 'com.github.android', icons.siGithub],
  ['IMDb', 'com.imdb.mobile', icons.siImdb],
  ['Instagram', 'com.instagram.android', icons.siInstagram],
  ['Keep Notes', 'com.google.android.keep', icons.siGooglekeep],
  ['Lyft', 'me.lyft.android', icons.siLyft],
  ['Netflix', 'com.netflix.mediaclient', icons.siNetflix],
  ['Notion', 'notion.id', icons.siNotion],
  ['PayPal', 'com.paypal.android.p2pmobile', icons.siPaypal],
  ['Pinterest', 'com.pinterest', icons.siPinterest],
  ['Pocket Casts', 'au.com.shiftyjelly.pocketcasts', icons.siPocketcasts],
  ['Reddit', 'com.reddit.frontpage', icons.siReddit],
  ['Revolut', 'com.revolut.revolut', icons.siRevolut],
  ['Shazam', 'com.shazam.android', icons.siShazam],
  ['Signal', 'org.thoughtcrime.securesms', icons.siSignal],
  ['Slack', 'com.Slack', { hex: '4A154B' }],
  ['Snapchat', 'com.snapchat.android', icons.siSnapchat],
  ['Spotify', 'com.spotify.music', icons.siSpotify],
  ['Strava', 'com.strava', icons.siStrava],
  ['Tasker', TASKER_PACKAGE_NAME, { hex: 'E8710A' }],
  ['Telegram', 'org.telegram.messenger', icons.siTelegram],
  ['TikTok', 'com.zhiliaoapp.musically', icons.siTiktok],
  ['Todoist', 'com.todoist', icons.siTodoist],
  ['Translate', 'com.google.android.apps.translate', icons.siGoogletranslate],
  ['Uber', 'com.ubercab', icons.siUber],
  ['WhatsApp', 'com.whatsapp', icons.siWhatsapp],
  ['Wikipedia', 'org.wikipedia', icons.siWikipedia],
  ['YouTube Music', 'com.google.android.apps.youtube.music', icons.siYoutubemusic],
  ['Zoom', 'us.zoom.videomeetings', icons.siZoom],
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
  icons.siTwitch,
]);

export function getSampleApp(label: string): InstalledApp {
  const app = SAMPLE_APPS.find(candidate => candidate.label === label);
  if (!app) {
    throw new Error(`no sample app has the label ${label}`);
  }
  return app;
}
