import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

import type { BackgroundTaskAdapter } from '@/adapters/background-task';

const taskName = 'sectormark-sync';
/** The shortest interval that Android's WorkManager allows. */
const MINIMUM_INTERVAL_MINUTES = 15;

export function createNativeBackgroundTaskAdapter(): BackgroundTaskAdapter {
  return {
    registerTask(task) {
      TaskManager.defineTask(taskName, () =>
        task().then(
          () => BackgroundTask.BackgroundTaskResult.Success,
          () => BackgroundTask.BackgroundTaskResult.Failed,
        ),
      );
      return BackgroundTask.registerTaskAsync(taskName, {
        minimumInterval: MINIMUM_INTERVAL_MINUTES,
      });
    },
  };
}
