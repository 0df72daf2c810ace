import type {Unsubscribe} from './device';

export interface StoreProduct {
  /** The price as the store formats it, currency included. */
  displayPrice: string;
}

/** A purchase that the store has confirmed as paid. */
export interface StorePurchase {
  platform: 'ios' | 'android';
  /** The value that `POST /entitlements/verify` takes. */
  receipt: string;
  transactionId: string;
  purchasedAtMs: number;
}

export type PurchaseResult =
  | {status: 'purchased'; purchase: StorePurchase}
  | {status: 'cancelled' | 'pending' | 'alreadyOwned'};

/** The one-time unlock. Every promise rejects when the store is unreachable. */
export interface Billing {
  getProduct(): Promise<StoreProduct>;
  purchase(): Promise<PurchaseResult>;
  /** Resolves to null when the store account owns nothing. */
  restore(): Promise<StorePurchase | null>;
  /** Returns a paid purchase that was never finished. Shows no prompt. */
  getUnfinishedPurchase(): Promise<StorePurchase | null>;
  /** Delivers purchases that complete later, such as a pending payment. */
  subscribeToPurchases(
    listener: (purchase: StorePurchase) => void,
  ): Unsubscribe;
  /** Acknowledges delivery. Idempotent, and valid in a later launch too. */
  finishPurchase(purchase: StorePurchase): Promise<void>;
}
