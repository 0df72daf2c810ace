import {z} from 'zod';
import type {Unsubscribe} from './device';

/** What a press on a notification opens. */
export const notificationTargetSchema = z.object({
  type: z.enum(['savedGate', 'foundItem', 'lostItem']),
  id: z.string(),
});
export type NotificationTarget = z.infer<typeof notificationTargetSchema>;

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** The Android channel. The system settings show its translated `name`. */
  channel: {id: 'reminders' | 'matches'; name: string};
  target: NotificationTarget;
}

export interface ScheduledNotification extends LocalNotification {
  fireAtMs: number;
}

export interface Notifications {
  /** Replaces a displayed notification that has the same `id`. */
  displayNotification(notification: LocalNotification): Promise<void>;
  dismissAllNotifications(): Promise<void>;
  /**
   * Cancels every trigger that `notifications` omits, and creates the future ones.
   * A past one stays pending when the system has yet to deliver it.
   */
  replaceSchedule(notifications: ScheduledNotification[]): Promise<void>;
  /** Delivers each press once, the one that launched the app included. */
  subscribeToPresses(
    listener: (target: NotificationTarget) => void,
  ): Unsubscribe;
}
