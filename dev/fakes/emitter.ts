import type {Unsubscribe} from '../../src/types/device';

export interface Emitter<Value> {
  emit(value: Value): void;
  subscribe(listener: (value: Value) => void): Unsubscribe;
  getListenerCount(): number;
}

export function createEmitter<Value>(): Emitter<Value> {
  const listeners = new Set<(value: Value) => void>();

  return {
    emit: value => [...listeners].forEach(listener => listener(value)),
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    getListenerCount: () => listeners.size,
  };
}

/** Buffers values while there is no listener, and delivers them to the next one. */
export function createBufferedEmitter<Value>(): Emitter<Value> {
  const emitter = createEmitter<Value>();
  const bufferedValues: Value[] = [];

  return {
    ...emitter,
    emit(value) {
      if (emitter.getListenerCount() === 0) {
        bufferedValues.push(value);
      } else {
        emitter.emit(value);
      }
    },
    subscribe(listener) {
      const unsubscribe = emitter.subscribe(listener);
      bufferedValues.splice(0).forEach(emitter.emit);
      return unsubscribe;
    },
  };
}
