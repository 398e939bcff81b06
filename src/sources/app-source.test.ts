import { createApp } from '../../test/fakes';
import { listShortcuts } from '../../test/support/sources';
import { appSource } from './app-source';

async function listIds(apps) {
  return (await listShortcuts(appSource, { apps })).map(({ id }) => id);
}

test('an app keeps its id when its launcher activity changes', async () => {
  const app = createApp('Mail', 'com.mail');
  expect(await listIds([{ ...app, className: 'com.mail.DarkIcon' }])).toEqual(
    await listIds([app]),
  );
});

test('each profile and each of several activities has its own id', async () => {
  expect(
    await listIds([
      createApp('Mail', 'com.mail'),
      createApp('Mail', 'com.mail', { userSerial: 10 }),
      createApp('Phone', 'com.dialer', { className: 'Phone' }),
      createApp('People', 'com.dialer', { className: 'People' }),
    ]),
  ).toEqual([
    'app:com.mail',
    'app:com.mail@10',
    'app:com.dialer/Phone',
    'app:com.dialer/People',
  ]);
});

test('Keyhop does not list itself', async () => {
  expect(await listIds([createApp('Keyhop', 'app.keyhop')])).toEqual([]);
});
