import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

// The system keeps a task's first options. A new interval needs a new name.
const TASK_NAME = 'background-refresh';
const MINIMUM_INTERVAL_MINUTES = 15;

/** Call it from the entry file: the system starts the app for a task without rendering it. */
export function registerBackgroundTask(run: () => Promise<void>): Promise<void> {
  TaskManager.defineTask(TASK_NAME, () =>
    run().then(
      () => BackgroundTask.BackgroundTaskResult.Success,
      () => BackgroundTask.BackgroundTaskResult.Failed,
    ),
  );
  return BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
}
