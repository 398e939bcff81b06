import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Customizations, ShortcutOverride } from '../../model/shortcut';
import { removeDuplicates } from '../../sources/collections';
import {
  removalUndone,
  shortcutIdsChanged,
  shortcutsRemoved,
} from '../shortcut-events';

const initialState: Customizations = {
  pinnedIds: [],
  hiddenIds: [],
  overrides: [],
};

function setMembership(ids: string[], id: string, isMember: boolean): string[] {
  const otherIds = ids.filter(otherId => otherId !== id);
  return isMember ? [...otherIds, id] : otherIds;
}

export const customizationsSlice = createSlice({
  name: 'customizations',
  initialState,
  reducers: {
    pinChanged(
      state,
      { payload }: PayloadAction<{ id: string; isPinned: boolean }>,
    ) {
      state.pinnedIds = setMembership(
        state.pinnedIds,
        payload.id,
        payload.isPinned,
      );
    },
    /** `payload` orders the pins on show; pins of absent shortcuts follow them. */
    pinsReordered(state, { payload }: PayloadAction<string[]>) {
      state.pinnedIds = [...new Set([...payload, ...state.pinnedIds])];
    },
    visibilityChanged(
      state,
      { payload }: PayloadAction<{ id: string; isHidden: boolean }>,
    ) {
      state.hiddenIds = setMembership(
        state.hiddenIds,
        payload.id,
        payload.isHidden,
      );
    },
    /** An override with no field besides `id` resets the shortcut. */
    overrideSaved(state, { payload }: PayloadAction<ShortcutOverride>) {
      state.overrides = state.overrides.filter(({ id }) => id !== payload.id);
      if (payload.title ?? payload.keywords ?? payload.icon) {
        state.overrides.push(payload);
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(shortcutsRemoved, (state, { payload }) => {
        const removedIds = new Set(payload);
        const isKept = (id: string): boolean => !removedIds.has(id);
        state.pinnedIds = state.pinnedIds.filter(isKept);
        state.hiddenIds = state.hiddenIds.filter(isKept);
        state.overrides = state.overrides.filter(({ id }) => isKept(id));
      })
      .addCase(shortcutIdsChanged, (state, { payload: newIds }) => {
        const mapId = (id: string): string => newIds.get(id) ?? id;
        state.pinnedIds = [...new Set(state.pinnedIds.map(mapId))];
        state.hiddenIds = [...new Set(state.hiddenIds.map(mapId))];
        state.overrides = removeDuplicates(
          state.overrides.map(entry => ({ ...entry, id: mapId(entry.id) })),
          ({ id }) => id,
        );
      })
      .addCase(removalUndone, (state, { payload: { id, customizations } }) => {
        const pinIndex = customizations.pinnedIds.indexOf(id);
        if (pinIndex >= 0) {
          state.pinnedIds.splice(pinIndex, 0, id);
        }
        if (customizations.hiddenIds.includes(id)) {
          state.hiddenIds.push(id);
        }
        state.overrides.push(
          ...customizations.overrides.filter(override => override.id === id),
        );
      }),
});

export const { pinChanged, pinsReordered, visibilityChanged, overrideSaved } =
  customizationsSlice.actions;
