import {hasRows, queryIds, queryRows, type Queryable} from '../database/query';

interface Photo {
  id: string;
  ownerId: string;
  expiresAt: Date;
}

export async function insertPhoto(
  database: Queryable,
  photo: Photo,
): Promise<void> {
  await queryRows(
    database,
    'INSERT INTO photos (id, owner_id, expires_at) VALUES ($1, $2, $3)',
    [photo.id, photo.ownerId, photo.expiresAt],
  );
}

export function isPhotoAvailable(
  database: Queryable,
  photoId: string,
  now: Date,
): Promise<boolean> {
  return hasRows(
    database,
    'SELECT 1 FROM photos WHERE id = $1 AND expires_at > $2',
    [photoId, now],
  );
}

/** Returns false unless the photo is the owner's, unattached and unexpired. */
export function markPhotoAttached(
  database: Queryable,
  photo: Photo,
  now: Date,
): Promise<boolean> {
  return hasRows(
    database,
    `UPDATE photos SET is_attached = true, expires_at = $3
     WHERE id = $1 AND owner_id = $2 AND NOT is_attached AND expires_at > $4
     RETURNING id`,
    [photo.id, photo.ownerId, photo.expiresAt, now],
  );
}

/** Stops serving the photo. If its files outlive a crash, the job deletes them. */
export async function expirePhoto(
  database: Queryable,
  photoId: string,
): Promise<void> {
  await queryRows(
    database,
    "UPDATE photos SET expires_at = '-infinity' WHERE id = $1",
    [photoId],
  );
}

/** `expirePhoto` for every photo of a user. Returns their ids. */
export function expireUserPhotos(
  database: Queryable,
  userId: string,
): Promise<string[]> {
  return queryIds(
    database,
    "UPDATE photos SET expires_at = '-infinity' WHERE owner_id = $1 RETURNING id",
    [userId],
  );
}

export async function deletePhotoRow(
  database: Queryable,
  photoId: string,
): Promise<void> {
  await queryRows(database, 'DELETE FROM photos WHERE id = $1', [photoId]);
}
