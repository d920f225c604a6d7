import type { Unsubscribe } from '../Unsubscribe';

export type PurchaseResult = 'purchased' | 'pending' | 'cancelled' | 'failed';

/** The app store's billing for the Pro product. Queries reject when the store is unreachable. */
export interface Billing {
  /** Resolves with the price as the store formats it. */
  fetchPrice(): Promise<string>;
  purchasePro(): Promise<PurchaseResult>;
  fetchEntitlement(): Promise<boolean>;
  /** Can prompt for the store's credentials. Resolves with the entitlement. */
  restorePurchase(): Promise<boolean>;
  /** Reports approved pending purchases and refunds. */
  subscribeToEntitlement(listener: (isPro: boolean) => void): Unsubscribe;
}
