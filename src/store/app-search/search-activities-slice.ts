import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AppActivity } from '../../services/apps';

export const searchActivitiesSlice = createSlice({
  name: 'searchActivities',
  initialState: [] as AppActivity[],
  reducers: {
    searchActivitiesLoaded: (_state, action: PayloadAction<AppActivity[]>) =>
      action.payload,
  },
});

export const { searchActivitiesLoaded } = searchActivitiesSlice.actions;
