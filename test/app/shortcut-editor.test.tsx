import { act, screen, waitFor } from '@testing-library/react-native';
import { createApp, TASKER_PACKAGE_NAME } from '../fakes';
import {
  launchTopResult,
  listRowTitles,
  openTab,
  pressControl,
  startApp,
  updatePhone,
} from '../support/render-app';
import {
  fillField,
  listStoredShortcuts,
  openNewShortcut,
  openStoredShortcut,
  readStoredSlice,
  saveShortcut,
  WIKI,
} from '../support/shortcut-editor';

const CLOCK = createApp('Clock', 'com.example.clock');
const STOPWATCH = {
  packageName: CLOCK.packageName,
  className: 'com.example.clock.Stopwatch',
  label: 'Stopwatch',
};
const TEXT_SHORTCUT = {
  ...WIKI,
  title: 'Text 5550134',
  target: {
    type: 'intent',
    intent: { action: 'android.intent.action.SENDTO', data: 'smsto:5550134' },
  },
};

test('a link without an app blocks Save until it changes', async () => {
  const phone = await startApp();
  await openNewShortcut('Deep link');
  await fillField('Name', 'Next train');
  await fillField('Link', 'railapp://departures');
  await pressControl('Save');
  await screen.findByText('No app can open this');
  expect(listStoredShortcuts(phone)).toEqual([]);

  await fillField('Link', 'geo:0,0');
  expect(screen.queryByText('No app can open this')).toBeNull();
});

test('Test opens the target without a name, and stores nothing', async () => {
  const phone = await startApp();
  await openNewShortcut();
  await fillField('Web address', 'example.com');
  const { storage } = phone.state;
  await pressControl('Test');
  await waitFor(() =>
    expect(phone.state.launches).toMatchObject([
      { intent: { data: 'https://example.com' } },
    ]),
  );
  expect(phone.state.storage).toEqual(storage);
});

test('an app and its activity give the target, the name and the icon', async () => {
  const phone = await startApp({ apps: [CLOCK], activities: [STOPWATCH] });
  await openNewShortcut('App');
  await pressControl(/Choose an app/);
  await pressControl('Clock');
  await pressControl(/^Stopwatch/);
  await saveShortcut(phone);
  const { packageName, className } = STOPWATCH;
  expect(listStoredShortcuts(phone)).toMatchObject([
    {
      title: 'Stopwatch',
      icon: { type: 'app', packageName },
      target: { type: 'app', packageName, className },
    },
  ]);
});

test('an intent keeps the type of its extra', async () => {
  const phone = await startApp();
  await openNewShortcut('Intent');
  await fillField('Name', 'Count');
  await fillField('Action', 'com.example.COUNT');
  await pressControl('Add an extra');
  await fillField('Key', 'total');
  await pressControl('Int', 'radio');
  await fillField('Value', '42');
  await saveShortcut(phone);
  expect(listStoredShortcuts(phone)[0].target.intent).toEqual({
    action: 'com.example.COUNT',
    extras: [{ key: 'total', type: 'int', value: 42 }],
  });
});

test('the task picker leads from a missing Tasker to its tasks', async () => {
  const phone = await startApp({
    tasks: [{ name: 'Lights off', projectName: null }],
    permissions: { tasker: 'denied' },
    isTaskerAccessOn: false,
  });
  await openNewShortcut('Task');
  await pressControl(/Choose a task/);
  await screen.findByText('Tasker is not installed');
  await updatePhone(phone, {
    apps: [createApp('Tasker', TASKER_PACKAGE_NAME)],
  });
  await act(async () => phone.returnToApp());
  await pressControl('Grant');
  await screen.findByText(/Allow External Access/);
  await updatePhone(phone, { isTaskerAccessOn: true });
  await act(async () => phone.returnToApp());
  await pressControl('Lights off');
  await saveShortcut(phone);
  expect(listStoredShortcuts(phone)[0].target).toEqual({
    type: 'task',
    taskName: 'Lights off',
  });
});

test('a template needs only its one field', async () => {
  const phone = await startApp();
  await openNewShortcut();
  await pressControl('Use a template');
  await pressControl(/^Text a number/);
  await fillField('Phone number', '555 0134');
  await saveShortcut(phone);
  expect(listStoredShortcuts(phone)).toMatchObject([
    { title: 'Text 5550134', target: { intent: { data: 'smsto:5550134' } } },
  ]);
});

test('a template reopens as its one field, and its name follows', async () => {
  const phone = await openStoredShortcut(TEXT_SHORTCUT);
  await fillField('Phone number', '555 0199');
  await saveShortcut(phone);
  expect(listStoredShortcuts(phone)).toMatchObject([
    { title: 'Text 5550199', target: { intent: { data: 'smsto:5550199' } } },
  ]);
});

test('a stored template can show the fields of its intent', async () => {
  await openStoredShortcut(TEXT_SHORTCUT);
  await pressControl('Show all fields');
  expect(screen.getByLabelText('Data')).toHaveDisplayValue('smsto:5550134');
});

