import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import dayjs from 'dayjs';
import * as z from 'zod';
import { launchSucceeded } from '../shortcut-events';

/** The reminder starts after this many days of use. */
export const QUIET_DAY_COUNT = 14;

export const licenseSchema = z.object({
  /** Each local date with a launch. A count alone could not tell a repeated date. */
  activeDates: z.array(z.string()),
  unlocked: z.boolean(),
  purchaseToken: z.string().optional(),
  /** The time of the launch whose reminder the user has yet to see. */
  reminderDueAt: z.number().nullable(),
});

const initialState: z.infer<typeof licenseSchema> = {
  activeDates: [],
  unlocked: false,
  reminderDueAt: null,
};

export const licenseSlice = createSlice({
  name: 'license',
  initialState,
  reducers: {
    purchaseConfirmed(state, { payload }: PayloadAction<string>) {
      state.unlocked = true;
      state.purchaseToken = payload;
      state.reminderDueAt = null;
    },
    reminderSeen(state) {
      state.reminderDueAt = null;
    },
  },
  extraReducers: builder =>
    builder.addCase(launchSucceeded, (state, { payload: { launchedAt } }) => {
      const date = dayjs(launchedAt).format('YYYY-MM-DD');
      if (!state.activeDates.includes(date)) {
        state.activeDates.push(date);
      }
      if (!state.unlocked && state.activeDates.length > QUIET_DAY_COUNT) {
        state.reminderDueAt = launchedAt;
      }
    }),
});

export const { purchaseConfirmed, reminderSeen } = licenseSlice.actions;
