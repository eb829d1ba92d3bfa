/** One periodic task, which the system runs while the app is closed or in the background. */
export interface BackgroundRefresh {
  /** Call it while the entry module loads, because a background launch may render nothing. */
  defineTask(runTask: () => Promise<void>): void;
  /** Asks the system to run the task from now on. Repeating the call changes nothing. */
  registerTask(): Promise<void>;
}