test("another app's shortcut is stored with the source widget", async () => {
  const intent = { action: 'com.example.LAP', packageName: CLOCK.packageName };
  const phone = await startApp({
    apps: [CLOCK],
    pickers: [STOPWATCH],
    pickedShortcut: { label: 'L'.repeat(80), intent },
  });
  await openNewShortcut();
  await pressControl('From another app');
  await pressControl(/^Stopwatch/);
  await saveShortcut(phone);
  expect(listStoredShortcuts(phone)).toMatchObject([
    {
      id: expect.stringMatching(/^widget:/),
      source: 'widget',
      title: 'L'.repeat(60),
      target: { intent },
    },
  ]);
});

test("another app's shortcut that places a call is refused", async () => {
  const intent = { action: 'android.intent.action.CALL', data: 'tel:1' };
  await startApp({
    pickers: [STOPWATCH],
    pickedShortcut: { label: 'Call', intent },
  });
  await openNewShortcut();
  await pressControl('From another app');
  await pressControl(/^Stopwatch/);
  expect(await screen.findByText(/cannot open the shortcut/)).toBeOnTheScreen();
});

test('a shared link fills in the editor', async () => {
  await startApp({
    entryRequest: { type: 'share', text: 'Soup: https://example.com/soup' },
  });
  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Soup');
  expect(screen.getByLabelText('Web address')).toHaveDisplayValue(
    'https://example.com/soup',
  );
});

test('an edit keeps the id and the creation time', async () => {
  const phone = await openStoredShortcut();
  await fillField('Name', 'Handbook');
  await fillField('Keywords', 'docs, help');
  await saveShortcut(phone);
  expect(listStoredShortcuts(phone)).toEqual([
    {
      ...WIKI,
      title: 'Handbook',
      keywords: ['docs', 'help'],
      updatedAt: phone.state.now,
    },
  ]);
});

test('an edit counts as later although the clock was set back', async () => {
  const stored = { ...WIKI, updatedAt: Date.UTC(2040, 0) };
  const phone = await openStoredShortcut(stored);
  await saveShortcut(phone);
  expect(listStoredShortcuts(phone)[0].updatedAt).toBeGreaterThan(
    stored.updatedAt,
  );
});

test('a failed write keeps the form, and a retry stores one shortcut', async () => {
  const phone = await startApp();
  await openNewShortcut();
  await fillField('Name', 'Example');
  await fillField('Web address', 'example.com');
  await updatePhone(phone, { storageFailure: 'write' });
  await pressControl('Save');
  await screen.findByText(/^Not saved/);

  await updatePhone(phone, { storageFailure: null });
  await saveShortcut(phone);
  expect(listStoredShortcuts(phone)).toHaveLength(1);
});

test('a write that never ends fails the save and keeps the form', async () => {
  const phone = await startApp();
  await openNewShortcut();
  await fillField('Name', 'Example');
  await fillField('Web address', 'example.com');
  await updatePhone(phone, { storageFailure: 'hang' });
  jest.useFakeTimers();
  try {
    await pressControl('Save');
    await screen.findByText(/^Not saved/);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Example');
  } finally {
    jest.useRealTimers();
  }
});

test('two presses of Save store one shortcut', async () => {
  const phone = await startApp();
  await openNewShortcut();
  await fillField('Name', 'Example');
  await fillField('Web address', 'example.com');
  // Both arrive before the render that disables the button.
  const { onClick } = screen.getByRole('button', { name: 'Save' }).props;
  await act(async () => {
    onClick();
    onClick();
  });
  await screen.findByText('Example saved');
  expect(listStoredShortcuts(phone)).toHaveLength(1);
  expect(screen.getByLabelText('Filter shortcuts')).toBeOnTheScreen();
});

test('an app with two launcher icons keeps the chosen one', async () => {
  const stopwatch = { ...CLOCK, ...STOPWATCH };
  const phone = await startApp({ apps: [CLOCK, stopwatch] });
  await openNewShortcut('App');
  await pressControl(/Choose an app/);
  await pressControl('Stopwatch');
  expect(
    screen.getByRole('button', { name: /^App.*Stopwatch/ }),
  ).toBeOnTheScreen();

  await saveShortcut(phone);
  expect(listStoredShortcuts(phone)[0].target.className).toBe(
    STOPWATCH.className,
  );
});

test('a new shortcut shows in a list that was filtered', async () => {
  const phone = await startApp();
  await openTab('Shortcuts');
  await fillField('Filter shortcuts', 'bluetooth');
  await openNewShortcut();
  await fillField('Name', 'Example');
  await fillField('Web address', 'example.com');
  await saveShortcut(phone);
  expect(listRowTitles()[0]).toBe('Example');
});

test('Undo brings a deleted shortcut back with its pin and ranking', async () => {
  const phone = await startApp({}, { customShortcuts: { shortcuts: [WIKI] } });
  await launchTopResult(phone, 'team wiki');
  await openTab('Shortcuts');
  await pressControl(/^Team wiki/);
  await pressControl(/^Pin/, 'switch');
  await fillField('Name', 'Unsaved');
  const readSlices = () =>
    ['customShortcuts', 'customizations', 'usage'].map(name =>
      readStoredSlice(phone, name),
    );
  const expectedSlices = readSlices();
  await pressControl('Delete shortcut');
  await waitFor(() => expect(listStoredShortcuts(phone)).toEqual([]));

  await pressControl('Undo');
  await waitFor(() => expect(readSlices()).toEqual(expectedSlices));
});
