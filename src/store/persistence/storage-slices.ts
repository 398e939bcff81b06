import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';

const damagedRowSchema = z.object({ key: z.string(), text: z.string() });
export type DamagedRow = z.infer<typeof damagedRowSchema>;

export const damagedDataSchema = z.object({ rows: z.array(damagedRowSchema) });

/** Copies of stored rows that could not be loaded, kept until the user deletes them. */
export const damagedDataSlice = createSlice({
  name: 'damagedData',
  initialState: { rows: [] as DamagedRow[] },
  reducers: {
    damagedRowsFound(state, { payload }: PayloadAction<DamagedRow[]>) {
      state.rows.push(...payload);
    },
    damagedRowsDeleted(state) {
      state.rows = [];
    },
  },
});

export const storageStatusSlice = createSlice({
  name: 'storageStatus',
  initialState: { hasReadFailure: false, hasWriteFailure: false },
  reducers: {
    readFinished(state, { payload }: PayloadAction<{ hasFailure: boolean }>) {
      state.hasReadFailure = payload.hasFailure;
    },
    writeFinished(state, { payload }: PayloadAction<{ isSaved: boolean }>) {
      state.hasWriteFailure = !payload.isSaved;
    },
  },
});

export const { damagedRowsFound, damagedRowsDeleted } =
  damagedDataSlice.actions;
export const { readFinished, writeFinished } = storageStatusSlice.actions;
