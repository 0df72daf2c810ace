import type {Coordinates} from '@gate-finder/common/gates';
import type {Clock} from '../../../../src/types/device';
import {
  createFakeLocationProvider,
  type FakeLocationProvider,
} from '../../../fakes/createFakeLocationProvider';
import {resolveCoordinates} from '../../phonePosition';
import type {SettingsStore} from '../settingsStore';
import {createRingWalk} from '../ringWalk';

const FIX_INTERVAL_MS = 1000;

/** Reports the position in `settings` every second, and at once after a change. */
export function createPreviewLocation(
  settings: SettingsStore,
  clock: Clock,
): FakeLocationProvider {
  const provider = createFakeLocationProvider();
  let takeStep: (() => Coordinates) | null = null;

  function emitReading(): void {
    const {position, accuracyM, permissions} = settings.getValue();
    const coordinates = resolveCoordinates(position);
    if (
      permissions.location === 'blocked' ||
      permissions.location === 'requestable'
    ) {
      provider.emitError('permissionDenied');
    } else if (permissions.location === 'granted' && coordinates) {
      provider.emitPosition({
        ...coordinates,
        accuracyM,
        timestampMs: clock.getNowMs(),
      });
    } else {
      provider.emitError('unavailable');
    }
  }

  settings.watchSetting('position', emitReading);
  settings.watchSetting('accuracyM', emitReading);
  settings.watchSetting('permissions', emitReading);
  settings.watchSetting('clockOffsetMs', emitReading);
  settings.watchSetting('walkDirection', direction => {
    const start = resolveCoordinates(settings.getValue().position);
    takeStep =
      start && direction !== 'none' ? createRingWalk(start, direction) : null;
  });
  setInterval(() => {
    if (takeStep) {
      settings.updateSettings({position: takeStep()});
    } else {
      emitReading();
    }
  }, FIX_INTERVAL_MS);

  return {
    ...provider,
    watchPosition(onPosition, onError) {
      setTimeout(emitReading);
      return provider.watchPosition(onPosition, onError);
    },
  };
}
