import type { Host } from '../services/host';
import type { Unsubscribe } from '../services/subscription';

/** Calls `listener` now, and each time that Keyhop returns to the foreground. */
export function runOnEachOpening(
  host: Host,
  listener: () => void,
): Unsubscribe {
  listener();
  return host.subscribeToForeground(isForeground => {
    if (isForeground) {
      listener();
    }
  });
}
