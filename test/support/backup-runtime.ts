import { appSource } from '../../src/sources/app-source';
import { contactSource } from '../../src/sources/contact-source';
import { exportBackup } from '../../src/store/backup/export-backup';
import {
  pickBackup,
  restoreBackup,
} from '../../src/store/backup/restore-backup';
import { watchUnmatchedItems } from '../../src/store/backup/watch-unmatched-items';
import { loadSource } from '../../src/store/catalog/load-source';
import { slicesReplaced } from '../../src/store/persistence/persist-slice';
import { loadRuntime } from '../../src/store/runtime';
import { createFakePhone } from '../fakes';

/** A store without screens on a new fake phone, with its contacts and apps read. */
export async function startBackupRuntime(phoneState = {}, slices = {}) {
  const phone = createFakePhone(phoneState);
  const { store, environment } = await loadRuntime(phone.services);

  async function loadDevice(changes = {}) {
    phone.update(changes);
    await Promise.all(
      [appSource, contactSource].map(source =>
        store.dispatch(loadSource(source)),
      ),
    );
  }

  async function exportDocument() {
    await store.dispatch(exportBackup());
    return phone.state.savedDocuments.at(-1);
  }

  /** Resolves to the outcome of the restore, or to the reason for refusing the file. */
  async function restoreDocument(pickedDocument) {
    phone.update({ pickedDocument });
    const result = await store.dispatch(pickBackup());
    return result.failure ?? store.dispatch(restoreBackup(result.backup));
  }

  watchUnmatchedItems(store);
  store.dispatch(slicesReplaced(slices));
  await loadDevice();
  await environment.saveState();
  return { phone, store, loadDevice, exportDocument, restoreDocument };
}
