import { launchTarget } from '../../launch/launch-target';
import type { Target } from '../../model/target';
import { resolveWithTimeout } from '../resolve-with-timeout';
import { launchSucceeded } from '../shortcut-events';
import type { AppThunk } from '../types';
import { launchRecorded, usageRestored } from './usage-slice';

export interface LaunchRequest {
  target: Target;
  /** The shortcut that the ranking learns, with the `query` that found it. */
  choice?: { id: string; query: string };
}

/** The longest time for which a slow write delays a launch. */
const SAVE_TIMEOUT_MS = 250;

/** Opens a target. A failed launch rejects, and teaches the ranking nothing. */
export function launch({
  target,
  choice,
}: LaunchRequest): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services, saveState }) => {
    const now = services.clock.now();
    const { settings, storageStatus, usage } = getState();
    // Settings that could not be read may hold an opt-out.
    const isLearning = settings.learningOn && !storageStatus.hasReadFailure;
    const learnedChoice = isLearning ? choice : undefined;
    if (learnedChoice) {
      dispatch(launchRecorded({ ...learnedChoice, now }));
    }
    // Android may end this process once the other app is in front.
    await resolveWithTimeout(saveState(), SAVE_TIMEOUT_MS);
    try {
      await launchTarget(services, target);
    } catch (error) {
      if (learnedChoice) {
        dispatch(usageRestored({ id: learnedChoice.id, usage }));
      }
      throw error;
    }
    dispatch(launchSucceeded({ launchedAt: now, shortcutId: choice?.id }));
  };
}
