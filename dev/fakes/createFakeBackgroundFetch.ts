import type {BackgroundFetch} from '../../src/types/network';

export interface FakeBackgroundFetch extends BackgroundFetch {
  isScheduled(): boolean;
  /** Runs the scheduled task once. Does nothing when none is scheduled. */
  runTask(): Promise<void>;
}

export function createFakeBackgroundFetch(): FakeBackgroundFetch {
  let scheduledTask: (() => Promise<void>) | null = null;

  return {
    async startSchedule(task) {
      scheduledTask = task;
    },
    async stopSchedule() {
      scheduledTask = null;
    },
    isScheduled: () => scheduledTask !== null,
    async runTask() {
      await scheduledTask?.();
    },
  };
}
