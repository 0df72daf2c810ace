import {createBlockSchema, createReportSchema} from '@gate-finder/common/api';
import type {Express} from 'express';
import type {AppContext} from '../context';
import {ApiError} from '../http/ApiError';
import {parseIdParameter, parseInput} from '../http/parseInput';
import {authorizePublicWrite, authorizeWrite} from '../users/authentication';
import {getPosterId, insertBlock, insertReport} from './queries';

function assertOtherUser(posterId: string, userId: string): void {
  if (posterId === userId) {
    throw new ApiError('invalidRequest', "The found item is the caller's own");
  }
}

export function addModerationRoutes(app: Express, context: AppContext): void {
  const {pool, clock} = context;

  app.post('/found/:id/reports', async (request, response) => {
    const reporterId = await authorizePublicWrite(context, request);
    const foundItemId = parseIdParameter(request);
    const {reason} = parseInput(createReportSchema, request.body ?? {});
    assertOtherUser(await getPosterId(pool, foundItemId), reporterId);
    await insertReport(pool, {reporterId, foundItemId, reason}, clock.now());
    response.sendStatus(204);
  });

  app.post('/users/me/blocks', async (request, response) => {
    const userId = await authorizeWrite(context, request);
    const {foundItemId} = parseInput(createBlockSchema, request.body);
    const posterId = await getPosterId(pool, foundItemId);
    assertOtherUser(posterId, userId);
    await insertBlock(pool, userId, posterId);
    response.sendStatus(204);
  });
}
