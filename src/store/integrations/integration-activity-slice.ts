import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { TimeContext } from '../../integrations/event-time';

export interface Operation {
  type: 'connecting' | 'syncing' | 'disconnecting';
  operationId: string;
  startedAt: number;
}

interface ClockReading extends TimeContext {
  /** The time, to the minute, that relative times count from. */
  now: number;
}

interface IntegrationActivityState extends ClockReading {
  /** What runs now, by provider id. */
  operations: Partial<Record<string, Operation>>;
  lastAttemptAt: Partial<Record<string, number>>;
  /** The providers that the server has credentials for; null until it answers. */
  configuredIds: string[] | null;
}

const initialState: IntegrationActivityState = {
  operations: {},
  lastAttemptAt: {},
  configuredIds: null,
  now: 0,
  dayStart: 0,
  is12HourClock: false,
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
    clockRead(state, { payload }: PayloadAction<ClockReading>) {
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
