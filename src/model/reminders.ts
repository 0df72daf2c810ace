import {z} from 'zod';
import {createLineSchema} from './lineSchema';
import type {SavedGate} from './savedGates';

/** Android holds at most 50 triggers, so every stored reminder has one. */
export const MAX_REMINDER_COUNT = 50;
export const MAX_REMINDER_LABEL_LENGTH = 60;

export const reminderSchema = z.object({
  id: z.string(),
  savedGateId: z.string(),
  fireAt: z.iso.datetime(),
  label: z.string(),
  enabled: z.boolean(),
});
export type Reminder = z.infer<typeof reminderSchema>;

export interface ReminderEntry {
  reminder: Reminder;
  savedGate: SavedGate;
  hasPassed: boolean;
}

export interface ReminderDraft {
  savedGateId: string;
  fireAt: Date | null;
  label: string;
}

export interface ValidReminderDraft extends ReminderDraft {
  fireAt: Date;
}

/** `getNowMs` is read at each validation, since a form can stay open past its time. */
export function createReminderFormSchema(
  getNowMs: () => number,
): z.ZodType<ValidReminderDraft, ReminderDraft> {
  return z.object({
    savedGateId: z.string(),
    fireAt: z
      .date()
      .nullable()
      .pipe(z.date().refine(fireAt => fireAt.getTime() > getNowMs())),
    label: createLineSchema(MAX_REMINDER_LABEL_LENGTH),
  });
}

/**
 * Joins each reminder with its gate, and omits those whose gate is gone.
 * Upcoming reminders come first, soonest first; then past ones, latest first.
 */
export function listReminderEntries(
  reminders: Reminder[],
  savedGates: SavedGate[],
  nowMs: number,
): ReminderEntry[] {
  const getIntervalMs = ({reminder}: ReminderEntry): number =>
    Math.abs(Date.parse(reminder.fireAt) - nowMs);

  return reminders
    .flatMap(reminder => {
      const savedGate = savedGates.find(({id}) => id === reminder.savedGateId);
      const hasPassed = Date.parse(reminder.fireAt) <= nowMs;
      return savedGate ? [{reminder, savedGate, hasPassed}] : [];
    })
    .sort(
      (first, second) =>
        Number(first.hasPassed) - Number(second.hasPassed) ||
        getIntervalMs(first) - getIntervalMs(second),
    );
}
