import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Operation {
  type: 'connecting' | 'syncing' | 'disconnecting';
  operationId: string;
  startedAt: number;
}

interface IntegrationActivityState {
  /** What runs now, by provider id. */
  operations: Partial<Record<string, Operation>>;
  lastAttemptAt: Partial<Record<string, number>>;
  /** The providers that the server has credentials for; null until it answers. */
  configuredIds: string[] | null;
  /** The time, to the minute, that relative times are worded from. */
  now: number;
  /** Local midnight, which changes with the date and with the time zone. */
  dayStart: number;
}

const initialState: IntegrationActivityState = {
  operations: {},
  lastAttemptAt: {},
  configuredIds: null,
  now: 0,
  dayStart: 0,
};

export const integrationActivitySlice = createSlice({
  name: 'integrationActivity',
  initialState,
  reducers: {
    /** Cancels the provider's running operation, if it has one. */
    operationStarted(
      state,
      { payload }: PayloadAction<{ id: string; operation: Operation }>,
    ) {
      state.operations[payload.id] = payload.operation;
      state.lastAttemptAt[payload.id] = payload.operation.startedAt;
    },
    operationEnded(state, { payload: id }: PayloadAction<string>) {
      delete state.operations[id];
    },
    configuredProvidersLoaded(state, { payload }: PayloadAction<string[]>) {
      state.configuredIds = payload;
    },
    clockRead(
      state,
      { payload }: PayloadAction<{ now: number; dayStart: number }>,
    ) {
      Object.assign(state, payload);
    },
  },
});

export const {
  operationStarted,
  operationEnded,
  configuredProvidersLoaded,
  clockRead,
} = integrationActivitySlice.actions;
