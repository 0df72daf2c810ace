import type {
  Billing,
  PurchaseResult,
  StorePurchase,
} from '../../src/types/billing';
import type {Clock} from '../../src/types/device';
import {createObservable} from '../../src/utils/observable';
import {createFakeClock} from './createFakeClock';
import {createEmitter} from './emitter';

export const FAKE_DISPLAY_PRICE = 'SAR 19.99';

export type StoreOutcome = PurchaseResult['status'] | 'unreachable';

/** The store's record of the one purchase that an account can own. */
export interface StoreOwnership {
  purchase: StorePurchase;
  isFinished: boolean;
}

export interface FakeBilling extends Billing {
  /**
   * Sets the result of `purchase` while the account owns nothing. The default
   * is `purchased`. `alreadyOwned` gives the account a finished purchase, and
   * `unreachable` makes every call reject.
   */
  setOutcome(outcome: StoreOutcome): void;
  /** Records a payment that the app never received, as when it was killed. */
  addUnfinishedPurchase(): StorePurchase;
  /** Records a payment and delivers it to the purchase listeners. */
  completePendingPurchase(): StorePurchase;
  getOwnership(): StoreOwnership | null;
  clearOwnership(): void;
}

function assertReachable(
  outcome: StoreOutcome,
): asserts outcome is Exclude<StoreOutcome, 'unreachable'> {
  if (outcome === 'unreachable') {
    throw new Error('Store request failed: outcome=unreachable');
  }
}

/** One instance is one store account: pass it to new services to model a reinstall. */
export function createFakeBilling(
  clock: Clock = createFakeClock(),
  ownership = createObservable<StoreOwnership | null>(null),
): FakeBilling {
  const completedPurchases = createEmitter<StorePurchase>();
  let outcome: StoreOutcome = 'purchased';

  function queryOwnership(): StoreOwnership | null {
    assertReachable(outcome);
    return ownership.getValue();
  }

  function recordPurchase({isFinished}: {isFinished: boolean}): StorePurchase {
    const transactionId = crypto.randomUUID();
    const purchase: StorePurchase = {
      platform: 'android',
      receipt: `dev-${transactionId}`,
      transactionId,
      purchasedAtMs: clock.getNowMs(),
    };
    ownership.setValue({purchase, isFinished});
    return purchase;
  }

  return {
    async getProduct() {
      assertReachable(outcome);
      return {displayPrice: FAKE_DISPLAY_PRICE};
    },
    async purchase() {
      assertReachable(outcome);
      const status = ownership.getValue() ? 'alreadyOwned' : outcome;
      return status === 'purchased'
        ? {status, purchase: recordPurchase({isFinished: false})}
        : {status};
    },
    restore: async () => queryOwnership()?.purchase ?? null,
    async getUnfinishedPurchase() {
      const owned = queryOwnership();
      return owned && !owned.isFinished ? owned.purchase : null;
    },
    subscribeToPurchases: completedPurchases.subscribe,
    async finishPurchase({transactionId}) {
      const owned = queryOwnership();
      if (owned?.purchase.transactionId === transactionId) {
        ownership.setValue({...owned, isFinished: true});
      }
    },
    setOutcome(value) {
      outcome = value;
      if (outcome === 'alreadyOwned' && !ownership.getValue()) {
        recordPurchase({isFinished: true});
      }
    },
    addUnfinishedPurchase: () => recordPurchase({isFinished: false}),
    completePendingPurchase() {
      const purchase = recordPurchase({isFinished: false});
      completedPurchases.emit(purchase);
      return purchase;
    },
    getOwnership: ownership.getValue,
    clearOwnership: () => ownership.setValue(null),
  };
}
