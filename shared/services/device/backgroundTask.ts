import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { Services } from '../Services';

const TASK_NAME = 'session-recovery';
const MINIMUM_INTERVAL_MINUTES = 15;

/** Must run while the entry module is evaluated: a headless launch mounts no component. */
export function registerBackgroundTask(runTask: () => void, logError: Services['logError']): void {
  defineTask(TASK_NAME, async () => {
    try {
      runTask();
      return BackgroundTaskResult.Success;
    } catch (error) {
      logError(error);
      return BackgroundTaskResult.Failed;
    }
  });
  registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }).catch(logError);
}
