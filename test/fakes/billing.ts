import type { Billing, PurchaseResult } from '../../src/services/billing';
import { ServiceError } from '../../src/services/service-error';
import type { PhoneStore } from './store';

/** How `buy` ends. `failed` rejects `buy` alone; `unavailable` rejects every method. */
export type BillingOutcome =
  'purchased' | 'pending' | 'cancelled' | 'failed' | 'unavailable';

const PURCHASE: PurchaseResult = {
  status: 'purchased',
  purchaseToken: 'test-purchase-token',
};

export function createFakeBilling({ state, update }: PhoneStore): Billing {
  function assertAvailable(): void {
    if (!state.isOnline || state.billingOutcome === 'unavailable') {
      throw new ServiceError('unavailable', 'the store is unreachable');
    }
  }

  return {
    async getPrice() {
      assertAvailable();
      return '$4.99';
    },
    async buy() {
      assertAvailable();
      const outcome = state.billingOutcome;
      if (state.isPurchased || outcome === 'purchased') {
        update({ isPurchased: true });
        return PURCHASE;
      }
      if (outcome === 'pending' || outcome === 'cancelled') {
        update({ isPaymentPending: outcome === 'pending' });
        return { status: outcome };
      }
      throw new ServiceError('unknown', `billingOutcome is ${outcome}`);
    },
    async restore() {
      assertAvailable();
      const status = state.isPaymentPending ? 'pending' : 'not_owned';
      return state.isPurchased ? PURCHASE : { status };
    },
    async isUnlocked() {
      assertAvailable();
      return state.isPurchased;
    },
  };
}
