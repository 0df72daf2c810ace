import type {WakeLock} from '../../src/types/device';

export interface FakeWakeLock extends WakeLock {
  getActiveLockCount(): number;
}

export function createFakeWakeLock(): FakeWakeLock {
  const activeLocks = new Set<symbol>();

  return {
    acquireLock() {
      const lock = Symbol('wakeLock');
      activeLocks.add(lock);
      return () => {
        activeLocks.delete(lock);
      };
    },
    getActiveLockCount: () => activeLocks.size,
  };
}
