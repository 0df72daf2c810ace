import {createHmac, randomUUID} from 'node:crypto';
import type {SignInRequest, SignInResponse} from '@gate-finder/common/api';
import {runMatchingTransaction} from '../alerts/matching';
import type {AppContext} from '../context';
import {computeSha256} from '../hash';
import {expireUserPhotos} from '../photos/queries';
import {deletePhotos} from '../photos/service';
import {deleteUser, lockUser, upsertUser} from './queries';

/**
 * The token is derived and not random, so that signing in again returns the
 * same token and cannot invalidate a request that is in flight.
 */
function deriveToken(userId: string, installSecret: string): string {
  return createHmac('sha256', userId).update(installSecret).digest('base64url');
}

export async function signInUser(
  {pool, clock}: AppContext,
  {installSecret, language}: Required<SignInRequest>,
): Promise<SignInResponse> {
  const newId = randomUUID();
  const newUser = {
    id: newId,
    secretHash: computeSha256(installSecret),
    tokenHash: computeSha256(deriveToken(newId, installSecret)),
    language,
  };
  const id = await upsertUser(pool, newUser, clock.now());
  return {id, token: deriveToken(id, installSecret)};
}

export async function deleteAccount(
  context: AppContext,
  userId: string,
): Promise<void> {
  const photoIds = await runMatchingTransaction(
    context,
    'exclusive',
    async client => {
      await lockUser(client, userId);
      const expiredPhotoIds = await expireUserPhotos(client, userId);
      await deleteUser(client, userId);
      return expiredPhotoIds;
    },
  );
  await deletePhotos(context, photoIds);
  await context.rateLimiters.writes.delete(userId);
}
