import {useCallback, useEffect, useState} from 'react';
import {useServices} from '../contexts/ServicesContext';
import type {PermissionName, PermissionStatus} from '../types/device';
import {useIsScreenVisible} from './useIsScreenVisible';

export interface PermissionState {
  /** Null until the first check has answered. */
  status: PermissionStatus | null;
  requestPermission(): Promise<PermissionStatus>;
}

/** Checks again whenever the screen becomes visible, as settings may have changed. */
export function usePermission(name: PermissionName): PermissionState {
  const {permissions} = useServices();
  const isVisible = useIsScreenVisible();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  const trackStatus = useCallback(
    async (pendingStatus: Promise<PermissionStatus>) => {
      const newStatus = await pendingStatus.catch(() => 'unavailable' as const);
      setStatus(newStatus);
      return newStatus;
    },
    [],
  );

  useEffect(() => {
    if (isVisible) {
      trackStatus(permissions.checkPermission(name));
    }
  }, [isVisible, name, permissions, trackStatus]);

  const requestPermission = useCallback(
    () => trackStatus(permissions.requestPermission(name)),
    [name, permissions, trackStatus],
  );

  return {status, requestPermission};
}
