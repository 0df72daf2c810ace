import {alertsQuerySchema, updateAlertSchema} from '@gate-finder/common/api';
import type {Express} from 'express';
import type {AppContext} from '../context';
import {createNotFoundError} from '../http/ApiError';
import {sendPage} from '../http/pagination';
import {parseIdParameter, parseInput, parseQuery} from '../http/parseInput';
import {getLostItem} from '../lost/service';
import {authorizeWrite, getTokenHash} from '../users/authentication';
import {runMatchingTransaction} from './matching';
import {
  findAlert,
  listAlerts,
  setAlertSeen,
  setLostItemAlertsSeen,
} from './queries';

/** Longer than the time between an alert's `createdAt` and its commit. */
const POLL_OVERLAP_MS = 60_000;

export function addAlertRoutes(app: Express, context: AppContext): void {
  const {pool, clock} = context;

  app.get('/alerts', async (request, response) => {
    const tokenHash = getTokenHash(request);
    const query = parseQuery(alertsQuerySchema, request);
    const now = clock.now();
    const page = await listAlerts(pool, tokenHash, query, now);
    const nextSince = new Date(now.getTime() - POLL_OVERLAP_MS).toISOString();
    sendPage(response, {...page, nextSince});
  });

  app.patch('/alerts/:id', async (request, response) => {
    const userId = await authorizeWrite(context, request);
    const id = parseIdParameter(request);
    const {seen} = parseInput(updateAlertSchema, request.body);
    const alert = await findAlert(pool, userId, id, clock.now());
    if (!alert) {
      throw createNotFoundError('Alert', id);
    }
    await setAlertSeen(pool, alert.id, seen);
    response.json({...alert, seen});
  });

  app.patch('/lost/:id/alerts', async (request, response) => {
    const userId = await authorizeWrite(context, request);
    const id = parseIdParameter(request);
    const {seen} = parseInput(updateAlertSchema, request.body);
    // The lock prevents a deadlock with an edit that rewrites the same rows.
    await runMatchingTransaction(context, 'shared', async client => {
      const lostItem = await getLostItem(client, userId, id, clock.now());
      await setLostItemAlertsSeen(client, lostItem.id, seen);
    });
    response.sendStatus(204);
  });
}
