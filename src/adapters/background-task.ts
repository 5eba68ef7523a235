export interface BackgroundTaskAdapter {
  /**
   * Asks the OS to run `task` periodically. Call it while the entry module loads: the OS may start
   * the app for the task alone, without any screen.
   */
  registerTask(task: () => Promise<void>): Promise<void>;
}
