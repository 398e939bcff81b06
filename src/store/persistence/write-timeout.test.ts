import { createFakePhone } from '../../../test/fakes';
import { createCustomShortcut } from '../../../test/support/custom-shortcuts';
import { saveCustomShortcut } from '../custom-shortcuts/save-shortcut';
import { loadRuntime } from '../runtime';
import { pinChanged } from '../search/customizations-slice';
import { WRITE_TIMEOUT_MS } from './slice-storage';

const DRAFT = createCustomShortcut('Team wiki');
const LONG_DURATION_MS = 60_000;

afterEach(() => jest.useRealTimers());

async function startWithFakeTimers() {
  const phone = createFakePhone();
  const { store, environment } = await loadRuntime(phone.services);
  await environment.saveState();
  jest.useFakeTimers();
  return { phone, store, storage: phone.services.storage };
}

/** Saves a shortcut whose write does not settle until `finishWrite`. */
async function timeOutSave() {
  const { phone, store, storage } = await startWithFakeTimers();
  const { setItems } = storage;
  let finishWrite;
  jest.spyOn(storage, 'setItems').mockImplementationOnce(
    rows =>
      new Promise(resolve => {
        finishWrite = () => resolve(setItems(rows));
      }),
  );

  async function saveShortcut() {
    let isSaved;
    void store.dispatch(saveCustomShortcut(DRAFT, undefined)).then(result => {
      isSaved = result;
    });
    await jest.advanceTimersByTimeAsync(LONG_DURATION_MS);
    return isSaved;
  }

  const isSaved = await saveShortcut();
  return {
    isSaved,
    saveShortcut,
    finishWrite() {
      finishWrite();
      return jest.advanceTimersByTimeAsync(0);
    },
    listIds: () =>
      store.getState().customShortcuts.shortcuts.map(({ id }) => id),
    listStoredIds: () =>
      JSON.parse(
        phone.state.storage['persist:customShortcuts'],
      ).state.shortcuts.map(({ id }) => id),
  };
}

test('a save fails when its write does not settle', async () => {
  expect((await timeOutSave()).isSaved).toBe(false);
});

test('a retry after a timeout stores one shortcut', async () => {
  const { saveShortcut, listStoredIds } = await timeOutSave();
  expect(await saveShortcut()).toBe(true);
  expect(listStoredIds()).toHaveLength(1);
});

test('a late write does not store a save that was reported as failed', async () => {
  const { finishWrite, listStoredIds } = await timeOutSave();
  await finishWrite();
  expect(listStoredIds()).toEqual([]);
});

test('a late write does not replace a later one', async () => {
  const { saveShortcut, finishWrite, listIds, listStoredIds } =
    await timeOutSave();
  expect(await saveShortcut()).toBe(true);
  await finishWrite();
  expect(listStoredIds()).toEqual(listIds());
});

test('a write that never settles is reported as a write failure', async () => {
  const phone = createFakePhone({ storageFailure: 'hang' });
  const { store, environment } = await loadRuntime(phone.services);
  jest.useFakeTimers();
  void environment.saveState();
  await jest.advanceTimersByTimeAsync(LONG_DURATION_MS);
  expect(store.getState().storageStatus.hasWriteFailure).toBe(true);
});

/** Pins two items on a phone whose every write ends just after the timeout. */
async function pinWithSlowStorage() {
  const { store, storage } = await startWithFakeTimers();
  const { setItems } = storage;
  const writeSpy = jest
    .spyOn(storage, 'setItems')
    .mockImplementation(async rows => {
      await new Promise(resolve =>
        setTimeout(resolve, WRITE_TIMEOUT_MS + 1000),
      );
      await setItems(rows);
    });
  for (const id of ['app:first', 'app:second']) {
    store.dispatch(pinChanged({ id, isPinned: true }));
    await jest.advanceTimersByTimeAsync(1000);
  }
  await jest.advanceTimersByTimeAsync(LONG_DURATION_MS);
  return { store, writeSpy };
}

test('late writes stop once the state is stored', async () => {
  const { writeSpy } = await pinWithSlowStorage();
  writeSpy.mockClear();
  await jest.advanceTimersByTimeAsync(LONG_DURATION_MS);
  expect(writeSpy).not.toHaveBeenCalled();
});

test('a late write of the current state ends the write failure', async () => {
  const { store } = await pinWithSlowStorage();
  expect(store.getState().storageStatus.hasWriteFailure).toBe(false);
});
