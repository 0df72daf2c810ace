import type {ComponentType, Ref} from 'react';
import type {Position} from '../model/position';
import type {SignLine} from '../model/signMatch';

export type Unsubscribe = () => void;

export interface Clock {
  getNowMs(): number;
}

export interface IdGenerator {
  /** Returns a version 4 UUID from a cryptographic random source. */
  createUuid(): string;
}

/** Requesting `exactAlarms`, which only Android restricts, opens its settings page. */
export type PermissionName =
  'camera' | 'exactAlarms' | 'location' | 'notifications';

/**
 * - `requestable`: the system may still show its prompt.
 * - `blocked`: only the system settings can grant it.
 * - `approximate`: location is granted without precise location.
 * - `unavailable`: the hardware is missing or switched off.
 */
export type PermissionStatus =
  'granted' | 'requestable' | 'blocked' | 'approximate' | 'unavailable';

export interface Permissions {
  checkPermission(name: PermissionName): Promise<PermissionStatus>;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}

export type LocationErrorCode = 'permissionDenied' | 'unavailable';

export interface LocationProvider {
  watchPosition(
    onPosition: (position: Position) => void,
    onError: (code: LocationErrorCode) => void,
  ): Unsubscribe;
}

export interface CameraHandle {
  /** Resolves to the URI of a temporary file, which the caller deletes. */
  capturePhoto(): Promise<string>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  isActive: boolean;
  onError(error: Error): void;
}

/** Fills its parent. Mounted only while the camera permission is granted. */
export type CameraPreviewComponent = ComponentType<CameraPreviewProps>;

export interface TextRecognizer {
  recognizeLines(imageUri: string): Promise<SignLine[]>;
}

export interface Haptics {
  triggerSuccess(): void;
}

export type Direction = 'ltr' | 'rtl';

export interface LayoutDirection {
  /** Returns the direction that this launch is laid out in. */
  getDirection(): Direction;
  /** Takes effect at the next launch. */
  setDirection(direction: Direction): void;
}

export interface AppLifecycle {
  isForeground(): boolean;
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
  restartApp(): void;
}

export interface ScreenReader {
  announceMessage(message: string): void;
}

export interface WakeLock {
  /** Keeps the screen on until the returned function is called. */
  acquireLock(): Unsubscribe;
}

export interface Sharing {
  /** Opens the system share sheet. Dismissing it is not an error. */
  shareText(text: string): Promise<void>;
}

export interface Links {
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
  /** Delivers each incoming URL once, the one that launched the app included. */
  subscribe(listener: (url: string) => void): Unsubscribe;
}

export interface DateTimePickerProps {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  /** BCP 47 language tag. */
  language: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm(value: Date): void;
  onCancel(): void;
}

/** A modal that is open for as long as it is mounted. */
export type DateTimePickerComponent = ComponentType<DateTimePickerProps>;
