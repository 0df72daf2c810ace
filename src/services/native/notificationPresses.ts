import notifee, {
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import {
  notificationTargetSchema,
  type NotificationTarget,
} from '../../types/notifications';
import {createEventBuffer} from './eventBuffer';

const presses = createEventBuffer<NotificationTarget>();

// Android may report one press both as an event and as the initial notification.
const emittedPressKeys = new Set<string>();

function emitPress(notification: Notification | undefined): void {
  const target = notificationTargetSchema.safeParse(notification?.data);
  const pressKey = `${notification?.id}@${notification?.data?.displayAtMs}`;
  if (target.success && !emittedPressKeys.has(pressKey)) {
    emittedPressKeys.add(pressKey);
    presses.emitEvent(target.data);
  }
}

async function handleEvent({type, detail}: Event): Promise<void> {
  if (type === EventType.PRESS) {
    emitPress(detail.notification);
  }
}

/** Call once per JavaScript runtime, before the first render. */
export function registerPressListeners(): void {
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
}

/** Call once per mount of the root component. */
export async function emitLaunchPress(): Promise<void> {
  // Android drops an event that precedes the runtime. iOS queues it.
  if (Platform.OS === 'android') {
    emitPress((await notifee.getInitialNotification())?.notification);
  }
}

export const subscribeToPresses = presses.subscribe;
