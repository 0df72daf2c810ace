import {Platform} from 'react-native';
import {
  canScheduleExactAlarms,
  check,
  checkLocationAccuracy,
  checkMultiple,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestLocationAccuracy,
  requestMultiple,
  requestNotifications,
  type PermissionStatus as LibraryStatus,
} from 'react-native-permissions';
import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../../types/device';

type Action = 'check' | 'request';

const STATUSES: Record<LibraryStatus, PermissionStatus> = {
  blocked: 'blocked',
  denied: 'requestable',
  granted: 'granted',
  limited: 'granted',
  unavailable: 'unavailable',
};

/** A key of NSLocationTemporaryUsageDescriptionDictionary in Info.plist. */
const PRECISE_LOCATION_PURPOSE_KEY = 'GateGuidance';

// Android reports `blocked` only from a request; a check then says `denied`.
const blockedNames = new Set<PermissionName>();

async function queryCamera(action: Action): Promise<PermissionStatus> {
  const permission =
    Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;
  const queryStatus = action === 'check' ? check : request;
  return STATUSES[await queryStatus(permission)];
}

async function queryNotifications(action: Action): Promise<PermissionStatus> {
  const {status} = await (action === 'check'
    ? checkNotifications()
    : requestNotifications(['alert', 'sound']));
  return STATUSES[status];
}

async function queryExactAlarms(action: Action): Promise<PermissionStatus> {
  if (Platform.OS === 'ios' || (await canScheduleExactAlarms())) {
    return 'granted';
  }
  if (action === 'request') {
    await openSettings('alarms');
  }
  return 'requestable';
}

async function queryIosLocation(action: Action): Promise<PermissionStatus> {
  const queryStatus = action === 'check' ? check : request;
  const status = await queryStatus(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE);
  if (status !== 'granted') {
    return STATUSES[status];
  }
  if (action === 'request') {
    // Rejects when iOS declines to show the prompt, which changes nothing.
    await requestLocationAccuracy({
      purposeKey: PRECISE_LOCATION_PURPOSE_KEY,
    }).catch(() => undefined);
  }
  return (await checkLocationAccuracy()) === 'full' ? 'granted' : 'approximate';
}

async function queryAndroidLocation(action: Action): Promise<PermissionStatus> {
  const {ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION} = PERMISSIONS.ANDROID;
  const queryStatuses = action === 'check' ? checkMultiple : requestMultiple;
  // Android 12 ignores a request for fine location without coarse location.
  const statuses = await queryStatuses([
    ACCESS_FINE_LOCATION,
    ACCESS_COARSE_LOCATION,
  ]);
  const isApproximate =
    statuses[ACCESS_COARSE_LOCATION] === 'granted' &&
    statuses[ACCESS_FINE_LOCATION] !== 'granted';
  return isApproximate
    ? 'approximate'
    : STATUSES[statuses[ACCESS_FINE_LOCATION]];
}

function queryPermission(
  name: PermissionName,
  action: Action,
): Promise<PermissionStatus> {
  switch (name) {
    case 'camera':
      return queryCamera(action);
    case 'exactAlarms':
      return queryExactAlarms(action);
    case 'notifications':
      return queryNotifications(action);
    case 'location':
      return Platform.OS === 'ios'
        ? queryIosLocation(action)
        : queryAndroidLocation(action);
  }
}

export const permissions: Permissions = {
  async checkPermission(name) {
    const status = await queryPermission(name, 'check');
    return status === 'requestable' && blockedNames.has(name)
      ? 'blocked'
      : status;
  },

  async requestPermission(name) {
    const status = await queryPermission(name, 'request');
    if (status === 'blocked' && Platform.OS === 'android') {
      blockedNames.add(name);
    } else {
      blockedNames.delete(name);
    }
    return status;
  },

  async openSettings() {
    // "Ask every time" in the settings makes a permission requestable again.
    blockedNames.clear();
    await openSettings('application');
  },
};
