import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import { identitySchema } from '../../backup/identity';

export const backupHistorySchema = z.object({
  lastExportAt: z.number().nullable(),
  /** Restored contacts and apps that this phone does not have yet. */
  unmatchedIdentities: z.array(identitySchema),
});

const initialState: z.infer<typeof backupHistorySchema> = {
  lastExportAt: null,
  unmatchedIdentities: [],
};

export const backupHistorySlice = createSlice({
  name: 'backupHistory',
  initialState,
  reducers: {
    backupExported(state, { payload: exportedAt }: PayloadAction<number>) {
      state.lastExportAt = exportedAt;
    },
  },
});

export const { backupExported } = backupHistorySlice.actions;
