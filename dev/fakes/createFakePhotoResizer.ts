import type {PhotoResizer} from '../../src/types/photos';
import {createFakePhotoFiles} from './createFakePhotoFiles';

export interface FakePhotoResizer extends PhotoResizer {
  setFailing(isFailing: boolean): void;
}

export function createFakePhotoResizer(
  photoFiles = createFakePhotoFiles(),
): FakePhotoResizer {
  let isFailing = false;

  return {
    async resizePhoto(imageUri) {
      if (isFailing) {
        throw new Error(`resizePhoto failed: imageUri=${imageUri}`);
      }
      return photoFiles.createTemporaryFile('resized');
    },
    setFailing(value) {
      isFailing = value;
    },
  };
}
