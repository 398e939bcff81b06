export const crash = {
  title: 'Debug data',
  rowOn: 'Crash reports are on',
  rowOff: 'Crash reports are off',
  switchTitle: 'Send crash reports',
  switchHint: 'Only in the beta, and only to fix bugs',
  switchFooter: 'Turning this off also deletes reports that were not sent yet.',
  contents: 'What a report contains',
  stackTrace: 'Stack trace',
  stackTraceHint: 'Where in Keyhop’s code it went wrong',
  appVersion: 'App version',
  deviceModel: 'Device model',
  contentsFooter:
    'Nothing else: no error messages, searches, contacts, files or identifiers.',
  recovery: {
    title: 'Something went wrong',
    message:
      'Keyhop could not show this screen, but everything you saved is safe.',
    action: 'Back to search',
  },
} as const;
