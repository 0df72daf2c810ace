import type {PhotoPicker} from '../../src/types/photos';
import {createFakePhotoFiles} from './createFakePhotoFiles';

export type PhotoPickerOutcome = 'picked' | 'cancelled' | 'failed';

export interface FakePhotoPicker extends PhotoPicker {
  /** The default is `picked`. */
  setOutcome(outcome: PhotoPickerOutcome): void;
}

export function createFakePhotoPicker(
  photoFiles = createFakePhotoFiles(),
): FakePhotoPicker {
  let outcome: PhotoPickerOutcome = 'picked';

  return {
    async pickPhoto(source) {
      if (outcome === 'failed') {
        throw new Error(`pickPhoto failed: source=${source}`);
      }
      return outcome === 'picked'
        ? photoFiles.createTemporaryFile('picked')
        : null;
    },
    setOutcome(value) {
      outcome = value;
    },
  };
}
