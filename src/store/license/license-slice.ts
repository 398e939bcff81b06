import { createSlice } from '@reduxjs/toolkit';
import * as z from 'zod';

export const licenseSchema = z.object({});

export const licenseSlice = createSlice({
  name: 'license',
  initialState: {} as z.infer<typeof licenseSchema>,
  reducers: {},
});
