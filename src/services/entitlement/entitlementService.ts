import type {StorePurchase} from '../../types/billing';
import type {Unsubscribe} from '../../types/device';
import type {Services} from '../../types/services';
import {createObservable, type Observable} from '../../utils/observable';
import {createSerialQueue} from '../../utils/serialQueue';
import type {ApiClient} from '../api/apiClient';
import type {Entitlement} from '../storage/paidStores';
import type {Store} from '../storage/store';

export interface EntitlementService {
  /** A paid purchase that storage failed to write. It unlocks this launch. */
  unsavedPurchase: Observable<StorePurchase | null>;
  /**
   * Unlocks at once, then verifies and finishes in the background. Resolves to
   * false for a purchase that the server has refused, which only it can unlock.
   */
  acceptPurchase(purchase: StorePurchase): Promise<boolean>;
  /** Completes interrupted purchases now, on reconnection and in the foreground. */
  startSynchronizing(): Unsubscribe;
}

export function createEntitlementService(
  store: Store<Entitlement>,
  {appLifecycle, billing, networkMonitor}: Services,
  apiClient: Pick<ApiClient, 'verifyEntitlement'>,
): EntitlementService {
  const unsavedPurchase = createObservable<StorePurchase | null>(null);
  const enqueueSynchronization = createSerialQueue();

  function isStored({transactionId}: StorePurchase): boolean {
    return store.getValue().purchase?.transactionId === transactionId;
  }

  function isRefused(purchase: StorePurchase): boolean {
    return isStored(purchase) && !store.getValue().isPro;
  }

  async function storePurchase(purchase: StorePurchase): Promise<void> {
    try {
      await store.updateValue(() => ({
        isPro: !isRefused(purchase),
        purchase,
        isVerified: false,
      }));
      unsavedPurchase.setValue(null);
    } catch {
      unsavedPurchase.setValue(isStored(purchase) ? null : purchase);
    }
  }

  async function verifyStoredPurchase(): Promise<void> {
    const {purchase, isVerified} = store.getValue();
    if (purchase !== null && !isVerified) {
      await apiClient.verifyEntitlement(purchase);
    }
  }

  /** A step that fails changes nothing, and the next run repeats it. */
  async function runSynchronization(): Promise<void> {
    const unfinishedPurchase = await billing
      .getUnfinishedPurchase()
      .catch(() => null);
    const newPurchase = unsavedPurchase.getValue() ?? unfinishedPurchase;
    if (newPurchase && !isStored(newPurchase)) {
      await storePurchase(newPurchase);
    }

    await verifyStoredPurchase().catch(() => undefined);

    // Play refunds a purchase left unfinished for 3 days, so a server that gives
    // no answer must not hold it. Unless it is stored, the store must redeliver it.
    if (
      unfinishedPurchase &&
      isStored(unfinishedPurchase) &&
      store.getValue().isPro
    ) {
      await billing.finishPurchase(unfinishedPurchase).catch(() => undefined);
    }
  }

  function requestSynchronization(): void {
    enqueueSynchronization(runSynchronization);
  }

  function synchronizeIf(condition: boolean): void {
    if (condition) {
      requestSynchronization();
    }
  }

  async function acceptPurchase(purchase: StorePurchase): Promise<boolean> {
    await storePurchase(purchase);
    requestSynchronization();
    return !isRefused(purchase);
  }

  return {
    unsavedPurchase,
    acceptPurchase,
    startSynchronizing() {
      requestSynchronization();
      const subscriptions = [
        billing.subscribeToPurchases(acceptPurchase),
        appLifecycle.subscribe(synchronizeIf),
        networkMonitor.subscribe(synchronizeIf),
      ];
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    },
  };
}
