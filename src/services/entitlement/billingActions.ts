import type {Billing} from '../../types/billing';
import type {EntitlementService} from './entitlementService';

export type BillingAction = 'purchase' | 'restore';

/** An outcome that leaves the user without what they asked for. */
export type BillingProblem =
  | 'pending'
  | 'nothingToRestore'
  /** The store declines a second purchase but returns no receipt for the first. */
  | 'ownedWithoutReceipt'
  | 'refused'
  | 'storeUnreachable';

export type BillingOutcome =
  'purchased' | 'restored' | 'alreadyOwned' | 'cancelled' | BillingProblem;

async function restorePurchase(
  billing: Billing,
  {acceptPurchase}: EntitlementService,
): Promise<'restored' | 'nothingToRestore' | 'refused'> {
  const purchase = await billing.restore();
  if (purchase === null) {
    return 'nothingToRestore';
  }
  return (await acceptPurchase(purchase)) ? 'restored' : 'refused';
}

const ALREADY_OWNED_OUTCOMES = {
  restored: 'alreadyOwned',
  nothingToRestore: 'ownedWithoutReceipt',
  refused: 'refused',
} as const;

async function purchasePro(
  billing: Billing,
  entitlementService: EntitlementService,
): Promise<BillingOutcome> {
  const result = await billing.purchase();
  switch (result.status) {
    case 'purchased':
      return (await entitlementService.acceptPurchase(result.purchase))
        ? 'purchased'
        : 'refused';
    case 'alreadyOwned':
      return ALREADY_OWNED_OUTCOMES[
        await restorePurchase(billing, entitlementService)
      ];
    case 'cancelled':
    case 'pending':
      return result.status;
  }
}

/** Never rejects, and no outcome removes the current entitlement. */
export function runBillingAction(
  action: BillingAction,
  billing: Billing,
  entitlementService: EntitlementService,
): Promise<BillingOutcome> {
  const runAction = action === 'purchase' ? purchasePro : restorePurchase;
  return runAction(billing, entitlementService).catch(() => 'storeUnreachable');
}
