import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { MINUTE_MS } from '@/constants/limits';

import { logError } from './logError';

const PERIODIC_TASK_NAME = 'daymark.periodic';

/** Call at module scope. The OS may end the JS runtime as soon as `runTask` settles. */
export function definePeriodicTask(runTask: () => Promise<void>): void {
  defineTask(PERIODIC_TASK_NAME, async () => {
    try {
      await runTask();
      return BackgroundTaskResult.Success;
    } catch (error) {
      logError('Periodic task failed', error);
      return BackgroundTaskResult.Failed;
    }
  });
}

/**
 * `intervalMs` is a minimum, and the OS runs the task only with a network connection.
 * A task that is already registered keeps its interval.
 */
export function registerPeriodicTask(intervalMs: number): Promise<void> {
  return registerTaskAsync(PERIODIC_TASK_NAME, { minimumInterval: intervalMs / MINUTE_MS });
}
