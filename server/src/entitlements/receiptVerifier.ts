import type {StorePlatform} from '@gate-finder/common/api';

export type ReceiptVerification =
  | {status: 'purchased'; purchaseId: string; signedAt: Date}
  | {status: 'revoked'; purchaseId: string; revokedAt: Date}
  /** Signed by the store, but not a purchase of the paid tier of this app. */
  | {status: 'rejected'}
  | {status: 'pending'}
  /** A forgery, or a genuine receipt checked against a misconfigured key. */
  | {status: 'unverifiable'};

export type ReceiptVerifier = (receipt: string) => Promise<ReceiptVerification>;

/** A store that is not configured has no entry. */
export type ReceiptVerifiers = Partial<Record<StorePlatform, ReceiptVerifier>>;
