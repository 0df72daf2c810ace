import {PRO_PRODUCT_ID} from '@gate-finder/common/api';
import {Platform} from 'react-native';
import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type Purchase,
  type PurchaseAndroid,
  type PurchaseError,
} from 'react-native-iap';
import type {Billing, PurchaseResult, StorePurchase} from '../../types/billing';
import {createEventBuffer} from './eventBuffer';
import {findStorePurchase, parseStorePurchase} from './storePurchase';

interface PurchaseRequest {
  resolve(result: PurchaseResult): void;
  reject(error: Error): void;
}

const laterPurchases = createEventBuffer<StorePurchase>();
// The outcome of `requestPurchase` arrives through the listeners.
let activeRequest: PurchaseRequest | null = null;
let hasListeners = false;

function takeActiveRequest(): PurchaseRequest | null {
  const request = activeRequest;
  activeRequest = null;
  return request;
}

function handlePurchaseUpdate(update: Purchase): void {
  const request = takeActiveRequest();
  const purchase = parseStorePurchase(update);
  if (purchase && request) {
    request.resolve({status: 'purchased', purchase});
  } else if (purchase) {
    laterPurchases.emitEvent(purchase);
  } else if (update.purchaseState === 'pending') {
    request?.resolve({status: 'pending'});
  } else {
    request?.reject(
      new Error(
        `store returned no valid receipt: productId=${update.productId}, purchaseState=${update.purchaseState}`,
      ),
    );
  }
}

function handlePurchaseError({code, message}: PurchaseError): void {
  const request = takeActiveRequest();
  switch (code) {
    case ErrorCode.UserCancelled:
      return request?.resolve({status: 'cancelled'});
    case ErrorCode.DeferredPayment:
    case ErrorCode.Pending:
      return request?.resolve({status: 'pending'});
    case ErrorCode.AlreadyOwned:
      return request?.resolve({status: 'alreadyOwned'});
    default:
      return request?.reject(
        new Error(`purchase failed: code=${code}, message=${message}`),
      );
  }
}

/** Precedes every store call, since Play may close the connection at any time. */
async function connectToStore(): Promise<void> {
  if (!hasListeners) {
    // With deduplication, buying an owned product on iOS can produce no event.
    purchaseUpdatedListener(handlePurchaseUpdate, {
      dedupeTransactionIOS: false,
    });
    purchaseErrorListener(handlePurchaseError);
    hasListeners = true;
  }
  if (!(await initConnection())) {
    throw new Error('store is unavailable: initConnection returned false');
  }
}

async function listUnfinishedPurchases(): Promise<Purchase[]> {
  await connectToStore();
  if (Platform.OS === 'ios') {
    return getPendingTransactionsIOS();
  }
  const purchases: PurchaseAndroid[] = await getAvailablePurchases();
  return purchases.filter(purchase => !purchase.isAcknowledgedAndroid);
}

export const billing: Billing = {
  async getProduct() {
    await connectToStore();
    const products = await fetchProducts({
      skus: [PRO_PRODUCT_ID],
      type: 'in-app',
    });
    if (!products?.length) {
      throw new Error(`store has no product: productId=${PRO_PRODUCT_ID}`);
    }
    return {displayPrice: products[0].displayPrice};
  },

  async purchase() {
    await connectToStore();
    if (activeRequest) {
      throw new Error('another purchase request is in progress');
    }
    return new Promise((resolve, reject) => {
      activeRequest = {resolve, reject};
      requestPurchase({
        type: 'in-app',
        request: {
          apple: {sku: PRO_PRODUCT_ID},
          google: {skus: [PRO_PRODUCT_ID]},
        },
      }).catch(handlePurchaseError);
    });
  },

  async restore() {
    await connectToStore();
    const cachedPurchase = findStorePurchase(await getAvailablePurchases());
    if (cachedPurchase) {
      return cachedPurchase;
    }
    // Synchronises with the App Store, which asks the user to sign in.
    await restorePurchases();
    return findStorePurchase(await getAvailablePurchases());
  },

  async getUnfinishedPurchase() {
    return findStorePurchase(await listUnfinishedPurchases());
  },

  subscribeToPurchases(listener) {
    // After a failure, the next store call connects.
    connectToStore().catch(() => undefined);
    return laterPurchases.subscribe(listener);
  },

  async finishPurchase({transactionId}) {
    const purchases = await listUnfinishedPurchases();
    const purchase = purchases.find(({id}) => id === transactionId);
    if (purchase) {
      await finishTransaction({purchase, isConsumable: false});
    }
  },
};
