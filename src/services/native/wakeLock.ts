import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import type {WakeLock} from '../../types/device';

// The library sets a single flag, so overlapping locks are tracked here.
const activeLocks = new Set<symbol>();

export const wakeLock: WakeLock = {
  acquireLock() {
    const lock = Symbol('wakeLock');
    activeLocks.add(lock);
    activateKeepAwake();
    return () => {
      activeLocks.delete(lock);
      if (activeLocks.size === 0) {
        deactivateKeepAwake();
      }
    };
  },
};
