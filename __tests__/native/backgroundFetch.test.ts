import RNBackgroundFetch from 'react-native-background-fetch';
import {
  backgroundFetch,
  registerHeadlessTask,
} from '../../src/services/native/backgroundFetch';

jest.mock('react-native-background-fetch', () => ({
  STATUS_DENIED: 1,
  STATUS_AVAILABLE: 2,
  NETWORK_TYPE_ANY: 1,
  configure: jest.fn(),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
  status: jest.fn(),
  stop: jest.fn(),
}));

async function startSchedule(task = jest.fn()) {
  await backgroundFetch.startSchedule(task);
  const [config, emitFetch, emitTimeout] =
    RNBackgroundFetch.configure.mock.lastCall;
  return {config, emitFetch, emitTimeout};
}

function emitHeadlessEvent(task, event) {
  registerHeadlessTask(task);
  const [handleEvent] = RNBackgroundFetch.registerHeadlessTask.mock.lastCall;
  return handleEvent(event);
}

beforeEach(() => {
  jest.resetAllMocks();
  RNBackgroundFetch.status.mockResolvedValue(
    RNBackgroundFetch.STATUS_AVAILABLE,
  );
});

it('schedules a fetch that survives termination and reboot', async () => {
  const {config} = await startSchedule();

  expect(config).toEqual({
    minimumFetchInterval: 15,
    requiredNetworkType: RNBackgroundFetch.NETWORK_TYPE_ANY,
    enableHeadless: true,
    startOnBoot: true,
    stopOnTerminate: false,
  });
});

it('schedules nothing while background refresh is off', async () => {
  RNBackgroundFetch.status.mockResolvedValue(RNBackgroundFetch.STATUS_DENIED);

  await backgroundFetch.startSchedule(jest.fn());

  expect(RNBackgroundFetch.configure).not.toHaveBeenCalled();
});

it('finishes a fetch only after its task completes', async () => {
  const steps = [];
  RNBackgroundFetch.finish.mockImplementation(() => steps.push('finish'));
  const {emitFetch} = await startSchedule(() =>
    Promise.resolve().then(() => steps.push('task')),
  );

  await emitFetch('fetch-1');

  expect(steps).toEqual(['task', 'finish']);
});

it('finishes a fetch whose task rejects', async () => {
  const {emitFetch} = await startSchedule(() =>
    Promise.reject(new Error('network error')),
  );

  await emitFetch('fetch-1');

  expect(RNBackgroundFetch.finish).toHaveBeenCalledWith('fetch-1');
});

it('finishes a fetch that times out', async () => {
  const {emitTimeout} = await startSchedule();

  emitTimeout('fetch-1');

  expect(RNBackgroundFetch.finish).toHaveBeenCalledWith('fetch-1');
});

it('stops the schedule', async () => {
  await backgroundFetch.stopSchedule();

  expect(RNBackgroundFetch.stop).toHaveBeenCalledWith();
});

it('runs and finishes a headless task', async () => {
  const task = jest.fn();

  await emitHeadlessEvent(task, {taskId: 'fetch-1', timeout: false});

  expect(task).toHaveBeenCalledTimes(1);
  expect(RNBackgroundFetch.finish).toHaveBeenCalledWith('fetch-1');
});

it('finishes a headless timeout without running the task', async () => {
  const task = jest.fn();

  await emitHeadlessEvent(task, {taskId: 'fetch-1', timeout: true});

  expect(task).not.toHaveBeenCalled();
  expect(RNBackgroundFetch.finish).toHaveBeenCalledWith('fetch-1');
});
