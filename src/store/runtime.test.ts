import { createFakePhone } from '../../test/fakes';
import { DEFAULT_SETTINGS } from '../model/settings';
import { DEFAULT_THEME } from '../model/theme';
import { themeChanged } from './appearance/appearance-slices';
import { slicesReplaced } from './persistence/persist-slice';
import { loadRuntime } from './runtime';
import { settingsChanged } from './settings-slice';

async function startRuntime(phoneState = {}) {
  const phone = createFakePhone(phoneState);
  const { store, environment } = await loadRuntime(phone.services);
  return { phone, store, saveState: environment.saveState };
}

test('a change is there after a restart', async () => {
  const { phone, store, saveState } = await startRuntime();
  store.dispatch(themeChanged({ radius: 4 }));
  await saveState();
  const restarted = await startRuntime(phone.state);
  expect(restarted.store.getState().theme.radius).toBe(4);
});

test('the slices that one action changes are written in one transaction', async () => {
  const { phone, store, saveState } = await startRuntime();
  await saveState();
  const setItems = jest.spyOn(phone.services.storage, 'setItems');
  store.dispatch(
    slicesReplaced({
      theme: { ...DEFAULT_THEME, radius: 4 },
      settings: { ...DEFAULT_SETTINGS, typosOn: false },
    }),
  );
  await saveState();
  expect(setItems.mock.calls.map(([rows]) => Object.keys(rows).sort())).toEqual(
    [['persist:settings', 'persist:theme']],
  );
});

test('saving keeps the identity of each slice', async () => {
  const { store, saveState } = await startRuntime();
  const stateBefore = store.getState();
  await saveState();
  expect(store.getState()).toBe(stateBefore);
});

test('a start does not rewrite unchanged slices', async () => {
  const firstRun = await startRuntime();
  await firstRun.saveState();
  const { phone, saveState } = await startRuntime(firstRun.phone.state);
  const setItems = jest.spyOn(phone.services.storage, 'setItems');
  await saveState();
  expect(setItems).not.toHaveBeenCalled();
});

test.each([
  ['broken JSON', '{"version":1,"sta'],
  [
    'a value out of range',
    JSON.stringify({ version: 1, state: { ...DEFAULT_THEME, radius: 99 } }),
  ],
  ['a newer version', JSON.stringify({ version: 2, state: DEFAULT_THEME })],
])('a row with %s is kept as a copy, once', async (_name, text) => {
  const firstRun = await startRuntime({ storage: { 'persist:theme': text } });
  await firstRun.saveState();
  const { store } = await startRuntime(firstRun.phone.state);
  expect(store.getState().theme).toMatchObject(DEFAULT_THEME);
  expect(store.getState().damagedData.rows).toEqual([
    { key: 'persist:theme', text },
  ]);
});

test('rows that could not be read are never overwritten', async () => {
  const storage = { 'persist:theme': 'stored theme' };
  const { phone, store, saveState } = await startRuntime({
    storage,
    storageFailure: 'read',
  });
  phone.update({ storageFailure: null });
  store.dispatch(themeChanged({ radius: 4 }));
  expect(await saveState()).toBe(false);
  expect(phone.state.storage).toEqual(storage);
});

test('a change that failed to save is written with the next one', async () => {
  const { phone, store, saveState } = await startRuntime({
    storageFailure: 'write',
  });
  store.dispatch(themeChanged({ radius: 4 }));
  expect(await saveState()).toBe(false);

  phone.update({ storageFailure: null });
  store.dispatch(settingsChanged({ typosOn: false }));
  await saveState();
  const restarted = await startRuntime(phone.state);
  expect(restarted.store.getState().theme.radius).toBe(4);
});

test('a damaged row is not replaced while its copy cannot be stored', async () => {
  const { phone, saveState } = await startRuntime({
    storage: { 'persist:theme': 'damaged theme' },
    unreadableKeys: ['persist:damagedData'],
  });
  await saveState();
  expect(phone.state.storage['persist:theme']).toBe('damaged theme');
});

test('damaged settings do not undo an opt-out of crash reports', async () => {
  const { store } = await startRuntime({
    storage: { 'persist:settings': 'damaged settings' },
  });
  expect(store.getState().settings.crashReports).toBe(false);
});

test('a slice with a missing middle row is damaged, not shortened', async () => {
  const { store } = await startRuntime({
    storage: {
      'persist:customizations': '#3#{"version":1,"state":{"pinnedIds":["a",',
      'persist:customizations#2': '"c"],"hiddenIds":[],"overrides":[]}}',
    },
  });
  expect(store.getState().damagedData.rows).toMatchObject([
    { key: 'persist:customizations' },
  ]);
});
