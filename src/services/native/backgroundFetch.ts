import RNBackgroundFetch from 'react-native-background-fetch';
import type {BackgroundFetch} from '../../types/network';

type Task = () => Promise<void>;

const FETCH_INTERVAL_MINUTES = 15;

/** The system throttles an app that leaves a task unfinished. */
function finishTask(taskId: string): void {
  RNBackgroundFetch.finish(taskId);
}

async function runTask(task: Task, taskId: string): Promise<void> {
  try {
    await task();
  } catch {
    // There is no caller to report to. The next scheduled run is the retry.
  }
  finishTask(taskId);
}

/** Sets the task that Android runs after the app's activity is destroyed. */
export function registerHeadlessTask(task: Task): void {
  RNBackgroundFetch.registerHeadlessTask(async ({taskId, timeout}) =>
    timeout ? finishTask(taskId) : runTask(task, taskId),
  );
}

export const backgroundFetch: BackgroundFetch = {
  async startSchedule(task) {
    // `configure` rejects on iOS while Background App Refresh is off.
    const status = await RNBackgroundFetch.status();
    if (status !== RNBackgroundFetch.STATUS_AVAILABLE) {
      return;
    }
    await RNBackgroundFetch.configure(
      {
        minimumFetchInterval: FETCH_INTERVAL_MINUTES,
        requiredNetworkType: RNBackgroundFetch.NETWORK_TYPE_ANY,
        enableHeadless: true,
        startOnBoot: true,
        stopOnTerminate: false,
      },
      taskId => runTask(task, taskId),
      finishTask,
    );
  },

  async stopSchedule() {
    await RNBackgroundFetch.stop();
  },
};
