import { nanoid } from '@reduxjs/toolkit';
import type { AppThunk } from '../types';
import {
  type Operation,
  operationEnded,
  operationStarted,
} from './integration-activity-slice';
import { updateSyncSchedule } from './sync-schedule';

/**
 * Runs `task` as the provider's only operation, which cancels the one before.
 * `task` must check `isCancelled` before it stores anything.
 */
export function runOperation<Result>(
  id: string,
  type: Operation['type'],
  task: (isCancelled: () => boolean) => Promise<Result>,
): AppThunk<Promise<Result>> {
  return async (dispatch, getState, { services }) => {
    const operationId = nanoid();
    const startedAt = services.clock.now();
    const isCancelled = (): boolean =>
      getState().integrationActivity.operations[id]?.operationId !==
      operationId;

    dispatch(
      operationStarted({ id, operation: { type, operationId, startedAt } }),
    );
    try {
      return await task(isCancelled);
    } finally {
      if (!isCancelled()) {
        dispatch(operationEnded(id));
        void dispatch(updateSyncSchedule());
      }
    }
  };
}
