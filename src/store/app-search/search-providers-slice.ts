import { createSlice } from '@reduxjs/toolkit';
import * as z from 'zod';

export const searchProvidersSchema = z.object({});

export const searchProvidersSlice = createSlice({
  name: 'searchProviders',
  initialState: {} as z.infer<typeof searchProvidersSchema>,
  reducers: {},
});
