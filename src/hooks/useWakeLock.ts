import {useEffect} from 'react';
import {useServices} from '../contexts/ServicesContext';
import {useIsScreenVisible} from './useIsScreenVisible';

/** Keeps the display on while the calling screen is visible. */
export function useWakeLock(): void {
  const {wakeLock} = useServices();
  const isVisible = useIsScreenVisible();
  useEffect(
    () => (isVisible ? wakeLock.acquireLock() : undefined),
    [isVisible, wakeLock],
  );
}
