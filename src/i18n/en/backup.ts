export const backup = {
  title: 'Backup and restore',
  /** A Day.js format. */
  dateFormat: 'D MMM YYYY',
  dateTime: '{{date}}, {{time}}',
  noBackup: 'No backup of this phone',
  noBackupHint: 'One file moves your setup to a new phone',
  lastBackup: 'Last backup',
  lastBackupDate: 'Last backup {{date}}',
  export: 'Save a backup',
  pick: 'Restore from a file',
  restore: 'Restore',
  contentsHeading: 'What a backup holds',
  privacy:
    'Sign-ins, synced items and your purchase are never included. The file is not encrypted and names people and things that you search for, so keep it somewhere private.',
  contents: {
    shortcuts: 'Your shortcuts',
    pinned: 'Pinned items',
    hidden: 'Hidden items',
    edited: 'Names and keywords',
    providers: 'Your search sites',
    imported: 'Places and communities',
    learned: 'Learned items',
    settings: 'Settings and look',
  },
  count: '{{count, number}}',
  included: 'All',
  review: {
    title: 'Restore this backup?',
    savedAt: 'Saved {{date}}',
    effect:
      'Its items are added to yours, and nothing is deleted. Its settings and look replace the ones on this phone.',
    suggestionsStayOff: 'Web suggestions stay off.',
    crashReportsStayOff: 'Crash reports stay off.',
  },
  saved: 'Backup saved',
  restored: 'Backup restored',
  restoredMessage: 'Your shortcuts, settings and learning are back.',
  unmatched_one: '{{count, number}} contact or app not found yet',
  unmatched_other: '{{count, number}} contacts and apps not found yet',
  unmatchedMessage:
    'Pins, names and learning return once the contact or app is on this phone.',
  unmatchedNeedsContacts:
    'Allow contacts in Sources to get their pins, names and learning back.',
  openSources: 'Open Sources',
  exportFailed: 'Backup not saved',
  exportFailure: {
    storage_unread:
      'Keyhop could not read its saved data. Close it, open it again and try once more.',
    too_large:
      'It would be over {{megabytes}} MB, which Keyhop cannot restore. Delete some shortcuts or places first.',
    write_failed: 'The file could not be written there. Try another place.',
  },
  restoreFailed: 'Nothing was changed',
  restoreFailure: {
    foreign:
      'This file is not a Keyhop backup. Look for a name that starts with keyhop-backup.',
    wrong_encoding:
      'This backup was saved in another text encoding. Use the original, or save it as UTF-8.',
    newer_version:
      'This backup is from a newer version of Keyhop. Update the app, then try again.',
    malformed: 'This backup is damaged or incomplete. Try another copy.',
    invalid:
      'This backup is damaged, or holds something that Keyhop does not accept (at {{path}}). Try another copy.',
    too_large:
      'This file is over {{megabytes}} MB, which is too large for a Keyhop backup.',
    read_failed:
      'This file could not be read. If it is in the cloud, download it first.',
    storage_unread:
      'Keyhop could not read its saved data. Close it, open it again and try once more.',
    storage_failed:
      'The backup could not be stored. Free some space on your phone, then try again.',
  },
} as const;
