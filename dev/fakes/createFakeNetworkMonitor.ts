import type {NetworkMonitor} from '../../src/types/network';
import {createEmitter} from './emitter';

export interface FakeNetworkMonitor extends NetworkMonitor {
  /** Notifies the listeners. Requests depend on `httpTransport` alone. */
  setConnected(isConnected: boolean): void;
  isConnected(): boolean;
}

export function createFakeNetworkMonitor(): FakeNetworkMonitor {
  const changes = createEmitter<boolean>();
  let isConnected = true;

  return {
    subscribe: changes.subscribe,
    setConnected(value) {
      isConnected = value;
      changes.emit(value);
    },
    isConnected: () => isConnected,
  };
}
