import {resetRuntime} from './support/resetRuntime';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE_LOCATION = 'android.permission.ACCESS_COARSE_LOCATION';

let library;
let permissions;

function loadPermissions(platform) {
  resetRuntime(platform);
  library = require('react-native-permissions');
  ({permissions} = require('../../src/services/native/permissions'));
}

it.each([
  ['android', 'android.permission.CAMERA'],
  ['ios', 'ios.permission.CAMERA'],
])('requests the camera permission of %s', async (platform, expected) => {
  loadPermissions(platform);

  await permissions.requestPermission('camera');

  expect(library.request).toHaveBeenCalledWith(expected);
});

it.each([
  ['android', 'requestable', [['alarms']]],
  ['ios', 'granted', []],
])(
  'on %s, reports denied exact alarms as %s',
  async (platform, expectedStatus, expectedSettingsCalls) => {
    loadPermissions(platform);
    library.canScheduleExactAlarms.mockResolvedValue(false);

    expect(await permissions.requestPermission('exactAlarms')).toBe(
      expectedStatus,
    );
    expect(library.openSettings.mock.calls).toEqual(expectedSettingsCalls);
  },
);

describe('on iOS', () => {
  beforeEach(() => loadPermissions('ios'));

  it.each([
    ['granted', 'granted'],
    ['limited', 'granted'],
    ['denied', 'requestable'],
    ['blocked', 'blocked'],
    ['unavailable', 'unavailable'],
  ])('maps status %s to %s', async (status, expected) => {
    library.check.mockResolvedValue(status);

    expect(await permissions.checkPermission('camera')).toBe(expected);
  });

  it('reads the notification status', async () => {
    library.checkNotifications.mockResolvedValue({status: 'blocked'});

    expect(await permissions.checkPermission('notifications')).toBe('blocked');
  });

  it('requests notification alerts and sounds', async () => {
    await permissions.requestPermission('notifications');

    expect(library.requestNotifications).toHaveBeenCalledWith([
      'alert',
      'sound',
    ]);
  });

  it.each([
    ['full', 'granted'],
    ['reduced', 'approximate'],
  ])('maps location accuracy %s to %s', async (accuracy, expected) => {
    library.checkLocationAccuracy.mockResolvedValue(accuracy);

    expect(await permissions.checkPermission('location')).toBe(expected);
  });

  it('skips the accuracy check, which rejects, while location is blocked', async () => {
    library.check.mockResolvedValue('blocked');
    library.checkLocationAccuracy.mockRejectedValue(new Error('blocked'));

    expect(await permissions.checkPermission('location')).toBe('blocked');
  });

  it('shows no prompt on a location check', async () => {
    await permissions.checkPermission('location');

    expect(library.request).not.toHaveBeenCalled();
    expect(library.requestLocationAccuracy).not.toHaveBeenCalled();
  });

  it('requests precise location with the purpose key in Info.plist', async () => {
    await permissions.requestPermission('location');

    expect(library.requestLocationAccuracy).toHaveBeenCalledWith({
      purposeKey: 'GateGuidance',
    });
  });

  it('returns approximate when the precise location prompt fails', async () => {
    library.requestLocationAccuracy.mockRejectedValue(new Error('declined'));
    library.checkLocationAccuracy.mockResolvedValue('reduced');

    expect(await permissions.requestPermission('location')).toBe('approximate');
  });
});

describe('on Android', () => {
  beforeEach(() => loadPermissions('android'));

  it('requests fine and coarse location together', async () => {
    await permissions.requestPermission('location');

    expect(library.requestMultiple).toHaveBeenCalledWith([
      FINE_LOCATION,
      COARSE_LOCATION,
    ]);
  });

  it.each([
    ['granted', 'granted', 'granted'],
    ['denied', 'granted', 'approximate'],
    ['blocked', 'granted', 'approximate'],
    ['denied', 'denied', 'requestable'],
    ['blocked', 'blocked', 'blocked'],
  ])('maps fine=%s, coarse=%s to %s', async (fine, coarse, expected) => {
    library.requestMultiple.mockResolvedValue({
      [FINE_LOCATION]: fine,
      [COARSE_LOCATION]: coarse,
    });

    expect(await permissions.requestPermission('location')).toBe(expected);
  });

  describe('after a request was blocked', () => {
    beforeEach(async () => {
      library.request.mockResolvedValue('blocked');
      library.check.mockResolvedValue('denied');
      await permissions.requestPermission('camera');
    });

    it('reports blocked from a check', async () => {
      expect(await permissions.checkPermission('camera')).toBe('blocked');
    });

    it('reports a later grant', async () => {
      library.check.mockResolvedValue('granted');

      expect(await permissions.checkPermission('camera')).toBe('granted');
    });

    it('reports requestable once the settings were opened', async () => {
      await permissions.openSettings();

      expect(await permissions.checkPermission('camera')).toBe('requestable');
    });
  });
});
