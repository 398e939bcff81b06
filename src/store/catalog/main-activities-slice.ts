import { createSlice } from '@reduxjs/toolkit';
import * as z from 'zod';
import type { MainActivities } from '../../sources/source';
import { loadFinished } from './catalog-slice';

export const mainActivitiesSchema = z.object({
  classNamesById: z.record(z.string(), z.string()).default({}),
});

/** Stored, because an app can be updated while Keyhop is not running. */
export const mainActivitiesSlice = createSlice({
  name: 'mainActivities',
  initialState: { classNamesById: {} as MainActivities },
  reducers: {},
  extraReducers: builder =>
    builder.addCase(loadFinished, (state, { payload }) => {
      if (payload.mainActivities) {
        state.classNamesById = payload.mainActivities;
      }
    }),
});
