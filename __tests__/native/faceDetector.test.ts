import {exists} from '@dr.pogodin/react-native-fs';
import FaceDetection from '@react-native-ml-kit/face-detection';
import {faceDetector} from '../../src/services/native/faceDetector';

jest.mock('@dr.pogodin/react-native-fs', () => ({exists: jest.fn()}));
jest.mock('@react-native-ml-kit/face-detection', () => ({detect: jest.fn()}));

const PHOTO_URI = 'file:///cache/photo.jpg';

beforeEach(() => {
  jest.resetAllMocks();
  exists.mockResolvedValue(true);
  FaceDetection.detect.mockResolvedValue([]);
});

it('detects small faces in accurate mode', async () => {
  await faceDetector.countFaces(PHOTO_URI);

  expect(FaceDetection.detect).toHaveBeenCalledWith(PHOTO_URI, {
    performanceMode: 'accurate',
    minFaceSize: 0.05,
  });
});

it.each([0, 2])('counts %d faces', async faceCount => {
  FaceDetection.detect.mockResolvedValue(Array(faceCount).fill({}));

  expect(await faceDetector.countFaces(PHOTO_URI)).toBe(faceCount);
});

it('rejects when detection fails', async () => {
  FaceDetection.detect.mockRejectedValue(new Error('Face detection failed'));

  await expect(faceDetector.countFaces(PHOTO_URI)).rejects.toThrow(
    'Face detection failed',
  );
});

it('rejects a missing file before ML Kit reads it', async () => {
  exists.mockResolvedValue(false);

  await expect(faceDetector.countFaces(PHOTO_URI)).rejects.toThrow(
    'file does not exist',
  );
  expect(FaceDetection.detect).not.toHaveBeenCalled();
});

it('rejects a bare path before ML Kit reads it', async () => {
  await expect(faceDetector.countFaces('/cache/photo.jpg')).rejects.toThrow(
    'must start with file://',
  );
  expect(FaceDetection.detect).not.toHaveBeenCalled();
});
