import { createBackupDocument } from '../../../test/support/backup';
import { startBackupRuntime } from '../../../test/support/backup-runtime';
import { createCustomShortcut } from '../../../test/support/custom-shortcuts';
import { MAX_BACKUP_BYTES } from '../../backup/format';
import { DEFAULT_SETTINGS } from '../../model/settings';
import { SOURCE_IDS } from '../../model/source';
import { selectUserData } from './user-data';

/** Restores the version 1 file over `slices`, and returns the resulting state. */
async function restoreOver(slices, editBackup = undefined) {
  const { store, restoreDocument } = await startBackupRuntime({}, slices);
  expect(await restoreDocument(createBackupDocument(editBackup))).toBe(
    'restored',
  );
  return store.getState();
}

function listTitles(state) {
  return state.customShortcuts.shortcuts.map(({ title }) => title);
}

test('shortcuts, pins and names made since the backup stay', async () => {
  const state = await restoreOver(
    {
      customShortcuts: { shortcuts: [createCustomShortcut('Newer')] },
      customizations: {
        pinnedIds: ['custom:Newer'],
        hiddenIds: ['setting:wifi'],
        overrides: [{ id: 'setting:sound', title: 'Volume' }],
      },
    },
    backup => {
      backup.overrides = [
        { id: 'setting:sound', title: 'Noise', keywords: ['ring'] },
      ];
    },
  );
  expect(listTitles(state).slice(0, 2)).toEqual(['Newer', 'Team wiki']);
  expect(state.customizations).toMatchObject({
    pinnedIds: expect.arrayContaining(['custom:Newer', 'custom:wiki']),
    hiddenIds: ['setting:wifi', 'setting:nfc'],
    overrides: [{ id: 'setting:sound', title: 'Volume', keywords: ['ring'] }],
  });
});

test('an item pinned since the backup is not hidden by it', async () => {
  const { customizations } = await restoreOver({
    customizations: {
      pinnedIds: ['setting:nfc'],
      hiddenIds: [],
      overrides: [],
    },
  });
  expect(customizations.hiddenIds).toEqual([]);
});

test('an empty list of added items connects no provider', async () => {
  const { integrations } = await restoreOver({}, backup => {
    backup.imports[0].items = [];
  });
  expect(integrations.connections).toEqual({});
});

test.each([
  [1799999999999, 'Edited here'],
  [1, 'Team wiki'],
])(
  'a shortcut last edited here at %d ends as %p',
  async (updatedAt, expected) => {
    const shortcuts = [
      createCustomShortcut('wiki', { title: 'Edited here', updatedAt }),
    ];
    const state = await restoreOver({ customShortcuts: { shortcuts } });
    expect(listTitles(state)[0]).toBe(expected);
  },
);

test.each([
  { isOnHere: false, isOnInFile: true, expected: false },
  { isOnHere: true, isOnInFile: false, expected: false },
  { isOnHere: true, isOnInFile: true, expected: true },
])(
  'suggestions and crash reports: $isOnHere here and $isOnInFile in the file give $expected',
  async ({ isOnHere, isOnInFile, expected }) => {
    const createFlags = isOn => ({ suggestionsOn: isOn, crashReports: isOn });
    const { settings } = await restoreOver(
      { settings: { ...DEFAULT_SETTINGS, ...createFlags(isOnHere) } },
      backup => Object.assign(backup.settings, createFlags(isOnInFile)),
    );
    expect(settings).toMatchObject(createFlags(expected));
  },
);

test('a new phone still asks about suggestions that the old one had on', async () => {
  expect((await restoreOver({})).settings.suggestionsAsked).toBe(false);
});

test('the source order ends with each source exactly once', async () => {
  const { settings } = await restoreOver({}, backup => {
    backup.settings.sourceOrder = ['file', 'file'];
  });
  expect(settings.sourceOrder).toEqual([
    'file',
    ...SOURCE_IDS.filter(id => id !== 'file'),
  ]);
});

test('a restore keeps the connection and the synced items of an account', async () => {
  const connections = { reddit: { status: 'reauth', tokenRef: 'alias' } };
  const synced = { reddit: [{ id: 'forum:a', kind: 'forum', title: 'r/a' }] };
  const state = await restoreOver({
    integrations: { connections },
    integrationItems: { synced, added: {} },
  });
  expect(state.integrations.connections).toEqual(connections);
  expect(state.integrationItems.synced).toEqual(synced);
});

test('a file over the size limit is refused', async () => {
  const { restoreDocument } = await startBackupRuntime();
  const text = ' '.repeat(MAX_BACKUP_BYTES + 1);
  expect(await restoreDocument({ name: 'large.json', text })).toEqual({
    cause: 'too_large',
  });
});

test('a restore is one write, and is there after a restart', async () => {
  const { phone, store, restoreDocument } = await startBackupRuntime();
  const setItems = jest.spyOn(phone.services.storage, 'setItems');
  await restoreDocument(createBackupDocument());
  const restarted = await startBackupRuntime(phone.state);
  expect(setItems).toHaveBeenCalledTimes(1);
  expect(selectUserData(restarted.store.getState())).toEqual(
    selectUserData(store.getState()),
  );
});

test('a failed write puts the previous data back', async () => {
  const { phone, store, restoreDocument } = await startBackupRuntime();
  const dataBefore = selectUserData(store.getState());
  phone.update({ storageFailure: 'write' });
  expect(await restoreDocument(createBackupDocument())).toBe('storage_failed');
  expect(selectUserData(store.getState())).toEqual(dataBefore);
});

test('a kill during the write leaves the previous data', async () => {
  const { phone, store, restoreDocument } = await startBackupRuntime(
    {},
    { customShortcuts: { shortcuts: [createCustomShortcut('Mine')] } },
  );
  const dataBefore = selectUserData(store.getState());
  const setItems = jest.spyOn(phone.services.storage, 'setItems');
  phone.update({ storageFailure: 'hang' });
  // A real write timeout would outlive the test.
  jest.useFakeTimers();
  void restoreDocument(createBackupDocument());
  await jest.advanceTimersByTimeAsync(0);
  jest.useRealTimers();
  expect(setItems).toHaveBeenCalled();

  const restarted = await startBackupRuntime({
    ...phone.state,
    storageFailure: null,
  });
  expect(selectUserData(restarted.store.getState())).toEqual(dataBefore);
});

test('nothing is restored while saved data is unread', async () => {
  const { restoreDocument } = await startBackupRuntime({
    storageFailure: 'read',
  });
  expect(await restoreDocument(createBackupDocument())).toBe('storage_unread');
});
