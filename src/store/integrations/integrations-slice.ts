import { createSlice } from '@reduxjs/toolkit';
import * as z from 'zod';

export const integrationsSchema = z.object({});

export const integrationsSlice = createSlice({
  name: 'integrations',
  initialState: {} as z.infer<typeof integrationsSchema>,
  reducers: {},
});
