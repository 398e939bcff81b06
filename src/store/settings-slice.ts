import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { KEY_PREFIX } from 'redux-persist';
import { DEFAULT_SETTINGS, type Settings } from '../model/settings';
import type { SourceId } from '../model/source';
import { damagedRowsFound } from './persistence/storage-slices';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged(state, { payload }: PayloadAction<Partial<Settings>>) {
      Object.assign(state, payload);
    },
    sourceSwitched(
      state,
      { payload }: PayloadAction<{ source: SourceId; isOn: boolean }>,
    ) {
      const others = state.disabledSources.filter(id => id !== payload.source);
      state.disabledSources = payload.isOn
        ? others
        : [...others, payload.source];
    },
  },
  extraReducers: builder =>
    builder.addCase(damagedRowsFound, (state, { payload: rows }) => {
      // The damaged settings may have held an opt-out.
      if (rows.some(({ key }) => key === `${KEY_PREFIX}settings`)) {
        state.crashReports = false;
      }
    }),
});

export const { settingsChanged, sourceSwitched } = settingsSlice.actions;
