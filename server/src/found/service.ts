import {randomUUID} from 'node:crypto';
import {
  FOUND_ITEM_LIFETIME_DAYS,
  type createFoundItemSchema,
  type FoundItem,
  type UpdateFoundItemRequest,
} from '@gate-finder/common/api';
import type {PoolClient} from 'pg';
import type {z} from 'zod';
import {runMatchingTransaction, syncAlerts} from '../alerts/matching';
import type {AppContext} from '../context';
import {resolveDoorwayId} from '../doorways';
import {ApiError, createNotFoundError} from '../http/ApiError';
import {expirePhoto, markPhotoAttached} from '../photos/queries';
import {deletePhotos} from '../photos/service';
import {addDays} from '../time';
import {lockOwnFoundItem} from './readQueries';
import {
  insertFoundItem,
  unpublishFoundItems,
  updateFoundItemRow,
} from './writeQueries';

/** Makes the photo expire together with its item. */
async function attachPhoto(
  client: PoolClient,
  ownerId: string,
  item: FoundItem,
  now: Date,
): Promise<void> {
  const expiresAt = addDays(new Date(item.createdAt), FOUND_ITEM_LIFETIME_DAYS);
  const photo = {id: item.photoId, ownerId, expiresAt};
  if (!(await markPhotoAttached(client, photo, now))) {
    throw new ApiError(
      'photoNotFound',
      `photoId=${photo.id} is not an unattached photo of the caller`,
    );
  }
}

async function lockExistingItem(
  client: PoolClient,
  userId: string,
  id: string,
  now: Date,
): Promise<FoundItem> {
  const stored = await lockOwnFoundItem(client, userId, id, now);
  if (!stored || stored.isDeleted) {
    throw createNotFoundError('Found item', id);
  }
  return stored.item;
}

export async function createFoundItem(
  context: AppContext,
  userId: string,
  input: z.output<typeof createFoundItemSchema>,
): Promise<{item: FoundItem; isNew: boolean}> {
  const doorwayId = resolveDoorwayId(input.doorwayId, input.mosqueId);
  return runMatchingTransaction(context, 'shared', async client => {
    const now = context.clock.now();
    const item: FoundItem = {
      ...input,
      id: input.id ?? randomUUID(),
      doorwayId,
      status: 'waiting',
      createdAt: now.toISOString(),
      isOwn: true,
    };
    if (await insertFoundItem(client, userId, item)) {
      await attachPhoto(client, userId, item, now);
      await syncAlerts(client, 'found', item, context.clock);
      return {item, isNew: true};
    }

    const stored = await lockOwnFoundItem(client, userId, item.id, now);
    if (!stored) {
      throw new ApiError('idConflict', `id=${item.id} is already in use`);
    }
    return {item: stored.item, isNew: false};
  });
}

export function updateFoundItem(
  context: AppContext,
  userId: string,
  id: string,
  changes: UpdateFoundItemRequest,
): Promise<FoundItem> {
  return runMatchingTransaction(context, 'shared', async client => {
    const now = context.clock.now();
    const previous = await lockExistingItem(client, userId, id, now);
    if (previous.status === 'removed') {
      throw new ApiError('itemRemoved', `Found item is removed: id=${id}`);
    }
    const item = {...previous, ...changes};
    item.doorwayId = resolveDoorwayId(item.doorwayId, item.mosqueId);
    if (item.photoId !== previous.photoId) {
      await attachPhoto(client, userId, item, now);
      await expirePhoto(client, previous.photoId);
    }
    await updateFoundItemRow(client, item);
    await syncAlerts(client, 'found', item, context.clock);
    return item;
  });
}

export async function deleteFoundItem(
  context: AppContext,
  userId: string,
  id: string,
): Promise<void> {
  const photoIds = await runMatchingTransaction(
    context,
    'shared',
    async client => {
      await lockExistingItem(client, userId, id, context.clock.now());
      return unpublishFoundItems(client, [id], 'deleted');
    },
  );
  await deletePhotos(context, photoIds);
}
