import { ACTION_VIEW } from '../../../src/model/intent';
import type { AppActivity } from '../../../src/services/apps';
import {
  createConversation,
  createPermissions,
  type FakePhoneChanges,
} from '../../../test/fakes';
import { createEmptyState } from '../../../test/fakes/state';
import { getSampleApp, SAMPLE_APPS } from './apps';
import { createSampleContactRows } from './contacts';
import { createSampleFiles } from './files';

const HOUR_MS = 3_600_000;
const FILE_COUNT = 300;
// prettier-ignore
const MOST_USED_APPS = ['WhatsApp', 'Spotify', 'Maps', 'YouTube', 'Chrome', 'Gmail', 'Camera', 'Reddit'];

const STATIC_SHORTCUTS = [
  ['YouTube', 'Subscriptions', 'https://www.youtube.com/feed/subscriptions'],
  ['Maps', 'Navigate home', 'google.navigation:q=Home'],
  ['Gmail', 'Compose', 'mailto:'],
  ['Spotify', 'Liked Songs', 'spotify:collection'],
  ['Todoist', 'Add task', 'todoist://addtask'],
  [
    'Wikipedia',
    'Random article',
    'https://en.wikipedia.org/wiki/Special:Random',
  ],
];

const CHATS = [
  ['WhatsApp', 'Marcus Chen', '14155550177@s.whatsapp.net'],
  ['WhatsApp', 'Landlord', '14155550162@s.whatsapp.net'],
  ['Signal', 'Priya Nair'],
  ['Telegram', 'Lena Kovacs'],
];

function createActivity(appLabel: string, label: string): AppActivity {
  const { packageName } = getSampleApp(appLabel);
  const className = `${packageName}.${label.replace(/\W/g, '')}Activity`;
  return { packageName, className, label };
}

/** A phone in daily use, on which only contacts are granted so far. */
export function createSamplePhone(now: number): FakePhoneChanges {
  const conversations = CHATS.map(([appLabel, title, shortcutId], index) =>
    createConversation(title, getSampleApp(appLabel).packageName, {
      shortcutId,
      lastMessageAt: now - (index + 1) * HOUR_MS,
    }),
  );
  return {
    now,
    apps: SAMPLE_APPS,
    contactRows: createSampleContactRows(),
    files: createSampleFiles(FILE_COUNT),
    conversations,
    liveConversationKeys: conversations.map(({ key }) => key),
    permissions: { ...createPermissions('denied'), contacts: 'granted' },
    wallpaperColor: '#0066D6',
    homePackageName: 'com.google.android.apps.nexuslauncher',
    urlSchemes: [...createEmptyState().urlSchemes, 'slack', 'spotify', 'tg'],
    appUsage: MOST_USED_APPS.map((label, index) => ({
      packageName: getSampleApp(label).packageName,
      foregroundMs: (MOST_USED_APPS.length - index) * HOUR_MS,
      lastUsedAt: now - (index + 1) * HOUR_MS,
    })),
    staticShortcuts: STATIC_SHORTCUTS.map(([appLabel, label, data]) => {
      const { packageName, iconUri } = getSampleApp(appLabel);
      const intent = { action: ACTION_VIEW, data, packageName };
      return { packageName, shortcutId: label, label, iconUri, intent };
    }),
    activities: [
      ...SAMPLE_APPS.filter(app => app.userSerial === undefined).map(
        ({ packageName, className, label }) => ({
          packageName,
          className,
          label,
        }),
      ),
      createActivity('Settings', 'Battery usage'),
      createActivity('Settings', 'Notification history'),
      createActivity('Camera', 'Video camera'),
      createActivity('Clock', 'Stopwatch'),
    ],
    searchActivities: ['Contacts', 'Keep Notes', 'Pocket Casts'].map(label =>
      createActivity(label, label),
    ),
    pickers: [
      createActivity('Maps', 'Directions'),
      createActivity('Contacts', 'Direct message'),
      createActivity('Settings', 'Settings shortcut'),
    ],
    pickedShortcut: {
      label: 'Directions to work',
      intent: {
        action: ACTION_VIEW,
        data: 'google.navigation:q=Work',
        packageName: getSampleApp('Maps').packageName,
      },
    },
    tasks: [
      { name: 'Good night', projectName: 'Home' },
      { name: 'Lights off', projectName: 'Home' },
      { name: 'Start commute', projectName: null },
    ],
  };
}
