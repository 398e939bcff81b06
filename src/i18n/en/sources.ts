import { preloaded } from './preloaded';

export const sources = {
  title: 'Sources',
  summary_one: '{{count}} source on',
  summary_other: '{{count}} sources on',
  missingSummary_one: '{{count}} needs permission',
  missingSummary_other: '{{count}} need permission',
  hint: 'Drag to choose which source wins a tie.',
  needsPermission: 'Needs permission',
  failed: 'Could not be read',
  failedTitle: '{{name}} could not be read',
  failedMessage: 'Some results may be missing or old. Everything else works.',
  limitReached: '{{count, number}} items, limit reached',
  limitTitle: 'File limit reached',
  limitMessage:
    'Keyhop searches {{count, number}} files: documents first, then your newest photos and videos.',
  extras: {
    title: 'More permissions',
    granted: 'Allowed',
    usage: {
      title: 'Usage access',
      subtitle: 'Ranks the apps you use most first',
    },
    phone: {
      title: 'Call at once',
      subtitle: 'The Call button skips the dialler',
    },
  },
  searchApps: {
    title: 'Search in apps',
    subtitle: 'Choose the apps that can run what you type',
  },
  permission: {
    grant: 'Grant',
    grantNamed: 'Grant {{name}}',
    openAppInfo: 'Open App info',
    openFailed:
      'That screen did not open. Find Keyhop in your phone’s Settings.',
    blocked: {
      title: 'Allow it in App info',
      message:
        'Android no longer asks for this. In App info, tap Permissions and allow it there.',
    },
    restricted: {
      title: 'Android may have restricted this',
      message:
        'If the switch was greyed out, open App info, tap the three dots and choose “Allow restricted settings”. Then come back and try again.',
    },
  },
  launch: {
    opening: 'Opening…',
    failedTitle: '“{{title}}” did not open',
    missingTitle: 'This shortcut is gone',
    missingMessage: 'What it opened is no longer on your phone.',
    unavailableTitle: 'This shortcut did not open',
    permissionMessage: 'Keyhop needs {{access}} to find it.',
    access: {
      usage: 'usage access',
      contacts: 'access to your contacts',
      files: 'access to your files',
      notifications: 'notification access',
      phone: 'permission to make calls',
      tasker: 'access to Tasker',
    },
    search: 'Search instead',
  },
  pick: {
    title: 'Choose a shortcut',
    placeholder: 'Find anything to open',
    searchSubtitle: 'Opens search over your home screen',
    suggested: 'Pinned and recent',
    results: 'Results',
    emptyTitle: 'No results',
    emptyMessage: 'Try other letters.',
    hint: 'Or type to choose an app, a person, a setting or anything else.',
    failed: 'Your launcher did not take the shortcut. Try again.',
  },
  workApp: 'Work app',
  contact: {
    buttons: {
      call: 'Call {{name}}',
      text: 'Text {{name}}',
      email: 'E-mail {{name}}',
    },
    actions: { call: 'Call', text: 'Text', email: 'E-mail' },
    messenger: {
      chat: '{{name}} message',
      voice: '{{name}} call',
      video: '{{name}} video call',
    },
  },
  preloaded,
} as const;
