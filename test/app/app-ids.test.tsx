import { waitFor } from '@testing-library/react-native';
import { createApp } from '../fakes';
import { restartApp, startApp } from '../support/render-app';

const INBOX = createApp('Inbox', 'com.mail', { className: 'Inbox' });
const CHAT = createApp('Chat', 'com.mail', { className: 'Chat' });

test.each([
  ['gains an activity', [INBOX], 'app:com.mail', [CHAT, INBOX]],
  ['loses an activity', [CHAT, INBOX], 'app:com.mail/Inbox', [INBOX]],
])(
  'an app that %s still opens from its home-screen icon',
  async (_name, oldApps, shortcutId, apps) => {
    const phone = await restartApp(await startApp({ apps: oldApps }), {
      apps,
      entryRequest: { type: 'launch', shortcutId },
    });
    await waitFor(() =>
      expect(phone.state.launches).toMatchObject([{ className: 'Inbox' }]),
    );
  },
);
