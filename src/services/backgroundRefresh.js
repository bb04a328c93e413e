import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

const TASK_NAME = 'periodicRefresh';

/** The shortest interval that either system accepts. iOS often waits for the night. */
const INTERVAL_MINUTES = 15;

export const createBackgroundRefresh = () => ({
  /** Call at module scope: the system can run the async `task` without mounting the app. */
  defineTask(task) {
    TaskManager.defineTask(TASK_NAME, () =>
      task().then(
        () => BackgroundTask.BackgroundTaskResult.Success,
        () => BackgroundTask.BackgroundTaskResult.Failed,
      ),
    );
  },

  isAvailable: async () =>
    (await BackgroundTask.getStatusAsync()) === BackgroundTask.BackgroundTaskStatus.Available,

  setEnabled: (isEnabled) =>
    isEnabled
      ? BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES })
      : BackgroundTask.unregisterTaskAsync(TASK_NAME),
});
