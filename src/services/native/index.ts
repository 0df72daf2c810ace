import {Platform} from 'react-native';
import type {Services} from '../../types/services';
import {appLifecycle} from './appLifecycle';
import {backgroundFetch} from './backgroundFetch';
import {billing} from './billing';
import {CameraPreview} from './CameraPreview';
import {AndroidDateTimePicker} from './dateTimePicker/AndroidDateTimePicker';
import {IosDateTimePicker} from './dateTimePicker/IosDateTimePicker';
import {faceDetector} from './faceDetector';
import {haptics} from './haptics';
import {httpTransport} from './httpTransport';
import {idGenerator} from './idGenerator';
import {layoutDirection} from './layoutDirection';
import {links} from './links';
import {locationProvider} from './locationProvider';
import {networkMonitor} from './networkMonitor';
import {notifications} from './notifications';
import {permissions} from './permissions';
import {photoFiles} from './photoFiles';
import {photoPicker} from './photoPicker';
import {photoResizer} from './photoResizer';
import {screenReader} from './screenReader';
import {secureStorage} from './secureStorage';
import {sharing} from './sharing';
import {storage} from './storage';
import {textRecognizer} from './textRecognizer';
import {wakeLock} from './wakeLock';

export const nativeServices: Services = {
  appLifecycle,
  backgroundFetch,
  billing,
  CameraPreview,
  clock: {getNowMs: () => Date.now()},
  DateTimePicker:
    Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
  faceDetector,
  haptics,
  httpTransport,
  idGenerator,
  layoutDirection,
  links,
  locationProvider,
  networkMonitor,
  notifications,
  permissions,
  photoFiles,
  photoPicker,
  photoResizer,
  screenReader,
  secureStorage,
  sharing,
  storage,
  textRecognizer,
  wakeLock,
};
