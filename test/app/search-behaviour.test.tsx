import { fireEvent, screen, within } from '@testing-library/react-native';
import { DEFAULT_SETTINGS } from '../../src/model/settings';
import { createApp } from '../fakes';
import {
  answerDialog,
  launchTopResult,
  listRowTitles,
  longPressControl,
  openSettings,
  openTab,
  pressControl,
  startApp,
  typeQuery,
} from '../support/render-app';

const DAY_MS = 24 * 60 * 60 * 1000;

const apps = [
  createApp('Zoom', 'us.zoom'),
  createApp('Zotero', 'org.zotero'),
  createApp('Zen Quest', 'com.example.zen'),
];

/** Opens Search behaviour, runs `change`, and returns to Search. */
async function changeBehaviour(change) {
  await openSettings('Search behaviour');
  await change();
  await pressControl('Back');
  await openTab('Search');
}

async function chooseSheetAction(title, action) {
  await typeQuery(title);
  await longPressControl(new RegExp(`^${title}`));
  await pressControl(action);
  await typeQuery('');
}

test.each([
  ['Initials', 'zq', 'Zen Quest'],
  ['Inside words', 'ter', 'Zotero'],
  ['Forgive one typo', 'zotaro', 'Zotero'],
])('with "%s" off, "%s" no longer finds %s', async (name, query, title) => {
  const disabledSources = ['setting', 'assistant', 'local_search'];
  await startApp(
    { apps },
    { settings: { ...DEFAULT_SETTINGS, disabledSources } },
  );
  await typeQuery(query);
  expect(listRowTitles()).toContain(title);
  await changeBehaviour(() => pressControl(new RegExp(`^${name}`), 'switch'));
  expect(listRowTitles()).not.toContain(title);
});

test('Recent habits puts a recent choice above an old favourite', async () => {
  const phone = await startApp({ apps });
  for (let count = 0; count < 6; count++) {
    await launchTopResult(phone, 'zoo');
  }
  phone.advanceClock(60 * DAY_MS);
  await launchTopResult(phone, 'zot');
  await typeQuery('z');
  expect(listRowTitles()[0]).toBe('Zoom');

  await changeBehaviour(() => pressControl(/^Recent habits/, 'radio'));
  expect(listRowTitles()[0]).toBe('Zotero');
});

test('with learning off, a launch stores nothing', async () => {
  const phone = await startApp({ apps });
  await changeBehaviour(() => pressControl(/^Learn from my choices/, 'switch'));
  await launchTopResult(phone, 'zot');
  expect(phone.state.storage['persist:usage']).not.toContain('zot');
});

test('Clear learned ranking asks, then deletes what was typed', async () => {
  const phone = await startApp({ apps });
  await launchTopResult(phone, 'zot');
  await changeBehaviour(async () => {
    await pressControl(/^Clear learned ranking/);
    await answerDialog('Clear');
  });
  expect(phone.state.storage['persist:usage']).not.toContain('zot');
});

test('the number of results limits the list', async () => {
  await startApp({}, { settings: { ...DEFAULT_SETTINGS, resultLimit: 10 } });
  await changeBehaviour(async () =>
    fireEvent(await screen.findByRole('slider'), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    }),
  );
  await typeQuery('s');
  expect(listRowTitles()).toHaveLength(5);
});

test('with recent items off, the empty query lists none', async () => {
  const phone = await startApp({ apps });
  await launchTopResult(phone, 'zot');
  await changeBehaviour(() => pressControl('Show recent items', 'switch'));
  expect(listRowTitles()).toEqual([]);
});

test('a hidden item can be shown again', async () => {
  await startApp({ apps });
  await chooseSheetAction('Zoom', 'Hide');
  await changeBehaviour(async () => {
    await pressControl(/^Hidden items/);
    await pressControl('Show Zoom');
    await pressControl('Back');
  });
  await typeQuery('zoom');
  expect(listRowTitles()[0]).toBe('Zoom');
});

test("pins show in the user's order", async () => {
  await startApp({ apps });
  await chooseSheetAction('Zoom', 'Pin');
  await chooseSheetAction('Zotero', 'Pin');
  await longPressControl('Zotero');
  await pressControl('Arrange pins');
  await pressControl('Move Zotero');
  await pressControl('Move up');
  await pressControl('Back');

  const pins = within(screen.getByTestId('pinned-items')).getAllByText(/^Zo/);
  expect(pins.map(pin => pin.props.children)).toEqual(['Zotero', 'Zoom']);
});
