import type {Position} from '../../src/model/position';
import type {LocationErrorCode, LocationProvider} from '../../src/types/device';

interface Watch {
  onPosition(position: Position): void;
  onError(code: LocationErrorCode): void;
}

export interface FakeLocationProvider extends LocationProvider {
  /** Delivers `position` to the active watches only. */
  emitPosition(position: Position): void;
  emitError(code: LocationErrorCode): void;
  getActiveWatchCount(): number;
}

export function createFakeLocationProvider(): FakeLocationProvider {
  const watches = new Set<Watch>();

  return {
    watchPosition(onPosition, onError) {
      const watch = {onPosition, onError};
      watches.add(watch);
      return () => {
        watches.delete(watch);
      };
    },
    emitPosition: position =>
      [...watches].forEach(watch => watch.onPosition(position)),
    emitError: code => [...watches].forEach(watch => watch.onError(code)),
    getActiveWatchCount: () => watches.size,
  };
}
