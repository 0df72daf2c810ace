import {resetRuntime} from './support/resetRuntime';

jest.mock('@notifee/react-native', () => ({
  AlarmType: {
    SET_AND_ALLOW_WHILE_IDLE: 'inexact',
    SET_EXACT_AND_ALLOW_WHILE_IDLE: 'exact',
  },
  AndroidImportance: {HIGH: 'high'},
  AndroidNotificationSetting: {DISABLED: 'disabled'},
  TriggerType: {TIMESTAMP: 'timestamp'},
  cancelDisplayedNotifications: jest.fn(),
  cancelTriggerNotification: jest.fn(),
  createChannel: jest.fn(),
  createTriggerNotification: jest.fn(),
  displayNotification: jest.fn(),
  getNotificationSettings: jest.fn(async () => ({android: {alarm: 'enabled'}})),
  getTriggerNotificationIds: jest.fn(),
}));

const NOW_MS = 1_800_000_000_000;
const MINUTE_MS = 60_000;
const NOTIFICATION = {
  id: 'reminder-1',
  title: 'Meet the group',
  body: 'Gate 79',
  channel: {id: 'reminders', name: 'Reminders'},
  target: {type: 'savedGate', id: 'gate-1'},
};

let notifee;
let notifications;
let triggers;

function loadNotifications(platform) {
  resetRuntime(platform);
  notifee = require('@notifee/react-native');
  ({notifications} = require('../../src/services/native/notifications'));
  triggers = new Map();
  notifee.createTriggerNotification.mockImplementation(async ({id}, trigger) =>
    triggers.set(id, trigger),
  );
  notifee.cancelTriggerNotification.mockImplementation(async id =>
    triggers.delete(id),
  );
  notifee.getTriggerNotificationIds.mockImplementation(async () => [
    ...triggers.keys(),
  ]);
}

function createReminder(id, delayMs = MINUTE_MS) {
  return {...NOTIFICATION, id, fireAtMs: NOW_MS + delayMs};
}

beforeEach(() => {
  jest.useFakeTimers({now: NOW_MS});
  loadNotifications('android');
});

it('dismisses the displayed notifications', async () => {
  await notifications.dismissAllNotifications();

  expect(notifee.cancelDisplayedNotifications).toHaveBeenCalledWith();
});

describe('displayNotification', () => {
  it.each([
    ['matches', true],
    ['reminders', false],
  ])(
    'sets onlyAlertOnce on the %s channel to %s',
    async (id, expectedValue) => {
      await notifications.displayNotification({
        ...NOTIFICATION,
        channel: {id, name: id},
      });

      const [{android}] = notifee.displayNotification.mock.lastCall;
      expect(android.onlyAlertOnce).toBe(expectedValue);
    },
  );

  it('displays a notification that opens the app with its target', async () => {
    await notifications.displayNotification(NOTIFICATION);

    expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
      id: 'reminder-1',
      title: 'Meet the group',
      body: 'Gate 79',
      data: {type: 'savedGate', id: 'gate-1', displayAtMs: String(NOW_MS)},
      android: {
        channelId: 'reminders',
        smallIcon: 'ic_notification',
        pressAction: {id: 'default', launchActivity: 'default'},
      },
      ios: {sound: 'default'},
    });
  });

  it('creates an audible channel with the translated name', async () => {
    await notifications.displayNotification(NOTIFICATION);

    expect(notifee.createChannel).toHaveBeenCalledWith({
      id: 'reminders',
      name: 'Reminders',
      importance: 'high',
      sound: 'default',
    });
  });

  it.each([
    ['android', 'Bus &lt;b> &amp; tea'],
    ['ios', 'Bus <b> & tea'],
  ])('keeps markup in a title literal on %s', async (platform, expected) => {
    loadNotifications(platform);

    await notifications.displayNotification({
      ...NOTIFICATION,
      title: 'Bus <b> & tea',
    });

    expect(notifee.displayNotification.mock.lastCall[0].title).toBe(expected);
  });
});

describe('replaceSchedule', () => {
  it.each([
    ['exact', 'enabled'],
    ['inexact', 'disabled'],
  ])('sets an %s alarm when the permission is %s', async (expected, alarm) => {
    notifee.getNotificationSettings.mockResolvedValue({android: {alarm}});

    await notifications.replaceSchedule([createReminder('a')]);

    expect(triggers.get('a')).toEqual({
      type: 'timestamp',
      timestamp: NOW_MS + MINUTE_MS,
      alarmManager: {type: expected},
    });
  });

  it('cancels triggers that the new schedule omits', async () => {
    await notifications.replaceSchedule([
      createReminder('a'),
      createReminder('b'),
    ]);

    await notifications.replaceSchedule([createReminder('b')]);

    expect([...triggers.keys()]).toEqual(['b']);
  });

  it('skips a notification whose time has passed', async () => {
    await notifications.replaceSchedule([
      createReminder('past', 0),
      createReminder('future'),
    ]);

    expect([...triggers.keys()]).toEqual(['future']);
  });

  it('keeps a trigger that is due and not yet delivered', async () => {
    await notifications.replaceSchedule([createReminder('a')]);
    jest.setSystemTime(NOW_MS + 2 * MINUTE_MS);

    await notifications.replaceSchedule([createReminder('a')]);

    expect([...triggers.keys()]).toEqual(['a']);
  });

  it('delays an imminent trigger so that it is still in the future', async () => {
    await notifications.replaceSchedule([createReminder('a', 1)]);

    expect(triggers.get('a').timestamp).toBe(NOW_MS + 2000);
  });

  it('drops the latest notifications beyond the limit of 50', async () => {
    const reminders = Array.from({length: 50}, (_, index) =>
      createReminder(`reminder-${index}`),
    );

    await notifications.replaceSchedule([
      createReminder('latest', 2 * MINUTE_MS),
      ...reminders,
    ]);

    expect([...triggers.keys()]).toEqual(reminders.map(({id}) => id));
  });

  it('applies concurrent replacements in call order', async () => {
    await Promise.all([
      notifications.replaceSchedule([createReminder('a')]),
      notifications.replaceSchedule([createReminder('b')]),
    ]);

    expect([...triggers.keys()]).toEqual(['b']);
  });
});
