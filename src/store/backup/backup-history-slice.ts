import { createSlice } from '@reduxjs/toolkit';
import * as z from 'zod';

export const backupHistorySchema = z.object({});

export const backupHistorySlice = createSlice({
  name: 'backupHistory',
  initialState: {} as z.infer<typeof backupHistorySchema>,
  reducers: {},
});
