import {randomUUID} from 'node:crypto';
import type {AppContext} from '../context';
import {ApiError} from '../http/ApiError';
import {addDays} from '../time';
import type {EncodedPhoto} from './photoStore';
import {deletePhotoRow, insertPhoto, isPhotoAvailable} from './queries';

const UNATTACHED_PHOTO_LIFETIME_DAYS = 1;

/** Deletes the files and then the rows of photos that are already expired. */
export async function deletePhotos(
  {pool, photoStore}: AppContext,
  photoIds: string[],
): Promise<void> {
  for (const photoId of photoIds) {
    await photoStore.deletePhoto(photoId);
    await deletePhotoRow(pool, photoId);
  }
}

/** Returns the new photo's id. The row is inserted before the files exist. */
export async function savePhoto(
  context: AppContext,
  ownerId: string,
  photo: EncodedPhoto,
): Promise<string> {
  const id = randomUUID();
  const now = context.clock.now();
  const expiresAt = addDays(now, UNATTACHED_PHOTO_LIFETIME_DAYS);
  await insertPhoto(context.pool, {id, ownerId, expiresAt});
  await context.photoStore.writePhoto(id, photo);

  if (!(await isPhotoAvailable(context.pool, id, now))) {
    await deletePhotos(context, [id]);
    throw new ApiError(
      'unauthorized',
      'The account was deleted or banned during the upload',
    );
  }
  return id;
}
