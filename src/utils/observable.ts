import type {Unsubscribe} from '../types/device';

/** A value that `useSyncExternalStore` can read. */
export interface Observable<Value> {
  getValue(): Value;
  subscribe(listener: () => void): Unsubscribe;
}

export interface WritableObservable<Value> extends Observable<Value> {
  setValue(value: Value): void;
}

export function createObservable<Value>(
  initialValue: Value,
): WritableObservable<Value> {
  const listeners = new Set<() => void>();
  let currentValue = initialValue;

  return {
    getValue: () => currentValue,
    setValue(value) {
      currentValue = value;
      listeners.forEach(listener => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
