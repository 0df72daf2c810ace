import FaceDetection from '@react-native-ml-kit/face-detection';
import type {FaceDetector} from '../../types/photos';
import {assertFileExists} from './photoFiles';

/** A fraction of the image's width, small enough for a person behind the item. */
const MIN_FACE_SIZE = 0.05;

/** Ignores EXIF orientation on iOS, so callers pass the resizer's output. */
export const faceDetector: FaceDetector = {
  async countFaces(imageUri) {
    // ML Kit crashes the iOS app on a bare path or a missing file.
    await assertFileExists(imageUri);
    const faces = await FaceDetection.detect(imageUri, {
      performanceMode: 'accurate',
      minFaceSize: MIN_FACE_SIZE,
    });
    return faces.length;
  },
};
