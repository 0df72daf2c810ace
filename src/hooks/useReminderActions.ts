import {useStores} from '../contexts/StoresContext';
import type {Reminder} from '../model/reminders';
import {useTryWrite} from './useTryWrite';

/** Each action shows a failed write, and resolves to whether it succeeded. */
interface ReminderActions {
  /** Adds `reminder`, or replaces the one with its id. */
  saveReminder(reminder: Reminder): Promise<boolean>;
  deleteReminder(reminderId: string): Promise<boolean>;
}

function omitReminder(reminders: Reminder[], reminderId: string): Reminder[] {
  return reminders.filter(({id}) => id !== reminderId);
}

export function useReminderActions(): ReminderActions {
  const {updateValue} = useStores().reminders;
  const tryWrite = useTryWrite();

  return {
    saveReminder: reminder =>
      tryWrite(
        updateValue(reminders => [
          ...omitReminder(reminders, reminder.id),
          reminder,
        ]),
      ),
    deleteReminder: reminderId =>
      tryWrite(updateValue(reminders => omitReminder(reminders, reminderId))),
  };
}
