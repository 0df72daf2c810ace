import {clear, createStore} from 'idb-keyval';
import {
  createStoredObservable,
  getPhoneKey,
  listStoredNames,
} from './phoneStorage';

/** A reinstall erases the localStorage values under this prefix, and the photos. */
export const APP_DATA_PREFIX = 'app/';
export const photoStore = createStore(getPhoneKey('photos'), 'photos');

const isReinstallScheduled = createStoredObservable(
  'isReinstallScheduled',
  false,
);

/** The erasure waits for the next launch, when no write of the app can follow it. */
export function scheduleReinstall(): void {
  isReinstallScheduled.setValue(true);
}

export async function applyScheduledReinstall(): Promise<void> {
  if (!isReinstallScheduled.getValue()) {
    return;
  }
  for (const name of listStoredNames(APP_DATA_PREFIX)) {
    localStorage.removeItem(getPhoneKey(APP_DATA_PREFIX + name));
  }
  await clear(photoStore);
  isReinstallScheduled.setValue(false);
}
