import { screen } from '@testing-library/react-native';
import { createApp } from '../fakes';
import { createLicense } from '../support/license';
import {
  launchTopResult,
  pressControl,
  restartApp,
  startApp,
} from '../support/render-app';

const REMINDER = /One purchase ends this reminder/;

test('acceptance 8: the reminder shows once on day 15, and never after a purchase', async () => {
  const phone = await startApp(
    { apps: [createApp('Firefox', 'org.mozilla.firefox')] },
    { license: createLicense(14) },
  );
  expect(screen.queryByText(REMINDER)).toBeNull();

  await launchTopResult(phone, 'firefox');
  expect(screen.getAllByText(REMINDER)).toHaveLength(1);

  await pressControl('Unlock');
  await pressControl('Buy for $4.99');
  await screen.findByText('Thank you');
  await launchTopResult(await restartApp(phone), 'firefox');

  expect(screen.queryByText(REMINDER)).toBeNull();
});
