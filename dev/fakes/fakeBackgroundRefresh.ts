import type { BackgroundRefresh } from '../../src/services/backgroundRefresh/backgroundRefresh';

interface FakeBackgroundRefresh extends BackgroundRefresh {
  /** Runs the task as the system would. Rejects unless it is defined and registered. */
  runTask(): Promise<void>;
}

export function createFakeBackgroundRefresh(): FakeBackgroundRefresh {
  let definedTask: (() => Promise<void>) | undefined;
  let isRegistered = false;
  return {
    defineTask(runTask) {
      definedTask = runTask;
    },
    async registerTask() {
      isRegistered = true;
    },
    async runTask() {
      if (!definedTask || !isRegistered) {
        throw new Error('runTask requires defineTask and registerTask first');
      }
      await definedTask();
    },
  };
}
