import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { EMPTY_USAGE, type UsageTable } from '../../model/usage';
import {
  mapUsageIds,
  recordLaunch,
  removeUsage,
  restoreUsage,
} from '../../search';
import {
  removalUndone,
  shortcutIdsChanged,
  shortcutsRemoved,
} from '../shortcut-events';

/** The usage functions copy what they change, so drafts would only slow them down. */
function unwrapDraft(draft: UsageTable): UsageTable {
  return original(draft) ?? draft;
}

export const usageSlice = createSlice({
  name: 'usage',
  initialState: EMPTY_USAGE,
  reducers: {
    launchRecorded: (
      state,
      { payload }: PayloadAction<{ id: string; query: string; now: number }>,
    ) =>
      recordLaunch(unwrapDraft(state), payload.id, payload.query, payload.now),
    usageRestored: (
      state,
      { payload }: PayloadAction<{ id: string; usage: UsageTable }>,
    ) => restoreUsage(unwrapDraft(state), payload.usage, payload.id),
    usageReset: (state, { payload: id }: PayloadAction<string>) =>
      removeUsage(unwrapDraft(state), [id]),
    usageCleared: () => EMPTY_USAGE,
  },
  extraReducers: builder =>
    builder
      .addCase(shortcutsRemoved, (state, { payload: ids }) =>
        removeUsage(unwrapDraft(state), ids),
      )
      .addCase(shortcutIdsChanged, (state, { payload: newIds }) =>
        mapUsageIds(unwrapDraft(state), id => newIds.get(id) ?? id),
      )
      .addCase(removalUndone, (state, { payload }) =>
        restoreUsage(unwrapDraft(state), payload.usage, payload.id),
      ),
});

export const { launchRecorded, usageRestored, usageReset, usageCleared } =
  usageSlice.actions;
