import Geolocation, {
  type GeolocationConfiguration,
  type GeolocationOptions,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import {Platform} from 'react-native';
import type {Position} from '../../model/position';
import type {LocationErrorCode, LocationProvider} from '../../types/device';

const CONFIGURATION: GeolocationConfiguration = {
  skipPermissionRequests: true,
  authorizationLevel: 'whenInUse',
  enableBackgroundLocationUpdates: false,
  // The library uses the platform's provider where Play Services is missing.
  locationProvider: 'playServices',
};

const WATCH_OPTIONS: GeolocationOptions = {
  enableHighAccuracy: true,
  distanceFilter: 0,
  interval: 1000,
  fastestInterval: 1000,
  maximumAge: 5000,
  useSignificantChanges: false,
};

const PERMISSION_DENIED_CODE = 1;
const POSITION_UNAVAILABLE_CODE = 2;

/**
 * Returns null when `code` means only that there is no fix yet. A reported error
 * restarts the watch, and a first fix with no network needs continuous reception.
 */
function parseErrorCode(code: number): LocationErrorCode | null {
  if (code === PERMISSION_DENIED_CODE) {
    return 'permissionDenied';
  }
  // iOS reports disabled location services as a denied permission.
  const isLocationDisabled =
    Platform.OS === 'android' && code === POSITION_UNAVAILABLE_CODE;
  return isLocationDisabled ? 'unavailable' : null;
}

function createPosition({coords, timestamp}: GeolocationResponse): Position {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    // Android delivers only recent fixes but may use satellite time, which a
    // wrongly set clock would make stale. iOS delivers cached fixes of any age.
    timestampMs: Platform.OS === 'android' ? Date.now() : timestamp,
  };
}

/** Supports one watch at a time: the library's ids collide when watches overlap. */
export const locationProvider: LocationProvider = {
  watchPosition(onPosition, onError) {
    Geolocation.setRNConfiguration(CONFIGURATION);
    const watchId = Geolocation.watchPosition(
      fix => {
        // An invalid fix has a negative accuracy on iOS, and 0 on Android.
        if (fix.coords.accuracy > 0) {
          onPosition(createPosition(fix));
        }
      },
      ({code}) => {
        const errorCode = parseErrorCode(code);
        if (errorCode) {
          onError(errorCode);
        }
      },
      WATCH_OPTIONS,
    );
    return () => Geolocation.clearWatch(watchId);
  },
};
