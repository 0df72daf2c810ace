import type {Billing} from './billing';
import type {
  AppLifecycle,
  CameraPreviewComponent,
  Clock,
  DateTimePickerComponent,
  Haptics,
  IdGenerator,
  LayoutDirection,
  Links,
  LocationProvider,
  Permissions,
  ScreenReader,
  Sharing,
  TextRecognizer,
  WakeLock,
} from './device';
import type {BackgroundFetch, HttpTransport, NetworkMonitor} from './network';
import type {Notifications} from './notifications';
import type {
  FaceDetector,
  PhotoFiles,
  PhotoPicker,
  PhotoResizer,
} from './photos';
import type {KeyValueStorage, SecureStorage} from './storage';

/** Every device capability that the app uses. An entry point passes them to `App`. */
export interface Services {
  appLifecycle: AppLifecycle;
  backgroundFetch: BackgroundFetch;
  billing: Billing;
  CameraPreview: CameraPreviewComponent;
  clock: Clock;
  DateTimePicker: DateTimePickerComponent;
  faceDetector: FaceDetector;
  haptics: Haptics;
  httpTransport: HttpTransport;
  idGenerator: IdGenerator;
  layoutDirection: LayoutDirection;
  links: Links;
  locationProvider: LocationProvider;
  networkMonitor: NetworkMonitor;
  notifications: Notifications;
  permissions: Permissions;
  photoFiles: PhotoFiles;
  photoPicker: PhotoPicker;
  photoResizer: PhotoResizer;
  screenReader: ScreenReader;
  secureStorage: SecureStorage;
  sharing: Sharing;
  storage: KeyValueStorage;
  textRecognizer: TextRecognizer;
  wakeLock: WakeLock;
}
