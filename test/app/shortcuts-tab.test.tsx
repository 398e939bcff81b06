import { screen, waitFor } from '@testing-library/react-native';
import { createApp, createFile } from '../fakes';
import {
  listRowTitles,
  openTab,
  pressControl,
  restartApp,
  startApp,
  typeQuery,
  updatePhone,
} from '../support/render-app';
import {
  fillField,
  readStoredSlice,
  saveShortcut,
} from '../support/shortcut-editor';

const APPS = [
  createApp('Zebra', 'com.zebra'),
  createApp('Éclair', 'com.eclair'),
  createApp('Duolingo', 'com.duolingo'),
];
const DUOLINGO_ID = 'app:com.duolingo';

async function openShortcuts(customizations = {}, files = []) {
  const phone = await startApp(
    { apps: APPS, files },
    {
      customizations: {
        pinnedIds: [],
        hiddenIds: [],
        overrides: [],
        ...customizations,
      },
    },
  );
  await openTab('Shortcuts');
  await screen.findByLabelText('Filter shortcuts');
  return phone;
}

function listOverrides(phone) {
  return readStoredSlice(phone, 'customizations').overrides;
}

test('a source chip lists that source by name', async () => {
  await openShortcuts();
  await pressControl('Apps 3', 'radio');
  expect(listRowTitles()).toEqual(['Duolingo', 'Éclair', 'Zebra']);
});

test('the filter narrows the rows and the counts', async () => {
  await openShortcuts({}, [createFile('zebra.pdf'), createFile('lion.pdf')]);
  await fillField('Filter shortcuts', 'zebra');
  await screen.findByRole('radio', { name: 'Files 1' });
  expect(listRowTitles()).toEqual(['Zebra', 'zebra.pdf']);
});

test('a filter without matches offers to show all', async () => {
  await openShortcuts();
  await fillField('Filter shortcuts', 'qqqq');
  await pressControl('Show all shortcuts');
  await waitFor(() => expect(listRowTitles()).toContain('Duolingo'));
});

test('pinned and hidden shortcuts are marked', async () => {
  await openShortcuts({
    pinnedIds: [DUOLINGO_ID],
    hiddenIds: ['app:com.zebra'],
  });
  expect(screen.getAllByLabelText('Pinned')).toHaveLength(1);
  expect(screen.getAllByLabelText('Hidden')).toHaveLength(1);
});

test('the list follows the phone only once it is in front again', async () => {
  const phone = await openShortcuts();
  await openTab('Search');
  await updatePhone(phone, { apps: APPS.slice(1) });
  expect(
    screen.getByText('Apps 3', { includeHiddenElements: true }),
  ).toBeTruthy();

  await openTab('Shortcuts');
  expect(await screen.findByText('Apps 2')).toBeOnTheScreen();
});

test("an app's new name and keywords last through a restart and an update", async () => {
  const phone = await openShortcuts();
  await pressControl(/^Duolingo/);
  await fillField('Name', 'Lessons');
  await fillField('Keywords', 'spanish');
  await saveShortcut(phone);

  await restartApp(phone, { apps: [createApp('Duo', 'com.duolingo')] });
  await typeQuery('spanish');
  expect(listRowTitles()[0]).toBe('Lessons');
});

test('only changed fields are stored, and a long original name passes', async () => {
  const phone = await openShortcuts({}, [
    createFile(`zzz${'a'.repeat(80)}.pdf`),
  ]);
  await pressControl('Files 1', 'radio');
  await pressControl(/^zzz/);
  await pressControl('Change icon');
  await pressControl('star', 'radio');
  await pressControl('Green', 'radio');
  await pressControl('Done');
  await saveShortcut(phone);
  expect(listOverrides(phone)).toEqual([
    {
      id: expect.stringMatching(/^file:/),
      icon: { type: 'glyph', glyph: 'star', tint: 'green' },
    },
  ]);
});

test('Reset removes the override', async () => {
  const phone = await openShortcuts({
    overrides: [{ id: DUOLINGO_ID, title: 'Lessons' }],
  });
  await pressControl(/^Lessons/);
  await pressControl(/^Reset/);
  await saveShortcut(phone);
  expect(listOverrides(phone)).toEqual([]);
});

test('the editor pins and hides at once', async () => {
  const phone = await openShortcuts();
  await pressControl(/^Duolingo/);
  await pressControl(/^Pin/, 'switch');
  await pressControl(/^Hide/, 'switch');
  await waitFor(() =>
    expect(readStoredSlice(phone, 'customizations')).toMatchObject({
      pinnedIds: [DUOLINGO_ID],
      hiddenIds: [DUOLINGO_ID],
    }),
  );
});

test('the filter finds hidden shortcuts', async () => {
  await openShortcuts({ hiddenIds: [DUOLINGO_ID] });
  await fillField('Filter shortcuts', 'duolingo');
  await waitFor(() => expect(listRowTitles()).toEqual(['Duolingo']));
});
