import type {Services} from '../../../../src/types/services';
import {
  createFakeBilling,
  type StoreOwnership,
} from '../../../fakes/createFakeBilling';
import {
  createFakeServices,
  type FakeServices,
} from '../../../fakes/createFakeServices';
import {createTemporaryJpeg, getCameraImageUrl} from '../cameraImage';
import {createPreviewCamera} from '../components/createPreviewCamera';
import {PreviewDateTimePicker} from '../components/PreviewDateTimePicker';
import type {SystemSheetContent} from '../components/SystemSheet';
import {createStoredObservable} from '../phoneStorage';
import type {SettingsStore} from '../settingsStore';
import {createPreviewFaceDetector} from './createPreviewFaceDetector';
import {createPreviewHttpTransport} from './createPreviewHttpTransport';
import {createPreviewLayoutDirection} from './createPreviewLayoutDirection';
import {createPreviewLocation} from './createPreviewLocation';
import {
  createPreviewNotifications,
  type PreviewNotifications,
} from './createPreviewNotifications';
import {createPreviewPermissions} from './createPreviewPermissions';
import {
  createPreviewSecureStorage,
  createPreviewStorage,
} from './createPreviewStorage';
import {createPreviewTextRecognizer} from './createPreviewTextRecognizer';
import {loadPreviewPhotoFiles} from './loadPreviewPhotoFiles';

type ControlledFakes = Pick<
  FakeServices,
  | 'backgroundFetch'
  | 'billing'
  | 'haptics'
  | 'links'
  | 'locationProvider'
  | 'permissions'
  | 'screenReader'
  | 'sharing'
  | 'wakeLock'
>;

export type PreviewServices = Services &
  ControlledFakes & {notifications: PreviewNotifications};

interface PreviewServicesOptions {
  settings: SettingsStore;
  apiUrl: string | null;
  showSheet(content: SystemSheetContent): void;
}

export async function createPreviewServices({
  settings,
  apiUrl,
  showSheet,
}: PreviewServicesOptions): Promise<PreviewServices> {
  const fakes = createFakeServices();
  const clock = {
    getNowMs: () => Date.now() + settings.getValue().clockOffsetMs,
  };
  const permissions = createPreviewPermissions(settings);
  const billing = createFakeBilling(
    clock,
    createStoredObservable<StoreOwnership | null>('storeOwnership', null),
  );

  settings.watchSetting('storeOutcome', billing.setOutcome);
  settings.watchSetting('isOnline', fakes.networkMonitor.setConnected);
  settings.watchSetting('isForeground', fakes.appLifecycle.setForeground);

  return {
    ...fakes,
    appLifecycle: {
      ...fakes.appLifecycle,
      restartApp: () => window.location.reload(),
    },
    billing,
    CameraPreview: createPreviewCamera(settings),
    clock,
    DateTimePicker: PreviewDateTimePicker,
    faceDetector: createPreviewFaceDetector(),
    httpTransport: createPreviewHttpTransport(settings, apiUrl),
    layoutDirection: createPreviewLayoutDirection(),
    links: {
      ...fakes.links,
      openUrl(url) {
        showSheet({title: 'Another app', text: url});
        return fakes.links.openUrl(url);
      },
    },
    locationProvider: createPreviewLocation(settings, clock),
    notifications: createPreviewNotifications(settings, clock),
    permissions: {
      ...permissions,
      openSettings() {
        showSheet({
          title: 'System settings',
          text: 'Use the controls beside the phone.',
        });
        return permissions.openSettings();
      },
    },
    photoFiles: await loadPreviewPhotoFiles(),
    photoPicker: {
      pickPhoto: () =>
        createTemporaryJpeg(getCameraImageUrl(settings.getValue().cameraImage)),
    },
    photoResizer: {resizePhoto: createTemporaryJpeg},
    secureStorage: createPreviewSecureStorage(),
    sharing: {
      ...fakes.sharing,
      shareText(text) {
        showSheet({title: 'Share sheet', text});
        return fakes.sharing.shareText(text);
      },
    },
    storage: createPreviewStorage(),
    textRecognizer: createPreviewTextRecognizer(),
  };
}
