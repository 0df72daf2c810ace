import type {PermissionName, PermissionStatus} from '../../src/types/device';
import type {
  LocalNotification,
  ScheduledNotification,
} from '../../src/types/notifications';
import type {Services} from '../../src/types/services';
import type {StoreOutcome} from '../fakes/createFakeBilling';
import type {PhonePosition} from './phonePosition';
import type {WalkDirection} from './phoneSettings';
import type {CameraImage} from './sampleImages';

/** What the app has asked of the phone. Only notifications outlive a restart. */
export interface PhoneActivity {
  sharedTexts: string[];
  openedUrls: string[];
  announcements: string[];
  hapticPulseCount: number;
  activeWakeLockCount: number;
  activeWatchCount: number;
  openSettingsCount: number;
  displayedNotifications: LocalNotification[];
  scheduledNotifications: ScheduledNotification[];
}

/** The controls that the panel and the test harness share. */
export interface PhoneControls {
  /** Ends a walk and delivers a fix at once. */
  setPosition(position: PhonePosition): void;
  /** Walks from doorway to doorway along the nearest ring. */
  setWalkDirection(direction: WalkDirection): void;
  setAccuracy(accuracyM: number): void;
  setOnline(isOnline: boolean): void;
  /** Leaves the app and returns to it, as a visit to the system settings does. */
  setPermission(name: PermissionName, status: PermissionStatus): void;
  setPromptAnswer(status: PermissionStatus): void;
  /** Sets what the camera sees and what the photo picker returns. */
  setCameraImage(image: CameraImage): void;
  setStoreOutcome(outcome: StoreOutcome): void;
  completePendingPurchase(): void;
  /** Leaves the store account with no purchase to restore. */
  clearStoreOwnership(): void;
  /** The clock keeps running from `nowMs`. */
  setClock(nowMs: number): void;
  advanceClock(durationMs: number): void;
  getNowMs(): number;
  setForeground(isForeground: boolean): void;
  runBackgroundTask(): Promise<void>;
  openLink(url: string): void;
  /** Takes effect at the next launch. */
  scheduleFontScale(fontScale: number): void;
  /** Erases the app's data at the next launch. */
  scheduleReinstall(): void;
  getActivity(): PhoneActivity;
  /** Resolves once no text moves or fades, and every image has loaded. */
  waitForStableScreen(): Promise<void>;
  /** Waits until the screen is stable, and lists its accessibility violations. */
  auditScreen(): Promise<string[]>;
}

declare global {
  interface Window {
    /** Set by the phone page once the app has been launched. */
    phoneControls?: PhoneControls;
    /** The services that the app received, for tests of the stand-ins. */
    phoneServices?: Services;
  }
}
