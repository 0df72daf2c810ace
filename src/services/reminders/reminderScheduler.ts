import type {TFunction} from 'i18next';
import {
  formatReminderGate,
  formatReminderTitle,
} from '../../i18n/formatReminder';
import {
  listReminderEntries,
  type Reminder,
  type ReminderEntry,
} from '../../model/reminders';
import type {Unsubscribe} from '../../types/device';
import type {ScheduledNotification} from '../../types/notifications';
import type {Services} from '../../types/services';
import {createObservable, type Observable} from '../../utils/observable';
import type {Stores} from '../storage/loadStores';

/** Keeps the phone's notification triggers equal to the stored reminders. */
export interface ReminderScheduler {
  /** True while the phone has refused the latest schedule. */
  hasFailed: Observable<boolean>;
  /** Rebuilds the triggers now, and after every change to a reminder or a gate. */
  startScheduling(): Unsubscribe;
  /** Rebuilds the triggers after a failure or a change of permission. */
  rebuildSchedule(): Promise<void>;
}

function createNotification(
  t: TFunction,
  {reminder, savedGate}: ReminderEntry,
): ScheduledNotification {
  return {
    id: reminder.id,
    title: formatReminderTitle(t, reminder),
    body: t('paid.reminders.notificationBody', {
      gate: formatReminderGate(t, savedGate),
    }),
    channel: {id: 'reminders', name: t('paid.reminders.title')},
    target: {type: 'savedGate', id: savedGate.id},
    fireAtMs: Date.parse(reminder.fireAt),
  };
}

export function createReminderScheduler(
  {reminders, savedGates}: Pick<Stores, 'reminders' | 'savedGates'>,
  {appLifecycle, clock, notifications}: Services,
  t: TFunction,
): ReminderScheduler {
  const hasFailed = createObservable(false);

  async function rebuildSchedule(): Promise<void> {
    const schedule = listReminderEntries(
      reminders.getValue(),
      savedGates.getValue(),
      clock.getNowMs(),
    )
      .filter(({reminder}) => reminder.enabled)
      .map(entry => createNotification(t, entry));
    try {
      await notifications.replaceSchedule(schedule);
      hasFailed.setValue(false);
    } catch {
      hasFailed.setValue(true);
    }
  }

  function hasSavedGate({savedGateId}: Reminder): boolean {
    return savedGates.getValue().some(({id}) => id === savedGateId);
  }

  function deleteOrphanReminders(): void {
    if (!reminders.getValue().every(hasSavedGate)) {
      reminders
        .updateValue(storedReminders => storedReminders.filter(hasSavedGate))
        // A failed write notifies no subscriber, and the triggers must still go.
        .catch(rebuildSchedule);
    }
  }

  return {
    hasFailed,
    rebuildSchedule,
    startScheduling() {
      rebuildSchedule();
      deleteOrphanReminders();
      const subscriptions = [
        reminders.subscribe(rebuildSchedule),
        savedGates.subscribe(deleteOrphanReminders),
        // A permission may have changed in the system settings.
        appLifecycle.subscribe(isForeground => {
          if (isForeground) {
            rebuildSchedule();
          }
        }),
      ];
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    },
  };
}
