import { createApp, createFakePhone } from '../../test/fakes';
import { listShortcuts } from '../../test/support/sources';
import { appShortcutSource } from './app-shortcut-source';

const apps = [createApp('Mail', 'com.mail')];
const compose = {
  packageName: 'com.mail',
  shortcutId: 'compose',
  label: 'Compose',
  intent: { action: 'com.mail.COMPOSE', packageName: 'com.mail' },
};

test.each([
  ['no label', { label: ' ' }],
  ['an uninstalled app', { packageName: 'com.removed' }],
  ['an unsafe intent', { intent: { action: 'android.intent.action.CALL' } }],
])('a shortcut with %s is skipped', async (_name, changes) => {
  const staticShortcuts = [
    { ...compose, shortcutId: 'broken', ...changes },
    compose,
  ];
  expect(
    await listShortcuts(appShortcutSource, { apps, staticShortcuts }),
  ).toMatchObject([{ id: 'app_shortcut:com.mail/compose' }]);
});

test('a static shortcut that the launcher also reports is listed once', async () => {
  const phoneState = {
    apps,
    staticShortcuts: [compose],
    partnerShortcuts: [compose],
  };
  expect(await listShortcuts(appShortcutSource, phoneState)).toMatchObject([
    { target: { type: 'intent' } },
  ]);
});

test('static shortcuts load when the partner provider fails', async () => {
  const { services } = createFakePhone({ staticShortcuts: [compose] });
  jest
    .spyOn(services.appShortcuts, 'listPartnerShortcuts')
    .mockRejectedValue(new Error('provider died'));
  const context = { services, apps, isSuperseded: () => false };
  expect((await appShortcutSource.load(context)).shortcuts).toHaveLength(1);
});
