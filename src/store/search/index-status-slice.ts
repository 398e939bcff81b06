import { createSlice } from '@reduxjs/toolkit';

/** The search index lives outside Redux; this tells components when to read it again. */
export const indexStatusSlice = createSlice({
  name: 'indexStatus',
  initialState: { revision: 0, pendingBuildCount: 0 },
  reducers: {
    buildStarted(state) {
      state.pendingBuildCount++;
    },
    buildFinished(state) {
      state.pendingBuildCount--;
      state.revision++;
    },
  },
});

export const { buildStarted, buildFinished } = indexStatusSlice.actions;
