import {useSyncExternalStore} from 'react';
import {usePositionTracker} from '../contexts/PositionContext';
import {isPositionUsable, type Position} from '../model/position';
import type {
  LocationErrorCode,
  PermissionStatus,
  Unsubscribe,
} from '../types/device';
import {useIsScreenVisible} from './useIsScreenVisible';
import {useNowMs} from './useNowMs';
import {usePermission} from './usePermission';

const STALENESS_CHECK_INTERVAL_MS = 5000;

export interface PositionState {
  /** Null when there is no fix, or it is too old or too inaccurate to use. */
  position: Position | null;
  nowMs: number;
  /** `granted` with no position means that the phone is still searching. */
  locationAccess: PermissionStatus;
  requestPermission(): void;
}

function skipSubscription(): Unsubscribe {
  return () => undefined;
}

function getLocationAccess(
  status: PermissionStatus | null,
  errorCode: LocationErrorCode | null,
): PermissionStatus {
  if (status !== null && status !== 'granted') {
    return status;
  }
  if (errorCode === null) {
    return 'granted';
  }
  return errorCode === 'permissionDenied' ? 'blocked' : 'unavailable';
}

/** Watches the position while the calling screen is visible. */
export function usePosition(): PositionState {
  const tracker = usePositionTracker();
  const isVisible = useIsScreenVisible();
  const nowMs = useNowMs(STALENESS_CHECK_INTERVAL_MS);
  const {status, requestPermission} = usePermission('location');
  const {position, errorCode} = useSyncExternalStore(
    isVisible && status === 'granted' ? tracker.subscribe : skipSubscription,
    tracker.getValue,
  );

  // While the check is pending, the fix from the previous screen still applies.
  const isPermitted = status === null || status === 'granted';
  return {
    position:
      isPermitted && isPositionUsable(position, nowMs) ? position : null,
    nowMs,
    locationAccess: getLocationAccess(status, errorCode),
    requestPermission,
  };
}
