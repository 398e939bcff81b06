import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { SearchIndex } from '../../src/search';
import { loadRuntime } from '../../src/store/runtime';
import { createApp } from '../fakes';
import {
  getSearchField,
  launchTopResult,
  listRowTitles,
  longPressControl,
  pressControl,
  pressEnter,
  restartApp,
  startApp,
  typeQuery,
  updatePhone,
} from '../support/render-app';

const apps = [
  createApp('Zoom', 'us.zoom'),
  createApp('Zotero', 'org.zotero'),
  createApp('Zulip', 'com.zulip', { isSystem: true }),
];

async function chooseSheetAction(title, action) {
  await typeQuery(title);
  await longPressControl(new RegExp(`^${title}`));
  await pressControl(action);
}

function getSettingsTab() {
  return screen.getByRole('tab', { name: 'Settings' });
}

afterEach(() => jest.restoreAllMocks());

test('a query that matches nothing says "No results"', async () => {
  await startApp({ apps });
  await typeQuery('qqxx');
  expect(screen.getByText('No results')).toBeOnTheScreen();
});

test('the first row is marked as the one that Enter opens', async () => {
  await startApp({ apps });
  await typeQuery('zo');
  expect(
    within(screen.getByTestId('enter-target')).getByText('Zoom'),
  ).toBeOnTheScreen();
});

test('Enter opens the top result for the text in the field, not for an earlier keystroke', async () => {
  const phone = await startApp({ apps });
  await typeQuery('zo');
  await pressEnter('zot');
  await waitFor(() =>
    expect(phone.state.launches).toMatchObject([{ packageName: 'org.zotero' }]),
  );
});

test('Enter in an empty field opens nothing', async () => {
  const phone = await startApp({ apps });
  await pressEnter('');
  expect(phone.state.launches).toEqual([]);
});

test('a choice is stored before the other app opens', async () => {
  const phone = await startApp({ apps });
  const storedAtLaunch = [];
  jest
    .spyOn(phone.services.launcher, 'startApp')
    .mockImplementation(async () => {
      storedAtLaunch.push(phone.state.storage['persist:usage']);
    });
  await typeQuery('zot');
  await pressEnter();
  await waitFor(() => expect(storedAtLaunch[0]).toContain('org.zotero'));
});

test('a launch opens even when storage is full', async () => {
  const phone = await startApp({ apps, storageFailure: 'write' });
  await launchTopResult(phone, 'zot');
  expect(screen.getByText('Changes are not saved yet')).toBeOnTheScreen();
});

test('a failed launch says why and teaches nothing', async () => {
  await startApp({ apps, nextLaunchError: 'profile_paused' });
  await typeQuery('zot');
  await pressEnter();
  expect(await screen.findByText(/^Work apps are paused/)).toBeOnTheScreen();
  await typeQuery('zo');
  expect(listRowTitles()[0]).toBe('Zoom');
});

test('the empty query shows what was opened', async () => {
  const phone = await startApp({ apps });
  await launchTopResult(phone, 'zot');
  expect(getSearchField().props.value).toBe('');
  expect(listRowTitles()).toEqual(['Zotero']);
});

test('neither a launch nor a pin rebuilds the index', async () => {
  const phone = await startApp({ apps });
  const setSource = jest.spyOn(SearchIndex.prototype, 'setSource');
  await launchTopResult(phone, 'zot');
  await chooseSheetAction('Zoom', 'Pin');
  expect(setSource).not.toHaveBeenCalled();
});

test('a keystroke re-renders only the search screen', async () => {
  const phone = await startApp({ apps });
  const { store } = await loadRuntime(phone.services);
  await typeQuery('z');
  const state = store.getState();
  const [tabProps, fieldProps] = [
    getSettingsTab().props,
    getSearchField().props,
  ];

  await typeQuery('zo');

  // An element that renders again gets a new props object.
  expect(getSearchField().props).not.toBe(fieldProps);
  expect(getSettingsTab().props).toBe(tabProps);
  expect(store.getState()).toBe(state);
});

test.each(['([+*\\', '__proto__', 'zo\uD83D', 'qx '.repeat(3400)])(
  'bad input %# gets an ordinary answer',
  async text => {
    await startApp({ apps });
    await typeQuery(text);
    expect(screen.getByLabelText('Search in Google')).toBeOnTheScreen();
  },
);

test('the keyboard is asked for again on each return', async () => {
  const phone = await startApp();
  const requestCount = phone.state.showKeyboardCount;
  await act(async () => phone.returnToApp());
  expect(phone.state.showKeyboardCount).toBe(requestCount + 1);
});

test('the tab bar hides while the keyboard shows', async () => {
  const phone = await startApp();
  await updatePhone(phone, { keyboardHeight: 300 });
  expect(screen.queryByRole('tab')).toBeNull();
});

