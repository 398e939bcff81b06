import { createSlice } from '@reduxjs/toolkit';
import * as z from 'zod';

export const onboardingSchema = z.object({ isComplete: z.boolean() });

export const onboardingSlice = createSlice({
  name: 'onboarding',
  initialState: { isComplete: false },
  reducers: {
    onboardingCompleted(state) {
      state.isComplete = true;
    },
  },
});

export const { onboardingCompleted } = onboardingSlice.actions;
