import { createAction, type Reducer } from '@reduxjs/toolkit';
import {
  FLUSH,
  KEY_PREFIX,
  type PersistedState,
  persistReducer,
  type Storage,
} from 'redux-persist';
import type * as z from 'zod';
import { type SliceStorage, STORAGE_VERSION } from './slice-storage';

/** Replaces whole persisted slices, by name, in one step and so in one write. */
export const slicesReplaced = createAction<Record<string, object>>(
  'persistence/slicesReplaced',
);

/** Stores a slice under `persist:<name>`, and loads it if it fits `schema`. */
export function persistSlice(
  sliceStorage: SliceStorage,
  name: string,
  reducer: Reducer<object>,
  schema: z.ZodType<object>,
): Reducer<object> {
  const replaceableReducer: Reducer<object> = (state, action) =>
    slicesReplaced.match(action) && name in action.payload
      ? action.payload[name]
      : reducer(state, action);

  const persistedReducer = persistReducer(
    {
      key: name,
      version: STORAGE_VERSION,
      // After its default timeout, redux-persist would overwrite a slow read.
      timeout: 0,
      serialize: false,
      getStoredState: () =>
        sliceStorage.readState(
          KEY_PREFIX + name,
          schema,
        ) as Promise<PersistedState>,
      storage: {
        async setItem(key, { _persist, ...state }) {
          sliceStorage.stageState(key, state);
        },
      } as Storage,
    },
    replaceableReducer,
  ) as Reducer;

  return (state, action) => {
    const nextState = persistedReducer(state, action);
    // A flush copies the state, which would invalidate every selector.
    return action.type === FLUSH && state ? state : nextState;
  };
}