describe('the long-press sheet', () => {
  test('pins an item, also across a restart', async () => {
    const phone = await startApp({ apps });
    await chooseSheetAction('Zulip', 'Pin');
    await restartApp(phone);
    expect(
      within(screen.getByTestId('pinned-items')).getByText('Zulip'),
    ).toBeOnTheScreen();
  });

  test('hides an item, and Undo brings it back', async () => {
    await startApp({ apps });
    await chooseSheetAction('Zulip', 'Hide');
    expect(listRowTitles()).not.toContain('Zulip');
    await pressControl('Undo');
    expect(listRowTitles()).toContain('Zulip');
  });

  test('says how often an item was opened, and with which letters', async () => {
    const phone = await startApp({ apps });
    await launchTopResult(phone, 'zot');
    await launchTopResult(phone, 'zot');
    await longPressControl(/^Zotero/);
    expect(
      screen.getByText('Opened 2 times, usually with “zot”'),
    ).toBeOnTheScreen();
  });

  test('resets the ranking of an item', async () => {
    const phone = await startApp({ apps });
    await launchTopResult(phone, 'zot');
    await chooseSheetAction('Zotero', 'Reset ranking');
    await typeQuery('zo');
    expect(listRowTitles()[0]).toBe('Zoom');
  });

  test("opens one of an app's shortcuts", async () => {
    const intent = { action: 'us.zoom.JOIN', packageName: 'us.zoom' };
    const staticShortcuts = [
      {
        packageName: 'us.zoom',
        shortcutId: 'join',
        label: 'Join meeting',
        intent,
      },
    ];
    const phone = await startApp({ apps, staticShortcuts });
    await typeQuery('zoom');
    await longPressControl(/^Zoom/);
    await pressControl('Join meeting');
    await waitFor(() =>
      expect(phone.state.launches).toEqual([{ type: 'intent', intent }]),
    );
  });

  test.each([
    ['App info', 'app_info'],
    ['Uninstall', 'uninstall'],
  ])('offers %s for an app', async (action, type) => {
    const phone = await startApp({ apps });
    await chooseSheetAction('Zoom', action);
    expect(phone.state.launches).toMatchObject([
      { type, packageName: 'us.zoom' },
    ]);
  });

  test('does not offer to uninstall a system app', async () => {
    await startApp({ apps });
    await typeQuery('zulip');
    await longPressControl(/^Zulip/);
    expect(screen.getByText('App info')).toBeOnTheScreen();
    expect(screen.queryByText('Uninstall')).toBeNull();
  });

  test('adds an item to the home screen', async () => {
    const phone = await startApp({ apps });
    await chooseSheetAction('Zoom', 'Add to home screen');
    expect(phone.state.homeScreenRequests).toMatchObject([
      { shortcut: { label: 'Zoom' } },
    ]);
  });
});

describe('the overlay', () => {
  const entryRequest = { type: 'overlay' };

  test('has no tabs', async () => {
    await startApp({ entryRequest });
    expect(getSearchField()).toBeOnTheScreen();
    expect(screen.queryByRole('tab')).toBeNull();
  });

  test('searches the text that another app hands in', async () => {
    await startApp({ apps, entryRequest: { type: 'overlay', text: 'zulip' } });
    expect(listRowTitles()[0]).toBe('Zulip');
  });

  test('is empty on the next opening', async () => {
    const phone = await startApp({ entryRequest });
    await typeQuery('zo');
    await updatePhone(phone, { entryRequest });
    expect(getSearchField().props.value).toBe('');
  });

  test('closes after a launch', async () => {
    const phone = await startApp({ apps, entryRequest });
    await typeQuery('zoom');
    await pressEnter();
    await waitFor(() => expect(phone.state.isClosed).toBe(true));
  });

  test('closes on a tap outside', async () => {
    const phone = await startApp({ entryRequest });
    await fireEvent.press(screen.getByTestId('overlay'));
    expect(phone.state.isClosed).toBe(true);
  });

  test('gives way to the tabs when the app icon is tapped', async () => {
    const phone = await startApp({ entryRequest });
    await updatePhone(phone, { entryRequest: { type: 'tabs' } });
    expect(screen.getAllByRole('tab')).toHaveLength(4);
  });
});

describe('damaged storage', () => {
  const storage = { 'persist:usage': '{"version":1,"state":' };

  test('is reported, and search still works', async () => {
    await startApp({ apps, storage });
    expect(screen.getByText('Some saved data was damaged')).toBeOnTheScreen();
    await typeQuery('zulip');
    expect(listRowTitles()[0]).toBe('Zulip');
  });

  test('can be saved to a file', async () => {
    const phone = await startApp({ storage });
    await pressControl('Save the copy');
    expect(JSON.parse(phone.state.savedDocuments[0].text)).toEqual([
      { key: 'persist:usage', text: storage['persist:usage'] },
    ]);
  });
});
