import type {AppLifecycle} from '../../src/types/device';
import {createEmitter} from './emitter';

export interface FakeAppLifecycle extends AppLifecycle {
  setForeground(isForeground: boolean): void;
  getRestartCount(): number;
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const changes = createEmitter<boolean>();
  let isForeground = true;
  let restartCount = 0;

  return {
    isForeground: () => isForeground,
    subscribe: changes.subscribe,
    restartApp() {
      restartCount += 1;
    },
    setForeground(value) {
      if (value !== isForeground) {
        isForeground = value;
        changes.emit(value);
      }
    },
    getRestartCount: () => restartCount,
  };
}
