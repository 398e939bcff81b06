import { t } from '../i18n';
import type { shortcuts } from '../i18n/en/shortcuts';
import { createAlarmIntent, createTimerIntent } from '../launch/clock-intents';
import { createEmailIntent, createSmsIntent } from '../launch/intents';
import type { GlyphIcon, GlyphName, TintName } from '../model/icon';
import type { Intent } from '../model/intent';
import type { CustomTarget } from '../model/target';
import { parseTemplateInput, type TemplateInputType } from './template-inputs';

export type TemplateId = keyof typeof shortcuts.templates;

export interface Template {
  inputType: TemplateInputType;
  /** Shown when the app is not installed, or the template has none. */
  icon: GlyphIcon;
  packageName?: string;
  /** `value` comes from `parseTemplateInput`. */
  createTarget(value: string): CustomTarget;
}

const MAPS_PACKAGE_NAME = 'com.google.android.apps.maps';
const YOUTUBE_PACKAGE_NAME = 'com.google.android.youtube';

/** Opens `urlPrefix` plus the encoded value in the app, or else in the browser. */
function defineLink(
  inputType: TemplateInputType,
  [glyph, tint]: [GlyphName, TintName],
  packageName: string,
  urlPrefix: string,
  encodeValue: (value: string) => string = encodeURIComponent,
): Template {
  return {
    inputType,
    icon: { type: 'glyph', glyph, tint },
    packageName,
    createTarget: value => ({
      type: 'url',
      url: urlPrefix + encodeValue(value),
      packageName,
    }),
  };
}

function defineIntent(
  inputType: TemplateInputType,
  [glyph, tint]: [GlyphName, TintName],
  createIntent: (value: string) => Intent,
): Template {
  return {
    inputType,
    icon: { type: 'glyph', glyph, tint },
    createTarget: value => ({ type: 'intent', intent: createIntent(value) }),
  };
}

function createDialIntent(phoneNumber: string): Intent {
  return {
    action: 'android.intent.action.DIAL',
    data: `tel:${encodeURIComponent(phoneNumber)}`,
  };
}

function createTimeAlarmIntent(time: string): Intent {
  const [hour, minute] = time.split(':').map(Number);
  return createAlarmIntent(hour, minute);
}

// prettier-ignore
export const TEMPLATES: Record<TemplateId, Template> = {
  navigate: defineLink('address', ['navigation', 'blue'], MAPS_PACKAGE_NAME, 'https://www.google.com/maps/dir/?api=1&dir_action=navigate&destination='),
  transit: defineLink('address', ['train-front', 'teal'], MAPS_PACKAGE_NAME, 'https://www.google.com/maps/dir/?api=1&travelmode=transit&destination='),
  text: defineIntent('phone', ['message-square', 'teal'], createSmsIntent),
  call: defineIntent('phone', ['phone', 'green'], createDialIntent),
  email: defineIntent('email', ['mail', 'red'], createEmailIntent),
  // WhatsApp takes the digits without the +, and Signal a literal +.
  whatsapp: defineLink('internationalPhone', ['message-circle', 'green'], 'com.whatsapp', 'https://wa.me/', phoneNumber => phoneNumber.slice(1)),
  signal: defineLink('internationalPhone', ['message-circle', 'blue'], 'org.thoughtcrime.securesms', 'https://signal.me/#p/', phoneNumber => phoneNumber),
  telegram: defineLink('username', ['message-circle', 'teal'], 'org.telegram.messenger', 'https://t.me/'),
  spotifyPlaylist: defineLink('spotifyPlaylist', ['music', 'green'], 'com.spotify.music', 'https://open.spotify.com/playlist/'),
  youtubePlaylist: defineLink('youtubePlaylist', ['film', 'red'], YOUTUBE_PACKAGE_NAME, 'https://www.youtube.com/playlist?list='),
  youtubeChannel: defineLink('youtubeChannel', ['video', 'red'], YOUTUBE_PACKAGE_NAME, 'https://www.youtube.com/@'),
  reddit: defineLink('forum', ['users', 'orange'], 'com.reddit.frontpage', 'https://www.reddit.com/r/'),
  instagram: defineLink('username', ['camera', 'pink'], 'com.instagram.android', 'https://www.instagram.com/'),
  x: defineLink('username', ['user', 'gray'], 'com.twitter.android', 'https://x.com/'),
  github: defineLink('username', ['code', 'violet'], 'com.github.android', 'https://github.com/'),
  timer: defineIntent('minutes', ['timer', 'orange'], minutes => createTimerIntent(Number(minutes) * 60)),
  alarm: defineIntent('time', ['alarm-clock', 'violet'], createTimeAlarmIntent),
};

export const TEMPLATE_IDS = Object.keys(TEMPLATES) as TemplateId[];

/** The name that suits `input`; empty while `input` is not valid. */
export function createTemplateTitle(id: TemplateId, input: string): string {
  const value = parseTemplateInput(TEMPLATES[id].inputType, input);
  return value === null ? '' : t(`shortcuts.templates.${id}.title`, { value });
}
