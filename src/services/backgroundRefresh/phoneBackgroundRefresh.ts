import {
  BackgroundTaskResult,
  BackgroundTaskStatus,
  getStatusAsync,
  registerTaskAsync,
} from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundRefresh } from './backgroundRefresh';

const TASK_NAME = 'nightreel.refresh';
/** Well under the 12 hours between alert checks, so that a due check does not wait a further 12. */
const MIN_INTERVAL_MINUTES = 4 * 60;

export const phoneBackgroundRefresh: BackgroundRefresh = {
  defineTask(runTask) {
    defineTask(TASK_NAME, () =>
      runTask().then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed,
      ),
    );
  },
  async registerTask() {
    if ((await getStatusAsync()) === BackgroundTaskStatus.Available) {
      await registerTaskAsync(TASK_NAME, {
        minimumInterval: MIN_INTERVAL_MINUTES,
      });
    }
  },
};
