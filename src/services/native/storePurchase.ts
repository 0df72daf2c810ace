import {PRO_PRODUCT_ID} from '@gate-finder/common/api';
import {Platform} from 'react-native';
import type {Purchase, PurchaseAndroid} from 'react-native-iap';
import type {StorePurchase} from '../../types/billing';

/** Both stores also report pending purchases, and StoreKit refunded ones. */
function isPaidProPurchase(purchase: Purchase): boolean {
  const isRevoked =
    'revocationDateIOS' in purchase && Boolean(purchase.revocationDateIOS);
  return (
    purchase.productId === PRO_PRODUCT_ID &&
    purchase.purchaseState === 'purchased' &&
    !isRevoked
  );
}

function createPlayReceipt({
  dataAndroid,
  signatureAndroid,
}: PurchaseAndroid): string | null {
  return dataAndroid && signatureAndroid
    ? JSON.stringify({purchaseData: dataAndroid, signature: signatureAndroid})
    : null;
}

/** Returns null unless `purchase` is a paid unlock with a signed receipt. */
export function parseStorePurchase(purchase: Purchase): StorePurchase | null {
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  // On iOS `purchaseToken` is the transaction's JWS.
  const receipt =
    platform === 'ios' ? purchase.purchaseToken : createPlayReceipt(purchase);
  if (!receipt || !isPaidProPurchase(purchase)) {
    return null;
  }
  return {
    platform,
    receipt,
    transactionId: purchase.id,
    purchasedAtMs: purchase.transactionDate,
  };
}

export function findStorePurchase(purchases: Purchase[]): StorePurchase | null {
  return purchases.map(parseStorePurchase).find(Boolean) ?? null;
}
