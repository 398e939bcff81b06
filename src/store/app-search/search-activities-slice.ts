import { createSlice } from '@reduxjs/toolkit';

export const searchActivitiesSlice = createSlice({
  name: 'searchActivities',
  initialState: {},
  reducers: {},
});
