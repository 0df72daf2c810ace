import {generateKeyPairSync, randomUUID, sign} from 'node:crypto';
import {APPLICATION_ID, PRO_PRODUCT_ID} from '@gate-finder/common/api';

export interface PlaySigner {
  /** A value for PLAY_PUBLIC_KEY. */
  publicKey: string;
  /** Signs a new purchase of the paid tier, with any fields overridden. */
  createReceipt(overrides?: object): string;
}

/** Signs receipts in Google Play's format with a newly generated key. */
export function createPlaySigner(): PlaySigner {
  const {publicKey, privateKey} = generateKeyPairSync('rsa', {
    modulusLength: 2048,
  });
  return {
    publicKey: publicKey
      .export({format: 'der', type: 'spki'})
      .toString('base64'),
    createReceipt(overrides) {
      const purchaseData = JSON.stringify({
        packageName: APPLICATION_ID,
        productId: PRO_PRODUCT_ID,
        purchaseTime: Date.now(),
        purchaseState: 0,
        purchaseToken: randomUUID(),
        ...overrides,
      });
      const signature = sign(
        'sha1',
        Buffer.from(purchaseData),
        privateKey,
      ).toString('base64');
      return JSON.stringify({purchaseData, signature});
    },
  };
}
