import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  TriggerType,
  type Notification,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import type {
  LocalNotification,
  Notifications,
  ScheduledNotification,
} from '../../types/notifications';
import {createSerialQueue} from '../../utils/serialQueue';
import {colors} from '../../utils/theme';
import {subscribeToPresses} from './notificationPresses';

/** Android's limit. iOS allows 64. */
const MAX_TRIGGER_COUNT = 50;
/** notifee throws on a timestamp that is not in the future. */
const MIN_TRIGGER_DELAY_MS = 2000;

const enqueueScheduleUpdate = createSerialQueue();

/** notifee parses a title and a body as HTML on Android. */
function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;')
    : text;
}

/** Creates or renames the Android channel, and returns notifee's payload. */
async function prepareNotification(
  {id, title, body, channel, target}: LocalNotification,
  displayAtMs: number,
): Promise<Notification> {
  await notifee.createChannel({
    ...channel,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    // `displayAtMs` distinguishes presses on notifications that share an id.
    data: {...target, displayAtMs: String(displayAtMs)},
    android: {
      channelId: channel.id,
      smallIcon: 'ic_notification',
      color: colors.header,
      // A reminder keeps its id when it gets a new time, and must sound again.
      onlyAlertOnce: channel.id === 'matches',
      pressAction: {id: 'default', launchActivity: 'default'},
    },
    ios: {sound: 'default'},
  };
}

/** Without the alarm permission, notifee drops an exact alarm silently. */
async function getAlarmType(): Promise<AlarmType> {
  const {android} = await notifee.getNotificationSettings();
  return android.alarm === AndroidNotificationSetting.DISABLED
    ? AlarmType.SET_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
}

async function replaceTriggers(
  schedule: ScheduledNotification[],
): Promise<void> {
  const upcoming = schedule
    .filter(({fireAtMs}) => fireAtMs > Date.now())
    .sort((first, second) => first.fireAtMs - second.fireAtMs)
    .slice(0, MAX_TRIGGER_COUNT);

  // Cancelling by id avoids notifee's cancel-all, which on Android clears its
  // database asynchronously and can delete a trigger created after it.
  for (const triggerId of await notifee.getTriggerNotificationIds()) {
    if (!schedule.some(({id}) => id === triggerId)) {
      await notifee.cancelTriggerNotification(triggerId);
    }
  }

  const alarmType = await getAlarmType();
  for (const {fireAtMs, ...notification} of upcoming) {
    await notifee.createTriggerNotification(
      await prepareNotification(notification, fireAtMs),
      {
        type: TriggerType.TIMESTAMP,
        timestamp: Math.max(fireAtMs, Date.now() + MIN_TRIGGER_DELAY_MS),
        alarmManager: {type: alarmType},
      },
    );
  }
}

export const notifications: Notifications = {
  async displayNotification(notification) {
    await notifee.displayNotification(
      await prepareNotification(notification, Date.now()),
    );
  },
  dismissAllNotifications: () => notifee.cancelDisplayedNotifications(),
  replaceSchedule: schedule =>
    enqueueScheduleUpdate(() => replaceTriggers(schedule)),
  subscribeToPresses,
};
