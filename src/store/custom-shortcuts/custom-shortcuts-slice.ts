import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import {
  type CustomShortcut,
  customShortcutSchema,
} from '../../model/shortcut';
import { removalUndone, shortcutsRemoved } from '../shortcut-events';

export const customShortcutsSchema = z.object({
  shortcuts: z.array(customShortcutSchema),
});

export const customShortcutsSlice = createSlice({
  name: 'customShortcuts',
  initialState: { shortcuts: [] as CustomShortcut[] },
  reducers: {
    customShortcutSaved(state, { payload }: PayloadAction<CustomShortcut>) {
      const index = state.shortcuts.findIndex(({ id }) => id === payload.id);
      state.shortcuts[index < 0 ? state.shortcuts.length : index] = payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(shortcutsRemoved, (state, { payload }) => {
        const removedIds = new Set(payload);
        if (state.shortcuts.some(({ id }) => removedIds.has(id))) {
          state.shortcuts = state.shortcuts.filter(
            ({ id }) => !removedIds.has(id),
          );
        }
      })
      .addCase(removalUndone, (state, { payload }) => {
        state.shortcuts.push(
          ...payload.customShortcuts.filter(({ id }) => id === payload.id),
        );
      }),
});

export const { customShortcutSaved } = customShortcutsSlice.actions;
