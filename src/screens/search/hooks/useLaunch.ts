import { useCallback, useRef } from 'react';
import { useToast } from '../../../components/ToastProvider';
import { describeLaunchFailure } from '../../../launch/launch-target';
import { useAppDispatch } from '../../../store/hooks';
import type { AppThunk } from '../../../store/types';

export type RunLaunch = (thunk: AppThunk<Promise<void>>) => void;

/**
 * Returns the function that runs a thunk which opens another app. It says why
 * a launch failed, and ignores a second tap while one is under way.
 */
export function useLaunch(onLaunched?: () => void): RunLaunch {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const isLaunching = useRef(false);

  return useCallback(
    async thunk => {
      if (isLaunching.current) {
        return;
      }
      isLaunching.current = true;
      try {
        await dispatch(thunk);
        onLaunched?.();
      } catch (error) {
        showToast({ message: describeLaunchFailure(error) });
      } finally {
        isLaunching.current = false;
      }
    },
    [dispatch, onLaunched, showToast],
  );
}
