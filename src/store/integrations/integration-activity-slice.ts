import { createSlice } from '@reduxjs/toolkit';

export const integrationActivitySlice = createSlice({
  name: 'integrationActivity',
  initialState: {},
  reducers: {},
});
