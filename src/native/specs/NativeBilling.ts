import { TurboModuleRegistry, type TurboModule } from 'react-native';
import type { PurchaseResult } from '../../services/billing';

export interface Spec extends TurboModule {
  getPrice(): Promise<string>;
  buy(): Promise<PurchaseResult>;
  /** Also acknowledges a paid purchase, which Google Play otherwise refunds. */
  queryPurchase(): Promise<PurchaseResult>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('KeyhopBilling');
