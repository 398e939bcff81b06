import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_SETTINGS, type Settings } from '../model/settings';
import type { SourceId } from '../model/source';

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
});

export const { settingsChanged, sourceSwitched } = settingsSlice.actions;
