import {
  access,
  constants,
  mkdir,
  readFile,
  rename,
  rm,
  writeFile,
} from 'node:fs/promises';
import path from 'node:path';

export const PHOTO_SIZES = ['full', 'thumbnail'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];
export type EncodedPhoto = Record<PhotoSize, Buffer>;

export interface PhotoStore {
  writePhoto(photoId: string, photo: EncodedPhoto): Promise<void>;
  /** Resolves to undefined when the file does not exist. */
  readPhoto(photoId: string, size: PhotoSize): Promise<Buffer | undefined>;
  deletePhoto(photoId: string): Promise<void>;
}

export async function createPhotoStore(directory: string): Promise<PhotoStore> {
  await mkdir(directory, {recursive: true});
  await access(directory, constants.W_OK);

  function getFilePath(photoId: string, size: PhotoSize): string {
    return path.join(directory, `${photoId}.${size}.jpg`);
  }

  return {
    async writePhoto(photoId, photo) {
      for (const size of PHOTO_SIZES) {
        const filePath = getFilePath(photoId, size);
        await writeFile(`${filePath}.tmp`, photo[size], {flush: true});
        await rename(`${filePath}.tmp`, filePath);
      }
    },

    async readPhoto(photoId, size) {
      try {
        return await readFile(getFilePath(photoId, size));
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') {
          return undefined;
        }
        throw error;
      }
    },

    async deletePhoto(photoId) {
      for (const size of PHOTO_SIZES) {
        const filePath = getFilePath(photoId, size);
        await rm(`${filePath}.tmp`, {force: true});
        await rm(filePath, {force: true});
      }
    },
  };
}
