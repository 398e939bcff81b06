import { act, screen } from '@testing-library/react-native';
import { createApp } from '../fakes';
import { createLicense } from '../support/license';
import {
  launchTopResult,
  openSettings,
  openTab,
  pressControl,
  restartApp,
  startApp,
  updatePhone,
} from '../support/render-app';

const REMINDER = /One purchase ends this reminder/;

describe('the reminder', () => {
  const dueLicense = createLicense(15, { reminderDueAt: 1 });

  /** Starts in the background, so that only fake time passes in the foreground. */
  async function startWithDueReminder() {
    const phone = await startApp(
      { isForeground: false },
      { license: dueLicense },
    );
    jest.useFakeTimers();
    return phone;
  }

  async function spendTime(phone, isForeground, durationMs) {
    await act(async () => phone.update({ isForeground }));
    await act(async () => {
      phone.advanceClock(durationMs);
      jest.advanceTimersByTime(durationMs);
    });
  }

  afterEach(() => jest.useRealTimers());

  test('stays while another app covers Keyhop', async () => {
    const phone = await startWithDueReminder();
    await spendTime(phone, true, 2000);
    await spendTime(phone, false, 60_000);
    expect(screen.getByText(REMINDER)).toBeOnTheScreen();
  });

  test('ends after 3 s of foreground time in total', async () => {
    const phone = await startWithDueReminder();
    await spendTime(phone, true, 2000);
    await spendTime(phone, false, 60_000);
    await spendTime(phone, true, 1000);
    expect(screen.queryByText(REMINDER)).toBeNull();
  });

  test('shows at the next opening when the app was ended first', async () => {
    const phone = await startApp(
      { apps: [createApp('Firefox', 'org.mozilla.firefox')] },
      { license: createLicense(15) },
    );
    await launchTopResult(phone, 'firefox');
    await restartApp(phone, { isForeground: false });
    expect(screen.getByText(REMINDER)).toBeOnTheScreen();
  });

  test('does not come back once dismissed', async () => {
    const phone = await startApp(
      { isForeground: false },
      { license: dueLicense },
    );
    await pressControl('Dismiss');
    await restartApp(phone);
    expect(screen.queryByText(REMINDER)).toBeNull();
  });
});

test.each([
  ['pending', 'Payment pending'],
  ['cancelled', 'Purchase cancelled'],
  ['failed', 'Try again later'],
  ['unavailable', 'Try again later'],
])('a %s purchase says "%s"', async (billingOutcome, expectedTitle) => {
  await startApp({ billingOutcome });
  await openSettings('Unlock Keyhop');
  await pressControl(/^Buy/);
  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test('a payment that is still pending shows on a later visit, and disables Buy', async () => {
  await startApp({ isPaymentPending: true });
  await openSettings('Unlock Keyhop');
  expect(await screen.findByText('Payment pending')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Buy/ })).toBeDisabled();
});

test('restoring without a purchase says so', async () => {
  await startApp();
  await openSettings('Unlock Keyhop');
  await pressControl('Restore purchase');
  expect(await screen.findByText('Nothing to restore')).toBeOnTheScreen();
});

test('restoring a purchase unlocks', async () => {
  const phone = await startApp();
  await openSettings('Unlock Keyhop');
  await updatePhone(phone, { isPurchased: true });
  await pressControl('Restore purchase');
  expect(await screen.findByText('Thank you')).toBeOnTheScreen();
});

test('a payment that completed elsewhere unlocks at the next opening', async () => {
  await startApp({ isPurchased: true });
  await openTab('Settings');
  expect(await screen.findByText('Keyhop is unlocked')).toBeOnTheScreen();
});

test('an unreachable store does not take an unlock away', async () => {
  const license = createLicense(20, { unlocked: true, purchaseToken: 'token' });
  await startApp({ billingOutcome: 'unavailable' }, { license });
  await openTab('Settings');
  expect(await screen.findByText('Keyhop is unlocked')).toBeOnTheScreen();
});
