import { createSlice } from '@reduxjs/toolkit';
import * as z from 'zod';

export const integrationItemsSchema = z.object({});

export const integrationItemsSlice = createSlice({
  name: 'integrationItems',
  initialState: {} as z.infer<typeof integrationItemsSchema>,
  reducers: {},
});
