import type {FaceDetector} from '../../src/types/photos';

export interface FakeFaceDetector extends FaceDetector {
  setFaceCount(faceCount: number): void;
  setFailing(isFailing: boolean): void;
  getCheckedUris(): string[];
}

export function createFakeFaceDetector(): FakeFaceDetector {
  const checkedUris: string[] = [];
  let faceCount = 0;
  let isFailing = false;

  return {
    async countFaces(imageUri) {
      if (isFailing) {
        throw new Error(`countFaces failed: imageUri=${imageUri}`);
      }
      checkedUris.push(imageUri);
      return faceCount;
    },
    setFaceCount(value) {
      faceCount = value;
    },
    setFailing(value) {
      isFailing = value;
    },
    getCheckedUris: () => [...checkedUris],
  };
}
