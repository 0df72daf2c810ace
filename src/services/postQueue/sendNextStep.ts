import {
  addChanges,
  confirmPost,
  type QueuedFoundPost,
  type QueuedLostPost,
  type QueuedPost,
} from '../../model/items/queuedPost';
import type {AccountDependencies} from '../account/accountDependencies';
import {ApiError, hasErrorCode, ignoreNotFound} from '../api/ApiError';
import type {Store} from '../storage/store';
import {writeQueuedPost} from './writeQueue';

function removeItem<Item extends {id: string}>(
  store: Store<Item[]>,
  id: string,
): Promise<void> {
  return store.updateValue(items => items.filter(item => item.id !== id));
}

function upsertItem<Item extends {id: string}>(
  store: Store<Item[]>,
  item: Item,
): Promise<void> {
  return store.updateValue(items => [
    item,
    ...items.filter(({id}) => id !== item.id),
  ]);
}

async function sendDeletion(
  dependencies: AccountDependencies,
  post: QueuedPost,
): Promise<void> {
  const {apiClient, stores} = dependencies;
  const {id} = post.item;
  if (post.kind === 'found') {
    await apiClient.deleteFoundItem(id).catch(ignoreNotFound);
    await removeItem(stores.ownFoundItems, id);
  } else {
    await apiClient.deleteLostItem(id).catch(ignoreNotFound);
    await removeItem(stores.ownLostItems, id);
  }
  await writeQueuedPost(dependencies, post, () => null);
}

async function sendPhoto(
  dependencies: AccountDependencies,
  post: QueuedFoundPost,
): Promise<void> {
  const {apiClient, services} = dependencies;
  const {photoFileName} = post;
  const photo =
    photoFileName &&
    (await services.photoFiles.createUploadPart(photoFileName));
  if (!photo) {
    throw new ApiError(
      'refused',
      'photoMissing',
      `File is absent: photoFileName=${photoFileName}`,
    );
  }
  const {photoId} = await apiClient.uploadPhoto(photo);
  await writeQueuedPost(dependencies, post, current =>
    current.photoFileName === photoFileName
      ? addChanges(current, {photoId})
      : current,
  );
}

// A repeated POST returns the item as it was first stored, so only the fields in
// its response count as applied. A PATCH applies every field that it carries.
async function sendFoundPost(
  dependencies: AccountDependencies,
  post: QueuedFoundPost,
  photoId: string,
): Promise<void> {
  const {apiClient, stores} = dependencies;
  const {changes} = post;
  const isEdit = post.creation === 'confirmed';
  const item = isEdit
    ? await apiClient.updateFoundItem(post.item.id, {
        ...changes,
        photoId: changes.photoId ?? undefined,
      })
    : await apiClient.createFoundItem({...post.item, ...changes, photoId});
  await upsertItem(stores.ownFoundItems, item);
  await writeQueuedPost(dependencies, post, current =>
    confirmPost(current, item, isEdit ? changes : item),
  );
}

async function sendLostPost(
  dependencies: AccountDependencies,
  post: QueuedLostPost,
): Promise<void> {
  const {apiClient, stores} = dependencies;
  const {changes} = post;
  const isEdit = post.creation === 'confirmed';
  const item = isEdit
    ? await apiClient.updateLostItem(post.item.id, changes)
    : await apiClient.createLostItem({...post.item, ...changes});
  await upsertItem(stores.ownLostItems, item);
  await writeQueuedPost(dependencies, post, current =>
    confirmPost(current, item, isEdit ? changes : item),
  );
}

/** Stored before the first POST, so that a later deletion is sent to the server too. */
function markAttempted(
  dependencies: AccountDependencies,
  post: QueuedPost,
): Promise<void> {
  return writeQueuedPost(dependencies, post, current => ({
    ...current,
    creation: 'attempted' as const,
  }));
}

function runStep(
  dependencies: AccountDependencies,
  post: QueuedPost,
): Promise<void> {
  if (post.isDeleted) {
    return sendDeletion(dependencies, post);
  }
  if (post.kind === 'lost') {
    return post.creation === 'unsent'
      ? markAttempted(dependencies, post)
      : sendLostPost(dependencies, post);
  }
  const {photoId} = {...post.item, ...post.changes};
  if (photoId === null) {
    return sendPhoto(dependencies, post);
  }
  return post.creation === 'unsent'
    ? markAttempted(dependencies, post)
    : sendFoundPost(dependencies, post, photoId);
}

/**
 * Sends at most one request for `post`, and stores its result or its refusal.
 * Every step is safe to repeat. Rejects when the step should be retried later.
 */
export async function sendNextStep(
  dependencies: AccountDependencies,
  post: QueuedPost,
): Promise<void> {
  try {
    await runStep(dependencies, post);
  } catch (error) {
    if (post.kind === 'found' && hasErrorCode(error, 'photoNotFound')) {
      await writeQueuedPost(dependencies, post, current =>
        addChanges(current, {photoId: null}),
      );
      throw error;
    }
    if (!(error instanceof ApiError) || error.kind !== 'refused') {
      throw error;
    }
    // An edit made during the request may have removed the cause.
    await writeQueuedPost(dependencies, post, current =>
      current === post ? {...current, refusalCode: error.code} : current,
    );
  }
}
