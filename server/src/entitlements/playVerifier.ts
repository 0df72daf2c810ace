import {createPublicKey, verify, type KeyObject} from 'node:crypto';
import {
  APPLICATION_ID,
  playReceiptSchema,
  PRO_PRODUCT_ID,
} from '@gate-finder/common/api';
import {z} from 'zod';
import type {ReceiptVerification, ReceiptVerifier} from './receiptVerifier';

const PURCHASED_STATE = 0;
const PENDING_STATE = 4;

const purchaseSchema = z.object({
  packageName: z.string(),
  productId: z.string(),
  purchaseState: z.number(),
  purchaseTime: z.number(),
  purchaseToken: z.string(),
});
type Purchase = z.infer<typeof purchaseSchema>;

/** Throws unless the receipt's signature verifies with `publicKey`. */
function decodePurchase(receipt: string, publicKey: KeyObject): Purchase {
  const {purchaseData, signature} = playReceiptSchema.parse(
    JSON.parse(receipt),
  );
  // Play signs with SHA1withRSA and offers no other algorithm.
  const isSignatureValid = verify(
    'sha1',
    Buffer.from(purchaseData),
    publicKey,
    Buffer.from(signature, 'base64'),
  );
  if (!isSignatureValid) {
    throw new Error('signature does not match purchaseData');
  }
  return purchaseSchema.parse(JSON.parse(purchaseData));
}

function classifyPurchase(purchase: Purchase): ReceiptVerification {
  const {packageName, productId, purchaseState} = purchase;
  if (packageName !== APPLICATION_ID || productId !== PRO_PRODUCT_ID) {
    return {status: 'rejected'};
  }
  if (purchaseState === PURCHASED_STATE) {
    return {
      status: 'purchased',
      purchaseId: purchase.purchaseToken,
      signedAt: new Date(purchase.purchaseTime),
    };
  }
  return {status: purchaseState === PENDING_STATE ? 'pending' : 'unverifiable'};
}

/** `base64PublicKey` is the app's licensing key from the Play Console. */
export function createPlayVerifier(base64PublicKey: string): ReceiptVerifier {
  const publicKey = createPublicKey({
    key: Buffer.from(base64PublicKey, 'base64'),
    format: 'der',
    type: 'spki',
  });
  return async receipt => {
    try {
      return classifyPurchase(decodePurchase(receipt, publicKey));
    } catch {
      return {status: 'unverifiable'};
    }
  };
}
