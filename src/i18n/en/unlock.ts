export const unlock = {
  title: 'Unlock',
  rowTitle: 'Unlock Keyhop',
  rowSubtitle: 'Voluntary. Every feature is already yours.',
  unlockedRowTitle: 'Keyhop is unlocked',
  unlockedRowSubtitle: 'Thank you for your support',
  headline: 'Pay once, if you like it',
  explanation:
    'Nothing is ever locked. Buying supports the app and ends the reminder.',
  unlockedHeadline: 'Thank you',
  unlockedExplanation:
    'Keyhop is unlocked on every phone with your Google account.',
  benefits: {
    reminders: 'No more reminders',
    remindersHint: 'They start after {{dayCount}} days of use',
    remindersEnded: 'They are off for good',
    privacy: 'No ads, no tracking',
    privacyHint: 'Your data stays on your phone and is never sold',
    once: 'One purchase',
    onceHint: 'No subscription',
  },
  buy: 'Buy',
  buyFor: 'Buy for {{price}}',
  restore: 'Restore purchase',
  outcomes: {
    pending: {
      title: 'Payment pending',
      message: 'Keyhop unlocks itself once Google Play confirms it.',
    },
    cancelled: {
      title: 'Purchase cancelled',
      message: 'You were not charged.',
    },
    not_owned: {
      title: 'Nothing to restore',
      message: 'Check that Google Play uses the account that you bought with.',
    },
    unavailable: {
      title: 'Try again later',
      message: 'Google Play could not be reached. Everything keeps working.',
    },
  },
  reminder: 'Enjoying Keyhop? One purchase ends this reminder.',
} as const;
