import {signInRequestSchema} from '@gate-finder/common/api';
import type {Express} from 'express';
import type {AppContext} from '../context';
import {computeSha256} from '../hash';
import {parseInput} from '../http/parseInput';
import {enforceRateLimit} from '../http/rateLimits';
import {authenticateUser} from './authentication';
import {deleteAccount, signInUser} from './service';

export function addUserRoutes(app: Express, context: AppContext): void {
  app.post('/users', async (request, response) => {
    const input = parseInput(signInRequestSchema, request.body);
    const addressHash = computeSha256(request.ip ?? '').toString('base64url');
    await enforceRateLimit(context.rateLimiters.signIns, addressHash);
    response.json(await signInUser(context, input));
  });

  // Neither a ban nor the write limit prevents deleting an account.
  app.delete('/users/me', async (request, response) => {
    await deleteAccount(context, await authenticateUser(context, request));
    response.sendStatus(204);
  });
}
