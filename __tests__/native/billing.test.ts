import {
  APP_STORE_PURCHASE,
  loadBilling,
  PLAY_PURCHASE,
} from './support/loadBilling';

const STORE_PURCHASE = {transactionId: 'transaction-1'};

it('does not connect at import', () => {
  const {iap} = loadBilling('android');

  expect(iap.initConnection).not.toHaveBeenCalled();
});

it('registers its listeners once', async () => {
  const {iap, billing} = loadBilling('android');

  await billing.restore();
  await billing.restore();

  expect(iap.purchaseUpdatedListener).toHaveBeenCalledTimes(1);
});

it.each([
  'getProduct',
  'purchase',
  'restore',
  'getUnfinishedPurchase',
  'finishPurchase',
])('rejects %s when the store is unavailable', async methodName => {
  const {iap, billing} = loadBilling('ios');
  iap.initConnection.mockResolvedValue(false);

  await expect(billing[methodName](STORE_PURCHASE)).rejects.toThrow(
    'store is unavailable',
  );
});

describe('getProduct', () => {
  it("returns the store's formatted price", async () => {
    const {iap, billing} = loadBilling('android');
    iap.fetchProducts.mockResolvedValue([{displayPrice: 'SAR 19.99'}]);

    expect(await billing.getProduct()).toEqual({displayPrice: 'SAR 19.99'});
  });

  it.each([[[]], [null]])(
    'rejects when the store returns %j',
    async products => {
      const {iap, billing} = loadBilling('android');
      iap.fetchProducts.mockResolvedValue(products);

      await expect(billing.getProduct()).rejects.toThrow(
        'store has no product',
      );
    },
  );
});

describe('restore', () => {
  it('returns a cached purchase with no sign-in prompt', async () => {
    const {iap, billing} = loadBilling('ios');
    iap.getAvailablePurchases.mockResolvedValue([APP_STORE_PURCHASE]);

    expect(await billing.restore()).toMatchObject(STORE_PURCHASE);
    expect(iap.restorePurchases).not.toHaveBeenCalled();
  });

  it('returns a purchase that synchronisation finds', async () => {
    const {iap, billing} = loadBilling('ios');
    iap.restorePurchases.mockImplementation(async () => {
      iap.getAvailablePurchases.mockResolvedValue([APP_STORE_PURCHASE]);
    });

    expect(await billing.restore()).toMatchObject(STORE_PURCHASE);
  });

  it('rejects when synchronisation fails', async () => {
    const {iap, billing} = loadBilling('ios');
    iap.restorePurchases.mockRejectedValue(new Error('sync-error'));

    await expect(billing.restore()).rejects.toThrow('sync-error');
  });

  it('returns null when the only purchase is pending', async () => {
    const {iap, billing} = loadBilling('android');
    iap.getAvailablePurchases.mockResolvedValue([
      {...PLAY_PURCHASE, purchaseState: 'pending'},
    ]);

    expect(await billing.restore()).toBeNull();
  });
});

describe('getUnfinishedPurchase', () => {
  it('returns an unfinished App Store transaction', async () => {
    const {iap, billing} = loadBilling('ios');
    iap.getPendingTransactionsIOS.mockResolvedValue([APP_STORE_PURCHASE]);

    expect(await billing.getUnfinishedPurchase()).toMatchObject(STORE_PURCHASE);
  });

  it('returns an unacknowledged Play purchase', async () => {
    const {iap, billing} = loadBilling('android');
    iap.getAvailablePurchases.mockResolvedValue([PLAY_PURCHASE]);

    expect(await billing.getUnfinishedPurchase()).toMatchObject(STORE_PURCHASE);
  });

  it('returns null for an acknowledged Play purchase', async () => {
    const {iap, billing} = loadBilling('android');
    iap.getAvailablePurchases.mockResolvedValue([
      {...PLAY_PURCHASE, isAcknowledgedAndroid: true},
    ]);

    expect(await billing.getUnfinishedPurchase()).toBeNull();
  });
});

describe('finishPurchase', () => {
  it('finishes a purchase of an earlier launch without consuming it', async () => {
    const {iap, billing} = loadBilling('android');
    iap.getAvailablePurchases.mockResolvedValue([PLAY_PURCHASE]);

    await billing.finishPurchase(STORE_PURCHASE);

    expect(iap.finishTransaction).toHaveBeenCalledWith({
      purchase: PLAY_PURCHASE,
      isConsumable: false,
    });
  });

  it('does nothing for a purchase that is already finished', async () => {
    const {iap, billing} = loadBilling('ios');

    await billing.finishPurchase(STORE_PURCHASE);

    expect(iap.finishTransaction).not.toHaveBeenCalled();
  });
});
