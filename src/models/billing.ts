export type StoreName = 'app_store' | 'google_play';

export interface PremiumOffer {
  /** The monthly price, formatted by the store in the rider's currency. */
  displayPrice: string;
}

/** A paid purchase. The store keeps it, so an unverified one can always be listed again. */
export interface StorePurchase {
  /** The signed transaction on the App Store; the purchase token on Google Play. */
  receipt: string;
  /** Confirms delivery to the store. Call it only after the server has stored `receipt`. */
  finish(): Promise<void>;
}

export type CheckoutResult =
  | { type: 'paid'; purchase: StorePurchase }
  | { type: 'pending' | 'cancelled' | 'refused' | 'already_owned' | 'unavailable' };

export interface BillingAdapter {
  store: StoreName;
  /** Rejects when the store is unreachable or does not sell the subscription. */
  fetchOffer(): Promise<PremiumOffer>;
  /** Opens the store's payment sheet. `accountId` binds the purchase to one account. */
  startCheckout(accountId: string): Promise<CheckoutResult>;
  /** Lists the paid purchases that the store knows on this device, without prompting. */
  listPurchases(): Promise<StorePurchase[]>;
  /** Synchronises with the store account, which may prompt for its password, then lists. */
  restorePurchases(): Promise<StorePurchase[]>;
  /** Subscribes to purchases paid outside a checkout: renewals and deferred payments. */
  onPurchase(listener: (purchase: StorePurchase) => void): () => void;
  openSubscriptionManagement(): Promise<void>;
}
