import {useSyncExternalStore} from 'react';
import {useServices} from '../contexts/ServicesContext';

export function useIsForeground(): boolean {
  const {appLifecycle} = useServices();
  return useSyncExternalStore(
    appLifecycle.subscribe,
    appLifecycle.isForeground,
  );
}
