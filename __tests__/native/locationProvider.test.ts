import {resetRuntime} from './support/resetRuntime';

jest.mock('@react-native-community/geolocation', () => ({
  clearWatch: jest.fn(),
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(() => 1000),
}));

const NOW_MS = 1_800_000_000_000;

let Geolocation;
let locationProvider;

function loadProvider(platform) {
  resetRuntime(platform);
  Geolocation = require('@react-native-community/geolocation');
  ({locationProvider} = require('../../src/services/native/locationProvider'));
}

function startWatch() {
  const onPosition = jest.fn();
  const onError = jest.fn();
  const unsubscribe = locationProvider.watchPosition(onPosition, onError);
  return {onPosition, onError, unsubscribe};
}

function emitFix({accuracy = 8, timestamp = NOW_MS} = {}) {
  const [handleFix] = Geolocation.watchPosition.mock.lastCall;
  handleFix({coords: {latitude: 21.42, longitude: 39.82, accuracy}, timestamp});
}

function emitError(code) {
  const [, handleError] = Geolocation.watchPosition.mock.lastCall;
  handleError({code});
}

beforeEach(() => {
  jest.useFakeTimers({now: NOW_MS});
  loadProvider('android');
});

it('selects Play Services and shows no permission prompt', () => {
  startWatch();

  expect(Geolocation.setRNConfiguration.mock.lastCall[0]).toMatchObject({
    locationProvider: 'playServices',
    skipPermissionRequests: true,
  });
});

it('requests a recent, accurate fix every second', () => {
  startWatch();

  expect(Geolocation.watchPosition.mock.lastCall[2]).toMatchObject({
    enableHighAccuracy: true,
    distanceFilter: 0,
    interval: 1000,
    maximumAge: 5000,
  });
});

it('keeps the timestamp of a cached fix on iOS', () => {
  loadProvider('ios');
  const {onPosition} = startWatch();

  emitFix({timestamp: NOW_MS - 600_000});

  expect(onPosition).toHaveBeenCalledWith({
    lat: 21.42,
    lng: 39.82,
    accuracyM: 8,
    timestampMs: NOW_MS - 600_000,
  });
});

it("replaces satellite time with the phone's time on Android", () => {
  const {onPosition} = startWatch();

  emitFix({timestamp: NOW_MS - 7_200_000});

  expect(onPosition.mock.lastCall[0].timestampMs).toBe(NOW_MS);
});

it.each([0, -1])('drops a fix with accuracy=%d', accuracy => {
  const {onPosition} = startWatch();

  emitFix({accuracy});

  expect(onPosition).not.toHaveBeenCalled();
});

it.each([
  ['android', 1, 'permissionDenied'],
  ['android', 2, 'unavailable'],
  ['ios', 1, 'permissionDenied'],
])('maps %s error code %d to %s', (platform, code, expected) => {
  loadProvider(platform);
  const {onError} = startWatch();

  emitError(code);

  expect(onError).toHaveBeenCalledWith(expected);
});

it.each([
  ['android', 3],
  ['ios', 2],
])('ignores %s error code %d, which means no fix yet', (platform, code) => {
  loadProvider(platform);
  const {onError} = startWatch();

  emitError(code);

  expect(onError).not.toHaveBeenCalled();
});

it('clears the watch on unsubscribe', () => {
  const {unsubscribe} = startWatch();

  unsubscribe();

  expect(Geolocation.clearWatch).toHaveBeenCalledWith(1000);
});
