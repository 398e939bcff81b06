export const onboarding = {
  progress: 'Step {{position}} of {{total}}',
  skip: 'Skip',
  continue: 'Continue',
  illustration: 'Example: typing “{{query}}” finds {{title}}',
  welcome: {
    title: 'Welcome to Keyhop',
    message:
      'Open any app, person, file or setting in a letter or two. Keyhop learns what you mean.',
    note: 'No account, no ads, no tracking',
    action: 'Get started',
  },
  granted: 'Allowed',
  usage: {
    title: 'Your apps first, from day one',
    message:
      'Allow usage access, and the apps you already use most come first.',
    note: 'Your app usage stays on this phone',
    action: 'Allow usage access',
  },
  contacts: {
    title: 'Call anyone in two letters',
    message: 'Allow contacts to call, text or e-mail straight from search.',
    note: 'Your contacts stay on this phone',
    action: 'Allow contacts',
  },
  files: {
    title: 'Find any file by name',
    message: 'Allow file access to open documents, photos and downloads.',
    note: 'File contents are never read',
    action: 'Allow file access',
  },
  notifications: {
    title: 'Jump back into a chat',
    message:
      'Allow notification access, and one-to-one chats appear in search as messages arrive.',
    note: 'Message text is never stored',
    action: 'Allow notification access',
  },
  suggestions: {
    title: 'Want web suggestions?',
    message:
      'With them on, what you type goes through Keyhop’s server to a suggestion service.',
    note: 'You can change this in Settings',
    action: 'Turn on suggestions',
    decline: 'Keep them off',
  },
  examples: {
    contact: 'Bella Ortiz',
    contactDetail: 'Mobile',
    otherContact: 'Bruno Oliveira',
    otherContactDetail: 'Work',
    camera: 'Camera',
    calendar: 'Calendar',
    wifi: 'Wi-Fi',
    weather: 'Weather forecast',
    ticket: 'Train ticket.pdf',
    ticketDetail: 'Download · 240 kB',
    budget: 'Trip budget.xlsx',
    budgetDetail: 'Documents · 18 kB',
    chat: 'Maya',
    otherChat: 'Mateo',
    chatDetail: 'Messages',
    suggestionTag: 'Web',
    suggestion: 'pancake recipe',
    otherSuggestion: 'panama canal',
  },
  launcher: {
    title: 'Open from anywhere',
    summary: 'Gesture, widget, tile or assistant',
    message:
      'Keyhop works beside your launcher. Keep it one swipe or tap away.',
    finish: 'Start searching',
    choice: 'Your launcher',
    stepsTitle: 'Set up {{name}}',
    searchShortcut: 'Keyhop search',
    waysTitle: 'With any launcher',
    names: {
      pixel: 'Pixel',
      oneUi: 'One UI',
      nova: 'Nova',
      lawnchair: 'Lawnchair',
      niagara: 'Niagara',
      other: 'Other',
    },
    otherStepsTitle: 'Set up your launcher',
    steps: {
      pixel: [
        'Add the search widget below and move it near your thumb.',
        'To search over any app, make Keyhop your digital assistant.',
        'Then swipe in from a bottom corner, or hold the Home button.',
      ],
      oneUi: [
        'Add the search widget below and move it near your thumb.',
        'To search over any app, make Keyhop your digital assistant.',
        'Then hold the Home button, or swipe in from a bottom corner.',
      ],
      nova: [
        'Open Nova Settings, then Gestures & inputs.',
        'Choose a gesture, such as Swipe up.',
        'Under Shortcuts, choose Keyhop, then Keyhop search.',
      ],
      lawnchair: [
        'Turn on “List Keyhop search as an app” below.',
        'Hold the home screen, then open Home settings and Gestures.',
        'Choose a gesture, then Open app and Keyhop search.',
      ],
      niagara: [
        'Turn on “List Keyhop search as an app” below.',
        'In Niagara’s settings, turn on the Niagara Button.',
        'For its tap action, choose Keyhop search from your apps.',
      ],
      other: [
        'Look for Gestures in your launcher’s settings.',
        'Choose the shortcut Keyhop search, or list it as an app below.',
        'No gestures? Add the widget or the tile below.',
      ],
    },
    searchApp: 'List Keyhop search as an app',
    searchAppHint: 'For gestures that can only open an app',
    searchAppFailed: 'Android did not make that change. Try again.',
    ways: {
      widget: {
        title: 'Add the search widget',
        subtitle: 'A search bar on your home screen',
        manualSteps:
          'Hold an empty part of your home screen, tap Widgets and find Keyhop.',
      },
      icon: {
        title: 'Add a search icon',
        subtitle: 'Opens search over your home screen',
        manualSteps:
          'Hold an empty part of your home screen, tap Widgets or Shortcuts and find Keyhop.',
      },
      tile: {
        title: 'Add the Quick Settings tile',
        subtitle: 'Swipe down and search from any app',
        manualSteps:
          'Swipe down twice from the top, tap the pencil and drag Keyhop into your tiles.',
      },
      assistant: {
        title: 'Make Keyhop your assistant',
        subtitle: 'Replaces your current digital assistant',
        manualSteps:
          'Open your phone’s Settings, then Apps, Default apps and Digital assistant app.',
      },
    },
  },
} as const;
