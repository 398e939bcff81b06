import type { PurchaseResult } from '../../services/billing';
import type { AppThunk } from '../types';
import { purchaseConfirmed } from './license-slice';

export type PurchaseOutcome = PurchaseResult['status'] | 'unavailable';

/** Buys or restores the unlock. No outcome takes an unlock away. */
export function requestPurchase(
  method: 'buy' | 'restore',
): AppThunk<Promise<PurchaseOutcome>> {
  return async (dispatch, _getState, { services: { billing } }) => {
    try {
      const result = await billing[method]();
      if (result.status === 'purchased') {
        dispatch(purchaseConfirmed(result.purchaseToken));
      }
      return result.status;
    } catch {
      return 'unavailable';
    }
  };
}
