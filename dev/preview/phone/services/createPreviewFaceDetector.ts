import type * as FaceApi from '@vladmandic/face-api';
import type {FaceDetector} from '../../../../src/types/photos';
import {drawImage} from '../../drawImage';

const PACKAGE_URL = '/vendor/@vladmandic/face-api';

/** The global that the script defines. Its typings omit `tf.setBackend`. */
declare const faceapi: typeof FaceApi & {
  tf: {setBackend(name: string): Promise<boolean>};
};

function loadScript(url: string): Promise<unknown> {
  return new Promise((resolve, reject) => {
    const script = document.createElement('script');
    script.src = url;
    script.onload = resolve;
    script.onerror = () =>
      reject(new Error(`Script failed to load: url=${url}`));
    document.head.append(script);
  });
}

/** The library is 1.3 MB, so it loads on first use and stays out of the bundle. */
async function loadDetector(): Promise<void> {
  await loadScript(`${PACKAGE_URL}/dist/face-api.js`);
  // Headless Chromium has no GPU for the default WebGL backend.
  await faceapi.tf.setBackend('cpu');
  await faceapi.nets.tinyFaceDetector.loadFromUri(`${PACKAGE_URL}/model`);
}

export function createPreviewFaceDetector(): FaceDetector {
  let loadPromise: Promise<void> | undefined;

  return {
    async countFaces(imageUri) {
      loadPromise ??= loadDetector();
      await loadPromise;
      const detections = await faceapi.detectAllFaces(
        await drawImage(imageUri),
        new faceapi.TinyFaceDetectorOptions(),
      );
      return detections.length;
    },
  };
}
