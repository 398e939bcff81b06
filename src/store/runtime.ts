import { configureStore, type Store } from '@reduxjs/toolkit';
import { KEY_PREFIX, type Persistor, persistStore } from 'redux-persist';
import { SearchIndex } from '../search';
import type { Services } from '../services';
import { saveUncaughtErrors } from './crash/watch-crashes';
import { slicesReplaced } from './persistence/persist-slice';
import { SliceStorage, WRITE_TIMEOUT_MS } from './persistence/slice-storage';
import {
  damagedRowsFound,
  readFinished,
  writeFinished,
} from './persistence/storage-slices';
import { resolveWithTimeout } from './resolve-with-timeout';
import { createRootReducer, PERSISTED_SLICE_NAMES } from './root-reducer';
import type { AppDispatch, Environment, RootState } from './types';

export interface Runtime {
  store: Store<RootState> & { dispatch: AppDispatch };
  environment: Environment;
}

/**
 * Saves after each action that changes a persisted slice. redux-persist's own
 * schedule uses timers, which Android stops while Keyhop is in the background.
 */
function saveOnChange({ store, environment }: Runtime): void {
  let savedState = store.getState();
  store.subscribe(() => {
    const state = store.getState();
    if (PERSISTED_SLICE_NAMES.some(name => state[name] !== savedState[name])) {
      savedState = state;
      void environment.saveState();
    }
  });
}

async function createRuntime(services: Services): Promise<Runtime> {
  saveUncaughtErrors(services.crashLog);
  const sliceStorage = new SliceStorage(services.storage, commitState);

  async function commitState(): Promise<boolean> {
    // With this engine a flush stages each change at once and writes nothing.
    void persistor.flush();
    const isSaved = await sliceStorage.commit().then(
      () => true,
      () => false,
    );
    store.dispatch(writeFinished({ isSaved }));
    return isSaved && !sliceStorage.hasReadFailure;
  }

  async function saveState(): Promise<boolean> {
    // A commit can wait behind several writes that each time out.
    return (await resolveWithTimeout(commitState(), WRITE_TIMEOUT_MS)) ?? false;
  }

  function reportReads(): void {
    const hasFailure = sliceStorage.hasReadFailure;
    // The copies are written in the transaction that replaces the damaged rows,
    // so they wait while their own slice may be unread.
    const damagedRows = hasFailure ? [] : sliceStorage.takeDamagedRows();
    if (damagedRows.length > 0) {
      store.dispatch(damagedRowsFound(damagedRows));
    }
    store.dispatch(readFinished({ hasFailure }));
  }

  async function retryReads(): Promise<void> {
    await sliceStorage.retryReads((key, state) =>
      store.dispatch(slicesReplaced({ [key.slice(KEY_PREFIX.length)]: state })),
    );
    reportReads();
  }

  const environment: Environment = {
    services,
    searchIndex: new SearchIndex(),
    saveState,
    retryReads,
  };
  const store = configureStore({
    reducer: createRootReducer(sliceStorage),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: environment },
        // Both checks walk the whole state, up to 50,000 files, on each action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  const persistor = await new Promise<Persistor>(resolve => {
    const loadingPersistor = persistStore(store, null, () =>
      resolve(loadingPersistor),
    );
  });

  const runtime = { store, environment };
  saveOnChange(runtime);
  reportReads();
  return runtime;
}

const runtimes = new WeakMap<Services, Promise<Runtime>>();

/**
 * Resolves once stored state is loaded. There is one runtime for each
 * `services`, which outlives the activity and is shared with the headless task.
 */
export function loadRuntime(services: Services): Promise<Runtime> {
  const runtime = runtimes.get(services) ?? createRuntime(services);
  runtimes.set(services, runtime);
  return runtime;
}
