import {del, entries, get, set} from 'idb-keyval';
import type {PhotoFiles} from '../../../../src/types/photos';
import {photoStore} from '../installation';

/** A URI that fails to decode, as that of an absent file does. */
const ABSENT_PHOTO_URI = 'data:,';

/** Keeps photos in IndexedDB. `getPhotoUri` is synchronous, so all are loaded first. */
export async function loadPreviewPhotoFiles(): Promise<PhotoFiles> {
  const storedPhotos = await entries<string, Blob>(photoStore);
  const uriByFileName = new Map(
    storedPhotos.map(([fileName, blob]) => [
      fileName,
      URL.createObjectURL(blob),
    ]),
  );

  return {
    async persistPhoto(temporaryUri, fileName) {
      const blob = await (await fetch(temporaryUri)).blob();
      await set(fileName, blob, photoStore);
      uriByFileName.set(fileName, URL.createObjectURL(blob));
    },
    getPhotoUri: fileName => uriByFileName.get(fileName) ?? ABSENT_PHOTO_URI,
    listPhotos: async () => [...uriByFileName.keys()],
    async deletePhoto(fileName) {
      await del(fileName, photoStore);
      uriByFileName.delete(fileName);
    },
    deleteTemporaryFile: async temporaryUri =>
      URL.revokeObjectURL(temporaryUri),
    createUploadPart: async fileName =>
      (await get<Blob>(fileName, photoStore)) ?? null,
  };
}
