import {PRO_PRODUCT_ID} from '@gate-finder/common/api';
import {resetRuntime} from './resetRuntime';

jest.mock('react-native-iap', () => ({
  ErrorCode: {
    AlreadyOwned: 'already-owned',
    DeferredPayment: 'deferred-payment',
    Pending: 'pending',
    UserCancelled: 'user-cancelled',
  },
  fetchProducts: jest.fn(async () => []),
  finishTransaction: jest.fn(),
  getAvailablePurchases: jest.fn(async () => []),
  getPendingTransactionsIOS: jest.fn(async () => []),
  initConnection: jest.fn(async () => true),
  purchaseErrorListener: jest.fn(),
  purchaseUpdatedListener: jest.fn(),
  requestPurchase: jest.fn(async () => []),
  restorePurchases: jest.fn(),
}));

const PAID_PURCHASE = {
  id: 'transaction-1',
  productId: PRO_PRODUCT_ID,
  purchaseState: 'purchased',
  transactionDate: 1_800_000_000_000,
};

export const APP_STORE_PURCHASE = {
  ...PAID_PURCHASE,
  purchaseToken: 'header.payload.signature',
  revocationDateIOS: null,
};

export const PLAY_PURCHASE = {
  ...PAID_PURCHASE,
  purchaseToken: 'play-token',
  dataAndroid: '{"purchaseState":0}',
  signatureAndroid: 'c2lnbmF0dXJl',
  isAcknowledgedAndroid: false,
};

export function loadBilling(platform: 'android' | 'ios') {
  resetRuntime(platform);
  const iap = require('react-native-iap');
  return {
    iap,
    billing: require('../../../src/services/native/billing').billing,
    emitPurchase: async purchase =>
      iap.purchaseUpdatedListener.mock.lastCall[0](purchase),
    emitError: async code =>
      iap.purchaseErrorListener.mock.lastCall[0]({code, message: 'failure'}),
  };
}
