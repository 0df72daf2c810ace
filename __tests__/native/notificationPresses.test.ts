import {resetRuntime} from './support/resetRuntime';

jest.mock('@notifee/react-native', () => ({
  EventType: {PRESS: 'press'},
  getInitialNotification: jest.fn(async () => null),
  onBackgroundEvent: jest.fn(),
  onForegroundEvent: jest.fn(),
}));

const TARGET = {type: 'savedGate', id: 'gate-1'};
const NOTIFICATION = {id: 'reminder-1', data: {...TARGET, displayAtMs: '1000'}};

let notifee;
let adapter;

function loadAdapter(platform) {
  resetRuntime(platform);
  notifee = require('@notifee/react-native');
  adapter = require('../../src/services/native/notificationPresses');
  adapter.registerPressListeners();
}

function emitEvent({
  source = 'onForegroundEvent',
  type = 'press',
  notification = NOTIFICATION,
} = {}) {
  const [handleEvent] = notifee[source].mock.lastCall;
  return handleEvent({type, detail: {notification}});
}

function collectTargets() {
  const targets = [];
  adapter.subscribeToPresses(target => targets.push(target));
  return targets;
}

beforeEach(() => loadAdapter('android'));

it.each(['onForegroundEvent', 'onBackgroundEvent'])(
  'delivers a press from %s',
  async source => {
    const targets = collectTargets();

    await emitEvent({source});

    expect(targets).toEqual([TARGET]);
  },
);

it('delivers the press that launched the app on Android', async () => {
  notifee.getInitialNotification.mockResolvedValue({
    notification: NOTIFICATION,
  });

  await adapter.emitLaunchPress();

  expect(collectTargets()).toEqual([TARGET]);
});

it('delivers the queued event of the press that launched the app on iOS', async () => {
  loadAdapter('ios');

  await emitEvent();

  expect(collectTargets()).toEqual([TARGET]);
});

it('ignores the initial notification, which iOS repeats after a restart', async () => {
  loadAdapter('ios');
  notifee.getInitialNotification.mockResolvedValue({
    notification: NOTIFICATION,
  });

  await adapter.emitLaunchPress();

  expect(collectTargets()).toEqual([]);
});

it('delivers nothing after a launch from the launcher', async () => {
  await adapter.emitLaunchPress();

  expect(collectTargets()).toEqual([]);
});

it('delivers a press once when it is also the initial notification', async () => {
  notifee.getInitialNotification.mockResolvedValue({
    notification: NOTIFICATION,
  });

  await emitEvent({source: 'onBackgroundEvent'});
  await adapter.emitLaunchPress();

  expect(collectTargets()).toEqual([TARGET]);
});

it('delivers a press on a later notification with the same id', async () => {
  await emitEvent();

  await emitEvent({
    notification: {...NOTIFICATION, data: {...TARGET, displayAtMs: '2000'}},
  });

  expect(collectTargets()).toEqual([TARGET, TARGET]);
});

it('ignores an event that is not a press', async () => {
  await emitEvent({type: 'delivered'});

  expect(collectTargets()).toEqual([]);
});

it('ignores a press with an invalid target', async () => {
  await emitEvent({notification: {id: 'a', data: {type: 'unknown', id: 'b'}}});

  expect(collectTargets()).toEqual([]);
});
