import type {Clock} from '../../src/types/device';
import type {
  LocalNotification,
  Notifications,
  NotificationTarget,
  ScheduledNotification,
} from '../../src/types/notifications';
import {createObservable} from '../../src/utils/observable';
import {createBufferedEmitter} from './emitter';

export interface FakeNotifications extends Notifications {
  /** Oldest first. A repeated id is listed each time, so duplicates show. */
  getDisplayedNotifications(): LocalNotification[];
  getScheduledNotifications(): ScheduledNotification[];
  /** Displays each scheduled notification with `fireAtMs <= nowMs`. */
  fireDueNotifications(nowMs: number): void;
  /** Presses and dismisses a displayed notification. */
  pressNotification(id: string): void;
  dismissNotification(id: string): void;
  /** Before the app subscribes, this sets the press that launched it. */
  emitPress(target: NotificationTarget): void;
}

export function createFakeNotifications(
  clock: Clock,
  displayed = createObservable<LocalNotification[]>([]),
  scheduled = createObservable<ScheduledNotification[]>([]),
): FakeNotifications {
  const presses = createBufferedEmitter<NotificationTarget>();

  function dismissNotification(id: string): void {
    displayed.setValue(displayed.getValue().filter(entry => entry.id !== id));
  }

  return {
    async displayNotification(notification) {
      displayed.setValue([...displayed.getValue(), notification]);
    },
    async dismissAllNotifications() {
      displayed.setValue([]);
    },
    async replaceSchedule(notifications) {
      const pendingIds = scheduled.getValue().map(({id}) => id);
      scheduled.setValue(
        notifications.filter(
          ({id, fireAtMs}) =>
            fireAtMs > clock.getNowMs() || pendingIds.includes(id),
        ),
      );
    },
    subscribeToPresses: presses.subscribe,
    getDisplayedNotifications: displayed.getValue,
    getScheduledNotifications: scheduled.getValue,
    fireDueNotifications(nowMs) {
      const schedule = scheduled.getValue();
      const due = schedule.filter(({fireAtMs}) => fireAtMs <= nowMs);
      if (due.length > 0) {
        scheduled.setValue(schedule.filter(({fireAtMs}) => fireAtMs > nowMs));
        displayed.setValue([...displayed.getValue(), ...due]);
      }
    },
    pressNotification(id) {
      const notification = displayed.getValue().find(entry => entry.id === id);
      if (!notification) {
        throw new Error(`Notification is not displayed: id=${id}`);
      }
      dismissNotification(id);
      presses.emit(notification.target);
    },
    dismissNotification,
    emitPress: presses.emit,
  };
}
