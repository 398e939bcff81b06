import type { Billing } from '../services/billing';
import NativeBilling from './specs/NativeBilling';

export const billing: Billing = {
  getPrice: () => NativeBilling.getPrice(),
  buy: () => NativeBilling.buy(),
  restore: () => NativeBilling.queryPurchase(),
  isUnlocked: async () =>
    (await NativeBilling.queryPurchase()).status === 'purchased',
};
