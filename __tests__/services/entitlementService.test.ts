import {createFakeServices} from '../../dev/fakes/createFakeServices';
import {createFakeServer} from '../../dev/fakeServer/createFakeServer';
import {createApiClient} from '../../src/services/api/apiClient';
import {runBillingAction} from '../../src/services/entitlement/billingActions';
import {createEntitlementService} from '../../src/services/entitlement/entitlementService';
import {loadStores} from '../../src/services/storage/loadStores';

jest.useFakeTimers();

const VERIFY_ROUTE = 'POST /entitlements/verify';
const REFUSED_PURCHASE = {
  platform: 'ios',
  receipt: 'refunded',
  transactionId: '1',
  purchasedAtMs: 0,
};

let server;
let services;
let store;
let service;
let stopSynchronizing;

function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

async function launchApp() {
  stopSynchronizing?.();
  const stores = await loadStores(services);
  store = stores.entitlement;
  service = createEntitlementService(
    store,
    services,
    createApiClient(services, stores),
  );
  stopSynchronizing = service.startSynchronizing();
  await flushPromises();
}

async function runAction(action) {
  const outcome = await runBillingAction(action, services.billing, service);
  await flushPromises();
  return outcome;
}

function returnToForeground() {
  services.appLifecycle.setForeground(false);
  services.appLifecycle.setForeground(true);
}

beforeEach(async () => {
  server = createFakeServer();
  services = createFakeServices({httpTransport: server});
  await launchApp();
});

describe('a free user', () => {
  it('sends no request at launch', () => {
    expect(server.getRequests()).toEqual([]);
  });

  it('makes no store call that can prompt at launch', async () => {
    const restoreSpy = jest.spyOn(services.billing, 'restore');

    await launchApp();

    expect(restoreSpy).not.toHaveBeenCalled();
  });
});

describe('a purchase', () => {
  it('is verified once across launches', async () => {
    await runAction('purchase');
    await launchApp();

    expect(server.getRequests()).toEqual(['POST /users', VERIFY_ROUTE]);
  });

  it('unlocks before the server answers', async () => {
    server.setFault({type: 'delay', delayMs: 5000});

    await runAction('purchase');

    expect(store.getValue()).toMatchObject({isPro: true, isVerified: false});
  });

  it('unlocks at launch when the app was killed before storing it', async () => {
    services.billing.addUnfinishedPurchase();

    await launchApp();

    expect(store.getValue()).toMatchObject({isPro: true, isVerified: true});
  });

  it('is finished later when the store first refuses to finish it', async () => {
    jest
      .spyOn(services.billing, 'finishPurchase')
      .mockRejectedValueOnce(new Error('disconnected'));
    await runAction('purchase');

    await launchApp();

    expect(services.billing.getOwnership().isFinished).toBe(true);
  });

  it('reports an owned product for which the store returns no receipt', async () => {
    services.billing.setOutcome('alreadyOwned');
    services.billing.clearOwnership();

    expect(await runAction('purchase')).toBe('ownedWithoutReceipt');
  });

  it('is not written back when the entitlement is reset during verification', async () => {
    server.setFault({type: 'delay', delayMs: 1000}, VERIFY_ROUTE);
    await runAction('purchase');

    await store.resetValue();
    await jest.advanceTimersByTimeAsync(1000);

    expect(store.getValue()).toMatchObject({isPro: false, purchase: null});
  });
});

describe.each([
  ['no network', {type: 'dropRequest'}],
  ['a timeout', {type: 'delay', delayMs: 600_000}],
  ['a Wi-Fi login page', {type: 'html'}],
  ['a 503', {type: 'refuse', code: 'storeNotConfigured'}],
  ['a 422', {type: 'refuse', code: 'receiptUnverifiable'}],
  ['a 403', {type: 'refuse', code: 'accountBanned'}],
])('a verification that meets %s', (_description, fault) => {
  beforeEach(async () => {
    server.setFault(fault, VERIFY_ROUTE);
    await runAction('purchase');
    await jest.runAllTimersAsync();
  });

  it('keeps Pro after a restart', async () => {
    await launchApp();

    expect(store.getValue()).toMatchObject({isPro: true, isVerified: false});
  });

  it('still finishes the purchase, so that Play does not refund it', () => {
    expect(services.billing.getOwnership().isFinished).toBe(true);
  });
});

describe('a failed verification', () => {
  it.each([
    ['at launch', launchApp],
    ['on reconnection', () => services.networkMonitor.setConnected(true)],
    ['in the foreground', returnToForeground],
  ])('is repeated %s', async (_description, triggerRetry) => {
    server.addFault({type: 'dropRequest'}, VERIFY_ROUTE);
    await runAction('purchase');

    await triggerRetry();
    await flushPromises();

    expect(store.getValue().isVerified).toBe(true);
  });
});

describe('a purchase that storage fails to write', () => {
  beforeEach(async () => {
    services.storage.setWriteFailing(true);
    await runAction('purchase');
  });

  it('is redelivered by the store at the next launch', async () => {
    await launchApp();

    expect(service.unsavedPurchase.getValue()).toEqual(
      services.billing.getOwnership().purchase,
    );
  });

  it('is stored once storage works again', async () => {
    services.storage.setWriteFailing(false);

    returnToForeground();
    await flushPromises();

    expect(store.getValue()).toMatchObject({isPro: true, isVerified: true});
  });
});

describe('a restore by a Pro user', () => {
  it.each([
    ['storeUnreachable', () => services.billing.setOutcome('unreachable')],
    ['nothingToRestore', () => services.billing.clearOwnership()],
  ])('keeps Pro after %s', async (expectedOutcome, changeStore) => {
    await runAction('purchase');
    changeStore();

    expect(await runAction('restore')).toBe(expectedOutcome);
    expect(store.getValue().isPro).toBe(true);
  });
});

describe('a purchase for which the server answers isPro: false', () => {
  beforeEach(async () => {
    jest.spyOn(services.billing, 'restore').mockResolvedValue(REFUSED_PURCHASE);
    await runAction('restore');
  });

  it('removes Pro', () => {
    expect(store.getValue().isPro).toBe(false);
  });

  it('does not unlock when it is restored offline', async () => {
    server.setFault({type: 'dropRequest'});

    expect(await runAction('restore')).toBe('refused');
    expect(store.getValue().isPro).toBe(false);
  });

  it('unlocks when the server accepts a newer receipt for it', async () => {
    services.billing.restore.mockResolvedValue({
      ...REFUSED_PURCHASE,
      receipt: 'dev-refund-reversed',
    });

    await runAction('restore');

    expect(store.getValue().isPro).toBe(true);
  });

  it('does not prevent a new purchase', async () => {
    await runAction('purchase');

    expect(store.getValue()).toMatchObject({isPro: true, isVerified: true});
  });
});
