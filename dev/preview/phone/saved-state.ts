import type { FakePhoneChanges } from '../../../test/fakes';

const DATABASE_NAME = 'keyhop-preview';
const STORE_NAME = 'phone';

export type SavedState = FakePhoneChanges & { clockOffsetMs?: number };

export interface SavedStateStore {
  load(): Promise<SavedState>;
  /** Resolves once `changes` and every earlier save are on disk. */
  save(changes: SavedState): Promise<void>;
  clear(): Promise<void>;
}

function waitForRequest<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

/** Uses IndexedDB, because synced items can exceed localStorage's 5 MB. */
export async function openSavedState(): Promise<SavedStateStore> {
  const request = indexedDB.open(DATABASE_NAME);
  request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME);
  const database = await waitForRequest(request);

  function runTransaction(
    write: (store: IDBObjectStore) => void,
  ): Promise<void> {
    const transaction = database.transaction(STORE_NAME, 'readwrite');
    write(transaction.objectStore(STORE_NAME));
    transaction.commit();
    return new Promise((resolve, reject) => {
      transaction.oncomplete = () => resolve();
      transaction.onabort = () => reject(transaction.error);
    });
  }

  return {
    async load() {
      const store = database.transaction(STORE_NAME).objectStore(STORE_NAME);
      return Object.fromEntries(await waitForRequest(store.getAll()));
    },
    save: changes =>
      runTransaction(store =>
        Object.entries(changes).forEach(entry => store.put(entry, entry[0])),
      ),
    clear: () => runTransaction(store => store.clear()),
  };
}
