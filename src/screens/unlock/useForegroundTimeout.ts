import { useEffect } from 'react';
import { useServices } from '../../store/hooks';

/** Calls `onTimeout` once Keyhop has been in the foreground for `durationMs` in total. */
export function useForegroundTimeout(
  durationMs: number,
  onTimeout: () => void,
): void {
  const { clock, host } = useServices();

  useEffect(() => {
    let remainingMs = durationMs;
    let run:
      { timer: ReturnType<typeof setTimeout>; startedAt: number } | undefined;

    function setRunning(isRunning: boolean): void {
      if (run) {
        clearTimeout(run.timer);
        remainingMs -= Math.max(clock.now() - run.startedAt, 0);
      }
      run = isRunning
        ? { timer: setTimeout(onTimeout, remainingMs), startedAt: clock.now() }
        : undefined;
    }

    setRunning(host.isForeground());
    const unsubscribe = host.subscribeToForeground(setRunning);
    return () => {
      unsubscribe();
      setRunning(false);
    };
  }, [clock, host, durationMs, onTimeout]);
}
