import {verifyReceiptRequestSchema} from '@gate-finder/common/api';
import type {Express} from 'express';
import type {AppContext} from '../context';
import {ApiError} from '../http/ApiError';
import {parseInput} from '../http/parseInput';
import {authorizeWrite} from '../users/authentication';
import {assignPurchase, hasEntitlement, revokePurchase} from './queries';

export function addEntitlementRoutes(app: Express, context: AppContext): void {
  const {pool, receiptVerifiers} = context;

  // `isPro: false` locks the paid features on the phone, so every outcome that
  // is not certain is an error response.
  app.post('/entitlements/verify', async (request, response) => {
    const userId = await authorizeWrite(context, request);
    const input = parseInput(verifyReceiptRequestSchema, request.body);
    const verifyReceipt = receiptVerifiers[input.platform];
    if (!verifyReceipt) {
      throw new ApiError(
        'storeNotConfigured',
        `No receipt key is configured for platform=${input.platform}`,
      );
    }

    const verification = await verifyReceipt(input.receipt);
    switch (verification.status) {
      case 'unverifiable':
        throw new ApiError(
          'receiptUnverifiable',
          `receipt does not verify with the key of platform=${input.platform}`,
        );
      case 'pending':
        throw new ApiError('purchasePending', 'The payment is still pending');
      case 'purchased':
        await assignPurchase(pool, userId, {...input, ...verification});
        break;
      case 'revoked':
        await revokePurchase(pool, {...input, ...verification});
        break;
      case 'rejected':
        break;
    }
    response.json({isPro: await hasEntitlement(pool, userId)});
  });
}
