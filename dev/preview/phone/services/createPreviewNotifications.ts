import type {Clock} from '../../../../src/types/device';
import type {
  LocalNotification,
  ScheduledNotification,
} from '../../../../src/types/notifications';
import type {Observable} from '../../../../src/utils/observable';
import {
  createFakeNotifications,
  type FakeNotifications,
} from '../../../fakes/createFakeNotifications';
import {APP_DATA_PREFIX} from '../installation';
import {createStoredObservable} from '../phoneStorage';
import type {SettingsStore} from '../settingsStore';

const TRIGGER_CHECK_INTERVAL_MS = 1000;

export interface PreviewNotifications extends FakeNotifications {
  displayed: Observable<LocalNotification[]>;
}

/** Triggers outlive a restart and fire by `clock`. */
export function createPreviewNotifications(
  settings: SettingsStore,
  clock: Clock,
): PreviewNotifications {
  const displayed = createStoredObservable<LocalNotification[]>(
    `${APP_DATA_PREFIX}displayedNotifications`,
    [],
  );
  const scheduled = createStoredObservable<ScheduledNotification[]>(
    `${APP_DATA_PREFIX}scheduledNotifications`,
    [],
  );
  const notifications = createFakeNotifications(clock, displayed, scheduled);

  function checkTriggers(): void {
    notifications.fireDueNotifications(clock.getNowMs());
  }

  settings.watchSetting('clockOffsetMs', checkTriggers);
  setInterval(checkTriggers, TRIGGER_CHECK_INTERVAL_MS);
  return {...notifications, displayed};
}
