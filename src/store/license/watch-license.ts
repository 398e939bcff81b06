import type { Unsubscribe } from '../../services/subscription';
import { runOnEachOpening } from '../foreground';
import type { AppThunk } from '../types';
import { requestPurchase } from './purchase';

/** Picks up a pending payment that has completed, or a purchase made on another phone. */
export function watchLicense(): AppThunk<Unsubscribe> {
  return (dispatch, getState, { services: { billing, host } }) =>
    runOnEachOpening(host, async () => {
      // Asked even when unlocked: it also retries a failed acknowledgement.
      const isOwned = await billing.isUnlocked().catch(() => false);
      if (isOwned && !getState().license.unlocked) {
        await dispatch(requestPurchase('restore'));
      }
    });
}
