import type {StorePlatform} from '@gate-finder/common/api';
import {hasRows, queryRows, type Queryable} from '../database/query';
import {computeSha256} from '../hash';

interface PurchaseKey {
  platform: StorePlatform;
  purchaseId: string;
}

function hashPurchase({platform, purchaseId}: PurchaseKey): Buffer {
  return computeSha256(`${platform}:${purchaseId}`);
}

/** A purchase belongs to one account, so this takes it from any other. */
export async function assignPurchase(
  database: Queryable,
  userId: string,
  purchase: PurchaseKey & {receipt: string; signedAt: Date},
): Promise<void> {
  await queryRows(
    database,
    `INSERT INTO entitlements (purchase_hash, user_id, platform, receipt, signed_at)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (purchase_hash) DO UPDATE SET user_id = $2, receipt = $4,
       signed_at = greatest(entitlements.signed_at, excluded.signed_at)`,
    [
      hashPurchase(purchase),
      userId,
      purchase.platform,
      purchase.receipt,
      purchase.signedAt,
    ],
  );
}

export async function revokePurchase(
  database: Queryable,
  purchase: PurchaseKey & {revokedAt: Date},
): Promise<void> {
  await queryRows(
    database,
    `INSERT INTO revoked_purchases (purchase_hash, revoked_at) VALUES ($1, $2)
     ON CONFLICT (purchase_hash) DO UPDATE
       SET revoked_at = greatest(revoked_purchases.revoked_at, excluded.revoked_at)`,
    [hashPurchase(purchase), purchase.revokedAt],
  );
}

/** A receipt signed after a revocation counts: the refund was reversed. */
export function hasEntitlement(
  database: Queryable,
  userId: string,
): Promise<boolean> {
  return hasRows(
    database,
    `SELECT 1 FROM entitlements LEFT JOIN revoked_purchases USING (purchase_hash)
     WHERE user_id = $1 AND (revoked_at IS NULL OR signed_at > revoked_at)`,
    [userId],
  );
}
