import type {Direction, LayoutDirection} from '../../../../src/types/device';
import {APP_DATA_PREFIX} from '../installation';
import {createStoredObservable} from '../phoneStorage';

export function createPreviewLayoutDirection(): LayoutDirection {
  const storedDirection = createStoredObservable<Direction>(
    `${APP_DATA_PREFIX}direction`,
    'ltr',
  );
  const launchDirection = storedDirection.getValue();

  return {
    getDirection: () => launchDirection,
    setDirection: storedDirection.setValue,
  };
}
