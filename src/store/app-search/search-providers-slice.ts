import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  type CustomProvider,
  DEFAULT_PROVIDER_PREFERENCES,
  type ProviderOverride,
  providerPreferencesSchema,
} from '../../model/search-provider';

export const searchProvidersSchema = providerPreferencesSchema;

/** Merges `entry` into the element with its id, or else appends it. */
function upsertById<Entry extends { id: string }>(
  entries: Entry[],
  entry: Entry,
): void {
  const existingEntry = entries.find(({ id }) => id === entry.id);
  if (existingEntry) {
    Object.assign(existingEntry, entry);
  } else {
    entries.push(entry);
  }
}

export const searchProvidersSlice = createSlice({
  name: 'searchProviders',
  initialState: DEFAULT_PROVIDER_PREFERENCES,
  reducers: {
    providerChanged(state, { payload }: PayloadAction<ProviderOverride>) {
      upsertById(state.overrides, payload);
    },
    /** `payload` orders the providers on show; the others follow them. */
    providersReordered(state, { payload }: PayloadAction<string[]>) {
      state.orderedIds = [...new Set([...payload, ...state.orderedIds])];
    },
    defaultProviderChanged(state, { payload: id }: PayloadAction<string>) {
      state.defaultProviderId = id;
    },
    customProviderSaved(state, { payload }: PayloadAction<CustomProvider>) {
      upsertById(state.customProviders, payload);
    },
    customProviderRemoved(state, { payload }: PayloadAction<string>) {
      const isKept = ({ id }: { id: string }): boolean => id !== payload;
      state.customProviders = state.customProviders.filter(isKept);
      state.overrides = state.overrides.filter(isKept);
      state.orderedIds = state.orderedIds.filter(id => id !== payload);
      if (state.defaultProviderId === payload) {
        state.defaultProviderId = null;
      }
    },
  },
});

export const {
  providerChanged,
  providersReordered,
  defaultProviderChanged,
  customProviderSaved,
  customProviderRemoved,
} = searchProvidersSlice.actions;
