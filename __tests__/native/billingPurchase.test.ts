import {PRO_PRODUCT_ID} from '@gate-finder/common/api';
import {
  APP_STORE_PURCHASE,
  loadBilling,
  PLAY_PURCHASE,
} from './support/loadBilling';

function purchaseWithUpdate(platform, update) {
  const {iap, billing, emitPurchase} = loadBilling(platform);
  iap.requestPurchase.mockImplementation(() => emitPurchase(update));
  return billing.purchase();
}

function purchaseWithError(code) {
  const {iap, billing, emitError} = loadBilling('android');
  iap.requestPurchase.mockImplementation(() => emitError(code));
  return billing.purchase();
}

it('requests the one-time product from either store', async () => {
  const {iap, billing, emitError} = loadBilling('ios');
  iap.requestPurchase.mockImplementation(() => emitError('user-cancelled'));

  await billing.purchase();

  expect(iap.requestPurchase).toHaveBeenCalledWith({
    type: 'in-app',
    request: {apple: {sku: PRO_PRODUCT_ID}, google: {skus: [PRO_PRODUCT_ID]}},
  });
});

it('uses the signed transaction as the receipt on iOS', async () => {
  expect(await purchaseWithUpdate('ios', APP_STORE_PURCHASE)).toEqual({
    status: 'purchased',
    purchase: {
      platform: 'ios',
      receipt: 'header.payload.signature',
      transactionId: 'transaction-1',
      purchasedAtMs: 1_800_000_000_000,
    },
  });
});

it('uses the purchase data and its signature as the receipt on Android', async () => {
  const {purchase} = await purchaseWithUpdate('android', PLAY_PURCHASE);

  expect(JSON.parse(purchase.receipt)).toEqual({
    purchaseData: '{"purchaseState":0}',
    signature: 'c2lnbmF0dXJl',
  });
});

it('reports a signed but unpaid Play purchase as pending', async () => {
  const update = {...PLAY_PURCHASE, purchaseState: 'pending'};

  expect(await purchaseWithUpdate('android', update)).toEqual({
    status: 'pending',
  });
});

it('rejects a purchase with no signature', async () => {
  const update = {...PLAY_PURCHASE, signatureAndroid: null};

  await expect(purchaseWithUpdate('android', update)).rejects.toThrow(
    'no valid receipt',
  );
});

it.each([
  ['user-cancelled', 'cancelled'],
  ['deferred-payment', 'pending'],
  ['pending', 'pending'],
  ['already-owned', 'alreadyOwned'],
])('maps error code %s to status %s', async (code, status) => {
  expect(await purchaseWithError(code)).toEqual({status});
});

it('rejects on any other error code', async () => {
  await expect(purchaseWithError('network-error')).rejects.toThrow(
    'code=network-error',
  );
});

it('accepts a new request after one that failed to start', async () => {
  const {iap, billing, emitPurchase} = loadBilling('android');
  iap.requestPurchase
    .mockRejectedValueOnce({code: 'service-error', message: 'failure'})
    .mockImplementationOnce(() => emitPurchase(PLAY_PURCHASE));
  await expect(billing.purchase()).rejects.toThrow('code=service-error');

  expect(await billing.purchase()).toMatchObject({status: 'purchased'});
});

it('rejects a second request while one is in progress', async () => {
  const {billing} = loadBilling('android');
  billing.purchase();

  await expect(billing.purchase()).rejects.toThrow('in progress');
});

it('receives repeated transactions, so that buying again settles on iOS', () => {
  const {iap, billing} = loadBilling('ios');

  billing.subscribeToPurchases(jest.fn());

  expect(iap.purchaseUpdatedListener.mock.lastCall[1]).toEqual({
    dedupeTransactionIOS: false,
  });
});

it('delivers a pending payment to subscribers once it completes', async () => {
  const {iap, billing, emitPurchase, emitError} = loadBilling('ios');
  const listener = jest.fn();
  billing.subscribeToPurchases(listener);
  iap.requestPurchase.mockImplementation(() => emitError('deferred-payment'));
  await billing.purchase();

  await emitPurchase(APP_STORE_PURCHASE);

  expect(listener.mock.calls).toMatchObject([
    [{transactionId: 'transaction-1'}],
  ]);
});

it.each([
  ['a refunded purchase', {revocationDateIOS: 1_800_000_100_000}],
  ['another product', {productId: 'another.product'}],
])('does not deliver %s', async (_description, fields) => {
  const {billing, emitPurchase} = loadBilling('ios');
  const listener = jest.fn();
  billing.subscribeToPurchases(listener);

  await emitPurchase({...APP_STORE_PURCHASE, ...fields});

  expect(listener).not.toHaveBeenCalled();
});
