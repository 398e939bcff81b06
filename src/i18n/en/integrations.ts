export const integrations = {
  status: {
    disconnected: 'Not connected',
    connecting: 'Connecting',
    connected: 'Connected',
    syncing: 'Syncing',
    error: 'Error',
    reauth: 'Needs re-auth',
  },
  actions: {
    connect: 'Connect',
    reconnect: 'Reconnect',
    disconnect: 'Disconnect',
    sync: 'Sync now',
    add: 'Add more',
    cancel: 'Cancel',
  },
  actionLabels: {
    connect: 'Connect {{name}}',
    reconnect: 'Reconnect {{name}}',
    disconnect: 'Disconnect {{name}}',
    sync: 'Sync now, {{name}}',
    add: 'Add more to {{name}}',
    cancel: 'Cancel connecting {{name}}',
  },
  summary: {
    server: 'Sign in to connect',
    device: 'Stays on this phone',
    importOnly: 'Add by file or by name',
    notConfigured: 'Not set up on Keyhop’s server yet',
    appMissing: 'Needs the {{name}} app',
    connecting: 'Finish in your browser',
    updating: 'updating…',
    live: 'always current',
    neverSynced: 'not synced yet',
    justNow: 'just now',
    minutesAgo: '{{count}} min ago',
    hoursAgo: '{{count}} h ago',
    daysAgo_one: '{{count}} day ago',
    daysAgo_other: '{{count}} days ago',
  },
  notices: {
    reauth: '{{name}} signed Keyhop out. Reconnect to update your items.',
    truncated:
      'This account has more items than one sync can read, so some are missing.',
    opensInBrowser:
      'The {{name}} app is not installed, so items open in your browser.',
  },
  failures: {
    provider_error: '{{name}} is having trouble. Try again later.',
    server_error: 'Keyhop’s server is having trouble. Try again later.',
    access_denied:
      '{{name}} does not let Keyhop read this account. Connect it again and allow every permission, or use another account.',
    not_configured:
      '{{name}} is not set up on Keyhop’s server, so it cannot sync.',
    tasker_missing:
      'Tasker is not installed. Install it, make a task, then try again.',
    tasker_permission:
      'Keyhop needs permission to run Tasker tasks. Allow it in Keyhop’s settings, under Permissions.',
    tasker_access_off:
      'Tasker is not letting other apps in. Turn Tasker on, then tick Preferences → Misc → Allow External Access.',
    tasker_error: 'Tasker did not answer. Open it once, then try again.',
    reauth: '{{name}} did not accept the sign-in. Try connecting again.',
    offline: 'You are offline. Try again when you have a connection.',
    unreachable: '{{name}} could not be reached in time. Try again later.',
    rate_limited: '{{name}} is getting too many requests. Try again later.',
    no_browser: 'Signing in needs a browser. Install one, then try again.',
    device_error: 'That did not work on this phone. Try again.',
  },
  tasker: {
    failureTitle: 'Keyhop cannot read your tasks',
    install: 'Get Tasker',
    open: 'Open Tasker',
    openSettings: 'Open settings',
  },
  messaging: { name: 'Messaging' },
  disconnect: {
    title: 'Disconnect {{name}}?',
    server:
      'Keyhop deletes its sign-in, the items and their pins from this phone. Nothing changes in {{name}}.',
    import:
      'Keyhop deletes the items you added and their pins. Nothing changes in {{name}}.',
    tasker:
      'Keyhop forgets your tasks and their pins. Nothing changes in Tasker.',
    chat: 'Keyhop forgets these conversations and stops showing chats. To stop it noticing new ones, also turn off its notification access in Android’s settings.',
  },
  offline: {
    title: 'You are offline',
    message: 'Your items stay in search, and sync later.',
  },
  sourceOff: {
    title: 'Integrations are off in search',
    message: 'Their items stay out of your results until you turn them on.',
    turnOn: 'Turn on',
  },
  footer:
    'Accounts sync every 12 hours. Sign-ins and items are kept only on this phone.',
  items: {
    filter_one: 'Filter {{count, number}} item',
    filter_other: 'Filter {{count, number}} items',
    remove: 'Remove {{title}}',
    removed: 'Removed {{title}}',
    noMatchTitle: 'No matching items',
    noMatchMessage: 'Check the spelling, or try fewer letters.',
    clearFilter: 'Clear filter',
    loading: 'Reading your items…',
    introTitle: 'Find it in a letter or two',
    intro: {
      server:
        'Connect {{name}} and its items appear in search. Keyhop only reads them, and keeps them on this phone.',
      chat: 'Connect to allow notification access. Keyhop notes who wrote to you, never what they wrote, and skips groups.',
      tasker:
        'Connect to run any named Tasker task from search. Tasker’s Allow External Access setting must be on.',
    },
    notConfiguredTitle: 'Not available yet',
    notConfiguredMessage: 'You can still save any {{name}} link as a shortcut.',
    newShortcut: 'New shortcut',
    emptyTitle: 'Nothing here yet',
    empty: {
      server: 'Save something in {{name}}, then tap Sync now.',
      chat: 'A conversation appears here after its next message arrives.',
      tasker: 'Make a named task in Tasker, then tap Sync now.',
    },
  },
  stale: 'Out of date',
  event: {
    today: 'Today',
    tomorrow: 'Tomorrow',
    at: '{{day}}, {{time}}',
    until: '{{day}}, until {{time}}',
    allDay: '{{day}}, all day',
    range: '{{day}} – {{lastDay}}',
  },
  kinds: {
    album: 'Album',
    artist: 'Artist',
    playlist: 'Playlist',
    subscription: 'Channel',
    watch_later: 'Playlist',
    event: 'Event',
    workspace: 'Workspace',
    channel: 'Channel',
    direct_message: 'Direct message',
    forum: 'Community',
    place: 'Place',
    map: 'Map',
    conversation: 'Conversation',
    task: 'Task',
  },
  kindPlurals: {
    album: 'albums',
    artist: 'artists',
    playlist: 'playlists',
    subscription: 'subscriptions',
    watch_later: 'Watch\u00A0later',
    event: 'upcoming events',
    workspace: 'workspace',
    channel: 'channels',
    direct_message: 'DMs',
    forum: 'your communities',
    place: 'saved places',
    map: 'maps',
    conversation: 'one-to-one conversations',
    task: 'automation tasks',
  },
  forums: {
    importTitle: 'Import Reddit’s export',
    importHint:
      'subscribed_subreddits.csv, from reddit.com/settings/data-request',
    entryTitle: 'Type community names',
    entryHint: 'One or several at a time',
    names: 'Community names',
    namesPlaceholder: 'r/android, r/cooking',
    namesHint: 'Separate them with commas or spaces. Links work too.',
    nameRequired: 'Type a community name, such as r/android.',
    invalidName:
      '“{{name}}” is not a community name. Names have letters, digits and underscores.',
  },
  places: {
    importTitle: 'Import from Google Takeout',
    importHint: 'Saved Places.json, or a list’s CSV file',
    entryTitle: 'Paste a link',
    entryHint: 'A place, or a map from My Maps',
    link: 'Link',
    linkHint: 'In Google Maps, tap Share and copy the link.',
    name: 'Name',
    namePlaceholder: 'What you will search for',
    errors: {
      link: 'Paste a Google Maps link. In Maps, tap Share to copy it.',
      name: 'This link has no name in it. Type one.',
    },
  },
  add: {
    title: 'Add items',
    submit: 'Add',
    reading: 'Reading the file…',
    added_zero: 'Nothing new to add.',
    added_one: 'Added {{count, number}} item.',
    added_other: 'Added {{count, number}} items.',
    skipped_one:
      'Skipped {{count, number}} entry without a usable name or link.',
    skipped_other:
      'Skipped {{count, number}} entries without a usable name or link.',
    notSaved: 'Added, but not saved yet. Free some space on your phone.',
    failedTitle: 'Nothing was imported',
    chooseAnother: 'Choose another file',
    failures: {
      too_large: 'This file is over {{megabytes}} MB.',
      too_many:
        'Keyhop keeps up to {{maxCount, number}} added items for each integration, and this file would go past that. Choose a shorter list.',
      unreadable: 'This file could not be opened. Save it to your phone first.',
      empty: 'This file is empty.',
      archive:
        'This is an archive. Extract it in your Files app, then choose the file inside.',
      encoding:
        'This file is not UTF-8 text. Choose the original export, or save it as “CSV UTF-8”.',
      damaged:
        'This file is cut off, or has a stray quote or bracket. Choose the original export.',
      not_places:
        'This is neither Saved\u00A0Places.json nor a list with a URL column. For a map from My Maps, paste its link.',
      no_places: 'This file has no Google Maps links.',
      not_forums:
        'This file has no “subreddit” column. Choose subscribed_subreddits.csv.',
      no_forums: 'This file lists no communities.',
    },
  },
} as const;
