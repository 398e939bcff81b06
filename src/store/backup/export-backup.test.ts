import { createContactRows } from '../../../test/fakes';
import { startBackupRuntime } from '../../../test/support/backup-runtime';
import { createCustomShortcut } from '../../../test/support/custom-shortcuts';
import { createLicense } from '../../../test/support/license';
import { createRecentSearch } from '../../app-search/recent-searches';
import { MAX_BACKUP_BYTES } from '../../backup/format';
import { pinChanged } from '../search/customizations-slice';
import { launchRecorded } from '../search/usage-slice';
import { exportBackup } from './export-backup';

test('the file holds no token, synced item, licence or beta flag', async () => {
  const { exportDocument } = await startBackupRuntime(
    {
      secrets: { 'secret-alias': 'secret-token' },
      deviceInfo: { isBeta: true },
    },
    {
      license: createLicense(3, { purchaseToken: 'secret-purchase' }),
      integrations: {
        connections: {
          spotify: { status: 'connected', tokenRef: 'secret-alias' },
        },
      },
      integrationItems: {
        synced: {
          spotify: [{ id: 'a', kind: 'album', title: 'secret-album' }],
        },
        added: {},
      },
    },
  );
  const { text } = await exportDocument();
  expect(text).not.toMatch(/secret|token|beta|activeDays|_persist/i);
});

test('an unpinned recent search leaves no trace in the file', async () => {
  const searches = ['lofi', 'symptoms'].map(query =>
    createRecentSearch('youtube', query, 1),
  );
  const { store, exportDocument } = await startBackupRuntime(
    {},
    { recentSearches: { searches } },
  );
  store.dispatch(pinChanged({ id: searches[0].id, isPinned: true }));
  store.dispatch(launchRecorded({ id: searches[1].id, query: 's', now: 2 }));
  const { text } = await exportDocument();
  expect(JSON.parse(text).recentSearches).toEqual([searches[0]]);
  expect(text).not.toContain('symptoms');
});

test('the file describes only the contacts that it refers to, without full numbers', async () => {
  const { store, exportDocument } = await startBackupRuntime({
    contactRows: [
      ...createContactRows({
        id: 1,
        name: 'Bella',
        phones: ['+1 415 555 0134'],
      }),
      ...createContactRows({ id: 2, name: 'Sam' }),
    ],
  });
  store.dispatch(pinChanged({ id: 'contact:lookup-1', isPinned: true }));
  expect(JSON.parse((await exportDocument()).text).identities).toEqual([
    {
      type: 'contact',
      id: 'contact:lookup-1',
      isUnique: true,
      name: 'Bella',
      addresses: ['5550134'],
    },
  ]);
});

test.each([
  [{ saveOutcome: 'cancelled' }, 'cancelled'],
  [{ saveOutcome: 'failed' }, 'write_failed'],
  [{ storageFailure: 'read' }, 'storage_unread'],
])(
  'with %j the outcome is %s and no backup is recorded',
  async (phoneState, expected) => {
    const { store } = await startBackupRuntime(phoneState);
    expect(await store.dispatch(exportBackup())).toBe(expected);
    expect(store.getState().backupHistory.lastExportAt).toBeNull();
  },
);

test('a backup that is too large to restore is not saved', async () => {
  const keywords = ['x'.repeat(MAX_BACKUP_BYTES)];
  const { store } = await startBackupRuntime(
    {},
    {
      customShortcuts: { shortcuts: [createCustomShortcut('a', { keywords })] },
    },
  );
  expect(await store.dispatch(exportBackup())).toBe('too_large');
});
