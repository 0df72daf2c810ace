import {
  createObservable,
  type WritableObservable,
} from '../../../src/utils/observable';
import {DEFAULT_PHONE_ID, getStorageKey} from '../phoneSettings';

export const PHONE_ID =
  new URLSearchParams(window.location.search).get('phone') ?? DEFAULT_PHONE_ID;

export function getPhoneKey(name: string): string {
  return getStorageKey(PHONE_ID, name);
}

/** Returns an observable whose value outlives a reload. */
export function createStoredObservable<Value>(
  name: string,
  defaultValue: Value,
): WritableObservable<Value> {
  const key = getPhoneKey(name);
  const json = localStorage.getItem(key);
  const observable = createObservable<Value>(
    json === null ? defaultValue : JSON.parse(json),
  );
  observable.subscribe(() =>
    localStorage.setItem(key, JSON.stringify(observable.getValue())),
  );
  return observable;
}

/** Lists this phone's localStorage keys that start with `prefix`, without it. */
export function listStoredNames(prefix: string): string[] {
  const keyPrefix = getPhoneKey(prefix);
  return Object.keys(localStorage)
    .filter(key => key.startsWith(keyPrefix))
    .map(key => key.slice(keyPrefix.length));
}
