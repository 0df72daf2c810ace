import {randomUUID} from 'node:crypto';
import type {
  createLostItemSchema,
  LostItem,
  UpdateLostItemRequest,
} from '@gate-finder/common/api';
import type {z} from 'zod';
import {runMatchingTransaction, syncAlerts} from '../alerts/matching';
import type {AppContext} from '../context';
import type {Queryable} from '../database/query';
import {resolveDoorwayId} from '../doorways';
import {ApiError, createNotFoundError} from '../http/ApiError';
import {findLostItem} from './readQueries';
import {
  assertBelowOpenItemLimit,
  assertEntitlement,
  normalizeLostAt,
} from './rules';
import {
  insertLostItem,
  markLostItemDeleted,
  resetClosingTime,
  updateLostItemRow,
  type LostItemFields,
} from './writeQueries';

export async function getLostItem(
  database: Queryable,
  userId: string,
  id: string,
  now: Date,
): Promise<LostItem> {
  const item = await findLostItem(database, userId, id, now);
  if (!item) {
    throw createNotFoundError('Lost item', id);
  }
  return item;
}

function normalizeFields(item: LostItemFields, now: Date): LostItemFields {
  return {
    ...item,
    doorwayId:
      item.doorwayId && resolveDoorwayId(item.doorwayId, item.mosqueId),
    lostAt: normalizeLostAt(item.lostAt, now),
  };
}

export function createLostItem(
  context: AppContext,
  userId: string,
  input: z.output<typeof createLostItemSchema>,
): Promise<{item: LostItem; isNew: boolean}> {
  const id = input.id ?? randomUUID();
  return runMatchingTransaction(context, 'exclusive', async client => {
    const now = context.clock.now();
    const storedItem = await findLostItem(client, userId, id, now, {
      includeDeleted: true,
    });
    if (storedItem) {
      return {item: storedItem, isNew: false};
    }

    await assertEntitlement(client, userId);
    await assertBelowOpenItemLimit(client, userId, now);
    const fields = normalizeFields({...input, id, status: 'open'}, now);
    if (!(await insertLostItem(client, userId, fields, now))) {
      throw new ApiError('idConflict', `id=${id} is already in use`);
    }
    await syncAlerts(client, 'lost', fields, context.clock);
    return {item: await getLostItem(client, userId, id, now), isNew: true};
  });
}

/** Resolving or closing an item needs no entitlement. */
export function updateLostItem(
  context: AppContext,
  userId: string,
  id: string,
  changes: UpdateLostItemRequest,
): Promise<LostItem> {
  return runMatchingTransaction(context, 'exclusive', async client => {
    const now = context.clock.now();
    const previous = await getLostItem(client, userId, id, now);
    const fields = normalizeFields({...previous, ...changes}, now);
    if (fields.status === 'open') {
      await assertEntitlement(client, userId);
    }
    if (fields.status === 'open' && previous.status !== 'open') {
      await assertBelowOpenItemLimit(client, userId, now);
      await resetClosingTime(client, id, now);
    }
    await updateLostItemRow(client, fields);
    await syncAlerts(client, 'lost', fields, context.clock);
    return getLostItem(client, userId, id, now);
  });
}

export async function deleteLostItem(
  context: AppContext,
  userId: string,
  id: string,
): Promise<void> {
  const isDeleted = await runMatchingTransaction(context, 'exclusive', client =>
    markLostItemDeleted(client, userId, id),
  );
  if (!isDeleted) {
    throw createNotFoundError('Lost item', id);
  }
}
