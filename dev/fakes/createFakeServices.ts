import type {Services} from '../../src/types/services';
import {
  createFakeAppLifecycle,
  type FakeAppLifecycle,
} from './createFakeAppLifecycle';
import {
  createFakeBackgroundFetch,
  type FakeBackgroundFetch,
} from './createFakeBackgroundFetch';
import {createFakeBilling, type FakeBilling} from './createFakeBilling';
import {
  createFakeCameraPreview,
  type FakeCameraPreview,
} from './createFakeCameraPreview';
import {createFakeClock, type FakeClock} from './createFakeClock';
import {
  createFakeDateTimePicker,
  type FakeDateTimePicker,
} from './createFakeDateTimePicker';
import {
  createFakeFaceDetector,
  type FakeFaceDetector,
} from './createFakeFaceDetector';
import {createFakeHaptics, type FakeHaptics} from './createFakeHaptics';
import {createFakeHttpTransport} from './createFakeHttpTransport';
import {createFakeIdGenerator} from './createFakeIdGenerator';
import {
  createFakeLayoutDirection,
  type FakeLayoutDirection,
} from './createFakeLayoutDirection';
import {createFakeLinks, type FakeLinks} from './createFakeLinks';
import {
  createFakeLocationProvider,
  type FakeLocationProvider,
} from './createFakeLocationProvider';
import {
  createFakeNetworkMonitor,
  type FakeNetworkMonitor,
} from './createFakeNetworkMonitor';
import {
  createFakeNotifications,
  type FakeNotifications,
} from './createFakeNotifications';
import {
  createFakePermissions,
  type FakePermissions,
} from './createFakePermissions';
import {
  createFakePhotoFiles,
  type FakePhotoFiles,
} from './createFakePhotoFiles';
import {
  createFakePhotoPicker,
  type FakePhotoPicker,
} from './createFakePhotoPicker';
import {
  createFakePhotoResizer,
  type FakePhotoResizer,
} from './createFakePhotoResizer';
import {
  createFakeScreenReader,
  type FakeScreenReader,
} from './createFakeScreenReader';
import {
  createFakeSecureStorage,
  type FakeSecureStorage,
} from './createFakeSecureStorage';
import {createFakeSharing, type FakeSharing} from './createFakeSharing';
import {createFakeStorage, type FakeStorage} from './createFakeStorage';
import {
  createFakeTextRecognizer,
  type FakeTextRecognizer,
} from './createFakeTextRecognizer';
import {createFakeWakeLock, type FakeWakeLock} from './createFakeWakeLock';

export interface FakeServices extends Services {
  appLifecycle: FakeAppLifecycle;
  backgroundFetch: FakeBackgroundFetch;
  billing: FakeBilling;
  CameraPreview: FakeCameraPreview;
  clock: FakeClock;
  DateTimePicker: FakeDateTimePicker;
  faceDetector: FakeFaceDetector;
  haptics: FakeHaptics;
  layoutDirection: FakeLayoutDirection;
  links: FakeLinks;
  locationProvider: FakeLocationProvider;
  networkMonitor: FakeNetworkMonitor;
  notifications: FakeNotifications;
  permissions: FakePermissions;
  photoFiles: FakePhotoFiles;
  photoPicker: FakePhotoPicker;
  photoResizer: FakePhotoResizer;
  screenReader: FakeScreenReader;
  secureStorage: FakeSecureStorage;
  sharing: FakeSharing;
  storage: FakeStorage;
  textRecognizer: FakeTextRecognizer;
  wakeLock: FakeWakeLock;
}

/**
 * Returns a new phone: empty storage, permissions granted, no position fix and
 * no reachable server. Pass a previous phone's fakes to keep their state.
 */
export function createFakeServices(
  overrides: Partial<FakeServices> = {},
): FakeServices {
  const {clock = createFakeClock(), photoFiles = createFakePhotoFiles()} =
    overrides;

  return {
    appLifecycle: createFakeAppLifecycle(),
    backgroundFetch: createFakeBackgroundFetch(),
    billing: createFakeBilling(clock),
    CameraPreview: createFakeCameraPreview(photoFiles),
    clock,
    DateTimePicker: createFakeDateTimePicker(),
    faceDetector: createFakeFaceDetector(),
    haptics: createFakeHaptics(),
    httpTransport: createFakeHttpTransport(),
    idGenerator: createFakeIdGenerator(),
    layoutDirection: createFakeLayoutDirection(),
    links: createFakeLinks(),
    locationProvider: createFakeLocationProvider(),
    networkMonitor: createFakeNetworkMonitor(),
    notifications: createFakeNotifications(clock),
    permissions: createFakePermissions(),
    photoFiles,
    photoPicker: createFakePhotoPicker(photoFiles),
    photoResizer: createFakePhotoResizer(photoFiles),
    screenReader: createFakeScreenReader(),
    secureStorage: createFakeSecureStorage(),
    sharing: createFakeSharing(),
    storage: createFakeStorage(),
    textRecognizer: createFakeTextRecognizer(),
    wakeLock: createFakeWakeLock(),
    ...overrides,
  };
}
