import { createApp, createContactRows } from '../fakes';
import {
  launchTopResult,
  listRowTitles,
  restartApp,
  startApp,
  typeQuery,
} from '../support/render-app';

test('acceptance 2: an item launched twice after "sb" ranks first for "s"', async () => {
  const phone = await startApp({
    apps: [
      createApp('Music: Sunny Band', 'com.example.sunny'),
      createApp('Slack', 'com.Slack'),
    ],
    contactRows: createContactRows({ name: 'Sam' }),
  });
  await typeQuery('s');
  expect(listRowTitles()[0]).toBe('Sam');

  await launchTopResult(phone, 'sb');
  await launchTopResult(phone, 'sb');
  await restartApp(phone);
  await typeQuery('s');

  expect(listRowTitles()[0]).toBe('Music: Sunny Band');
});
