export type PurchaseResult =
  | { status: 'purchased'; purchaseToken: string }
  /** The user has yet to pay, for example in cash. */
  | { status: 'pending' }
  | { status: 'cancelled' }
  | { status: 'not_owned' };

/** The one-time unlock. Each method rejects when the store is unreachable. */
export interface Billing {
  /** The store's formatted price, such as "$4.99". */
  getPrice(): Promise<string>;
  buy(): Promise<PurchaseResult>;
  restore(): Promise<PurchaseResult>;
  isUnlocked(): Promise<boolean>;
}
