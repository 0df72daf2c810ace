import type {PermissionStatus} from '../../src/types/device';
import type {StoreOutcome} from '../fakes/createFakeBilling';
import {
  ALL_GRANTED,
  type PermissionStatuses,
} from '../fakes/createFakePermissions';
import type {PhonePosition} from './phonePosition';
import type {CameraImage} from './sampleImages';

export const DEFAULT_PHONE_ID = '1';

export type WalkDirection = 'none' | 'clockwise' | 'counterclockwise';

/** The simulated phone's state. It outlives a restart and a reinstall of the app. */
export interface PhoneSettings {
  position: PhonePosition;
  walkDirection: WalkDirection;
  accuracyM: number;
  isOnline: boolean;
  permissions: PermissionStatuses;
  /** The status that a `requestable` permission has after its prompt. */
  promptAnswer: PermissionStatus;
  cameraImage: CameraImage;
  storeOutcome: StoreOutcome;
  /** The phone's clock minus the computer's. */
  clockOffsetMs: number;
  /** Read at launch. */
  fontScale: number;
  isForeground: boolean;
}

export const DEFAULT_SETTINGS: PhoneSettings = {
  position: 'mk-79',
  walkDirection: 'none',
  accuracyM: 8,
  isOnline: true,
  permissions: ALL_GRANTED,
  promptAnswer: 'granted',
  cameraImage: 'makkah79',
  storeOutcome: 'purchased',
  clockOffsetMs: 0,
  fontScale: 1,
  isForeground: true,
};

/** Phones share the browser's storage, each under its own prefix. */
export function getStorageKey(phoneId: string, name: string): string {
  return `phone${phoneId}/${name}`;
}

export function getSettingsKey(phoneId: string): string {
  return getStorageKey(phoneId, 'settings');
}

export function parseSettings(json: string | null): PhoneSettings {
  return {...DEFAULT_SETTINGS, ...JSON.parse(json ?? '{}')};
}
