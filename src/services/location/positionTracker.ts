import type {Position} from '../../model/position';
import type {
  LocationErrorCode,
  LocationProvider,
  Unsubscribe,
} from '../../types/device';
import {createObservable, type Observable} from '../../utils/observable';

/** A native watch that has failed delivers nothing more, so it is restarted. */
const RESTART_DELAY_MS = 5000;

export interface PositionReading {
  /** The latest fix, of any age. */
  position: Position | null;
  /** The error reported since that fix. */
  errorCode: LocationErrorCode | null;
}

/** Holds the app's one location watch, which runs only while it has subscribers. */
export function createPositionTracker(
  locationProvider: LocationProvider,
): Observable<PositionReading> {
  const reading = createObservable<PositionReading>({
    position: null,
    errorCode: null,
  });
  let subscriberCount = 0;
  let clearWatch: Unsubscribe | undefined;
  let restartTimer: ReturnType<typeof setTimeout> | undefined;

  function stopWatch(): void {
    clearTimeout(restartTimer);
    clearWatch?.();
    clearWatch = undefined;
  }

  function startWatch(): void {
    stopWatch();
    clearWatch = locationProvider.watchPosition(handlePosition, handleError);
  }

  function handlePosition(position: Position): void {
    clearTimeout(restartTimer);
    reading.setValue({position, errorCode: null});
  }

  function handleError(errorCode: LocationErrorCode): void {
    clearTimeout(restartTimer);
    restartTimer = setTimeout(startWatch, RESTART_DELAY_MS);
    const position =
      errorCode === 'permissionDenied' ? null : reading.getValue().position;
    reading.setValue({position, errorCode});
  }

  return {
    getValue: reading.getValue,
    subscribe(listener) {
      const unsubscribe = reading.subscribe(listener);
      subscriberCount += 1;
      if (subscriberCount === 1) {
        startWatch();
      }
      return () => {
        unsubscribe();
        subscriberCount -= 1;
        if (subscriberCount === 0) {
          stopWatch();
        }
      };
    },
  };
}
