import type {Request} from 'express';
import type {AppContext} from '../context';
import {computeSha256} from '../hash';
import {ApiError} from '../http/ApiError';
import {enforceRateLimit} from '../http/rateLimits';
import {findUserId, isUserBanned} from './queries';

/** Returns the id of the user whose bearer token the request carries. */
export async function authenticateUser(
  context: AppContext,
  request: Request,
): Promise<string> {
  const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  const userId =
    token && (await findUserId(context.pool, computeSha256(token)));
  if (!userId) {
    throw new ApiError(
      'unauthorized',
      'The bearer token is missing or unknown',
      {'WWW-Authenticate': 'Bearer'},
    );
  }
  return userId;
}

/** `authenticateUser`, and counts the request against the user's write limit. */
export async function authorizeWrite(
  context: AppContext,
  request: Request,
): Promise<string> {
  const userId = await authenticateUser(context, request);
  await enforceRateLimit(context.rateLimiters.writes, userId);
  return userId;
}

/** `authorizeWrite` for content that others see, which a ban forbids. */
export async function authorizePublicWrite(
  context: AppContext,
  request: Request,
): Promise<string> {
  const userId = await authorizeWrite(context, request);
  if (await isUserBanned(context.pool, userId)) {
    throw new ApiError('accountBanned', 'The account is banned from posting');
  }
  return userId;
}
