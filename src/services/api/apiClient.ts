import {verifyReceiptResponseSchema} from '@gate-finder/common/api';
import type {StorePurchase} from '../../types/billing';
import type {Services} from '../../types/services';
import type {Stores} from '../storage/loadStores';
import {ApiError, hasErrorCode} from './ApiError';
import {createItemEndpoints, type ItemEndpoints} from './endpoints';
import {createHttpClient, type ApiRequest} from './httpClient';
import {createSession} from './session';

/**
 * A call rejects with an `ApiError`, or with the storage error when the install
 * secret cannot be written.
 */
export interface ApiClient extends ItemEndpoints {
  /** Resolves to the server's `isPro`, and stores it in the entitlement. */
  verifyEntitlement(purchase: StorePurchase): Promise<boolean>;
  /** Aborts the calls in flight, and rejects every later one. */
  closeClient(): void;
  /**
   * Closes the client first, so that no other call can sign in again. A failure
   * reopens it.
   */
  deleteAccount(): Promise<void>;
}

/** Sends nothing, and creates no account, until its first call. */
export function createApiClient(services: Services, stores: Stores): ApiClient {
  const sendRequest = createHttpClient(services.httpTransport);
  const session = createSession(services, stores, sendRequest);
  let abortController = new AbortController();

  function sendAuthenticated<Result>(
    request: ApiRequest<Result>,
  ): Promise<Result> {
    return session.sendWithToken(token =>
      sendRequest({
        ...request,
        headers: {...request.headers, Authorization: `Bearer ${token}`},
      }),
    );
  }

  async function sendUnlessClosed<Result>(
    request: ApiRequest<Result>,
  ): Promise<Result> {
    const {signal} = abortController;
    if (signal.aborted) {
      throw new ApiError(
        'unreachable',
        null,
        `Client is closed: url=${request.url}`,
      );
    }
    return sendAuthenticated({...request, signal});
  }

  async function verifyEntitlement({
    platform,
    receipt,
    transactionId,
  }: StorePurchase): Promise<boolean> {
    const {isPro} = await sendUnlessClosed({
      method: 'POST',
      url: '/entitlements/verify',
      data: {platform, receipt},
      responseSchema: verifyReceiptResponseSchema,
    });
    // A new purchase may have replaced this one during the request.
    await stores.entitlement.updateValue(entitlement =>
      entitlement.purchase?.transactionId === transactionId
        ? {...entitlement, isPro, isVerified: true}
        : entitlement,
    );
    return isPro;
  }

  /** The receipt may be unverified yet, or may have moved to another account. */
  async function sendWithEntitlement<Result>(
    request: ApiRequest<Result>,
  ): Promise<Result> {
    try {
      return await sendUnlessClosed(request);
    } catch (error) {
      const {purchase} = stores.entitlement.getValue();
      if (
        hasErrorCode(error, 'entitlementRequired') &&
        purchase !== null &&
        (await verifyEntitlement(purchase))
      ) {
        return sendUnlessClosed(request);
      }
      throw error;
    }
  }

  return {
    ...createItemEndpoints(sendWithEntitlement),
    verifyEntitlement,
    closeClient: () => abortController.abort(),
    async deleteAccount() {
      abortController.abort();
      try {
        if (session.hasAccount()) {
          await sendAuthenticated({method: 'DELETE', url: '/users/me'});
        }
      } catch (error) {
        abortController = new AbortController();
        throw error;
      }
    },
  };
}
