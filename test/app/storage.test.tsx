import { act, screen, waitFor } from '@testing-library/react-native';
import { DEFAULT_SETTINGS } from '../../src/model/settings';
import { createApp } from '../fakes';
import { createLicense } from '../support/license';
import {
  answerDialog,
  getSearchField,
  launchTopResult,
  openTab,
  pressControl,
  pressEnter,
  restartApp,
  startApp,
  typeQuery,
  updatePhone,
} from '../support/render-app';

const apps = [createApp('Ledger', 'com.ledger')];
const READ_FAILURE = 'Saved data could not be read';

test('a write that never ends does not block a launch', async () => {
  const phone = await startApp({ apps, storageFailure: 'hang' });
  await typeQuery('ledger');
  await pressEnter();
  await waitFor(() => expect(phone.state.launches).toHaveLength(1));
});

test('a failed write is reported in Settings until Try again succeeds', async () => {
  const phone = await startApp({ apps, storageFailure: 'write' });
  await launchTopResult(phone, 'ledger');
  await openTab('Settings');
  await screen.findByText('Changes are not saved yet');

  await updatePhone(phone, { storageFailure: null });
  await pressControl('Try again');

  expect(screen.queryByText('Changes are not saved yet')).toBeNull();
  expect(phone.state.storage['persist:usage']).toContain('app:com.ledger');
});

describe('a failed read', () => {
  test('of the onboarding slice opens search, not the welcome', async () => {
    await startApp({ unreadableKeys: ['persist:onboarding'] });
    expect(getSearchField()).toBeOnTheScreen();
  });

  test('is reported over search', async () => {
    await startApp({ unreadableKeys: ['persist:customShortcuts'] });
    expect(screen.getByText(READ_FAILURE)).toBeOnTheScreen();
  });

  test.each([
    ['the next opening', phone => act(async () => phone.returnToApp())],
    ['Try again', () => pressControl('Try again')],
  ])('of the licence is repeated by %s', async (_name, retryRead) => {
    const phone = await startApp(
      { unreadableKeys: ['persist:license'], isOnline: false },
      { license: createLicense(20, { unlocked: true }) },
    );
    await openTab('Settings');
    await screen.findByText(READ_FAILURE);

    await updatePhone(phone, { unreadableKeys: [] });
    await retryRead(phone);

    expect(await screen.findByText('Keyhop is unlocked')).toBeOnTheScreen();
    expect(screen.queryByText(READ_FAILURE)).toBeNull();
  });

  test('of the settings does not undo an opt-out of learning', async () => {
    const phone = await startApp(
      { apps, unreadableKeys: ['persist:settings'] },
      { settings: { ...DEFAULT_SETTINGS, learningOn: false } },
    );
    await launchTopResult(phone, 'ledger');
    expect(phone.state.storage['persist:usage']).not.toContain('ledger');
  });
});

describe('damaged data', () => {
  const storage = { 'persist:customShortcuts': '{"version":1,"sta' };

  test('is named in the banner', async () => {
    await startApp({ storage: { ...storage, 'persist:usage': '{' } });
    const message = screen.getByText(/^Started afresh/);
    expect(message).toHaveTextContent(/your shortcuts/);
    expect(message).toHaveTextContent(/learned ranking/);
  });

  test('can be saved to a file', async () => {
    const phone = await startApp({ storage });
    await openTab('Settings');
    await pressControl('Save the copy');
    expect(JSON.parse(phone.state.savedDocuments[0].text)).toEqual([
      { key: 'persist:customShortcuts', text: '{"version":1,"sta' },
    ]);
  });

  test('is gone for good once its copy is deleted', async () => {
    const phone = await startApp({ storage });
    await openTab('Settings');
    await pressControl('Delete the copy');
    await answerDialog('Delete');

    await restartApp(phone);
    await openTab('Settings');
    await screen.findByText('Keyhop 1.0.0');
    expect(screen.queryByText('Some saved data was damaged')).toBeNull();
  });
});
