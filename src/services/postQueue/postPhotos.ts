import type {FormPhoto} from '../../model/items/postForms';
import type {Services} from '../../types/services';
import type {AccountDependencies} from '../account/accountDependencies';

/** Saved gates keep their photos in the same directory, under another prefix. */
const FILE_NAME_PREFIX = 'post-';
const PHOTO_MAX_EDGE_PX = 1280;

/**
 * Resizes the temporary file `imageUri`, checks the result for faces, and stores
 * that same file for the upload. Leaves no temporary file, and never rejects.
 */
export async function preparePostPhoto(
  {faceDetector, idGenerator, photoFiles, photoResizer}: Services,
  imageUri: string,
): Promise<FormPhoto> {
  const temporaryUris = [imageUri];
  try {
    const resizedUri = await photoResizer.resizePhoto(
      imageUri,
      PHOTO_MAX_EDGE_PX,
    );
    temporaryUris.push(resizedUri);
    if ((await faceDetector.countFaces(resizedUri)) !== 0) {
      return {status: 'photoShowsFace', fileName: null};
    }
    const fileName = `${FILE_NAME_PREFIX}${idGenerator.createUuid()}.jpg`;
    await photoFiles.persistPhoto(resizedUri, fileName);
    return {status: 'accepted', fileName};
  } catch {
    return {status: 'photoCheckFailed', fileName: null};
  } finally {
    await Promise.all(
      temporaryUris.map(uri => photoFiles.deleteTemporaryFile(uri)),
    );
  }
}

/** Deletes those of `fileNames` that are post photos and belong to no queued post. */
export async function deleteUnusedPostPhotos(
  {services, stores}: Omit<AccountDependencies, 'apiClient'>,
  fileNames: string[],
): Promise<void> {
  const usedFileNames = listQueuedPhotos(stores);
  await Promise.allSettled(
    fileNames
      .filter(
        name =>
          name.startsWith(FILE_NAME_PREFIX) && !usedFileNames.includes(name),
      )
      .map(name => services.photoFiles.deletePhoto(name)),
  );
}

export function listQueuedPhotos({
  postQueue,
}: AccountDependencies['stores']): string[] {
  return postQueue
    .getValue()
    .flatMap(post => (post.kind === 'found' ? (post.photoFileName ?? []) : []));
}
