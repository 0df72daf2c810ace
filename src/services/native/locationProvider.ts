import Geolocation, {
  type GeolocationConfiguration,
  type GeolocationOptions,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import {Platform} from 'react-native';
import type {Position} from '../../model/position';
import type {LocationProvider} from '../../types/device';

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
      ({code}) =>
        onError(
          code === PERMISSION_DENIED_CODE ? 'permissionDenied' : 'unavailable',
        ),
      WATCH_OPTIONS,
    );
    return () => Geolocation.clearWatch(watchId);
  },
};
