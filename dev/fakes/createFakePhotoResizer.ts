import type {PhotoResizer} from '../../src/types/photos';
import {createFakePhotoFiles} from './createFakePhotoFiles';

export interface ResizedPhoto {
  imageUri: string;
  maxEdgePx: number;
  resizedUri: string;
}

export interface FakePhotoResizer extends PhotoResizer {
  setFailing(isFailing: boolean): void;
  getResizedPhotos(): ResizedPhoto[];
}

export function createFakePhotoResizer(
  photoFiles = createFakePhotoFiles(),
): FakePhotoResizer {
  const resizedPhotos: ResizedPhoto[] = [];
  let isFailing = false;

  return {
    async resizePhoto(imageUri, maxEdgePx) {
      if (isFailing) {
        throw new Error(`resizePhoto failed: imageUri=${imageUri}`);
      }
      const resizedUri = photoFiles.createTemporaryFile('resized');
      resizedPhotos.push({imageUri, maxEdgePx, resizedUri});
      return resizedUri;
    },
    setFailing(value) {
      isFailing = value;
    },
    getResizedPhotos: () => [...resizedPhotos],
  };
}
