export interface SerialTask {
  /** Resolves after a run that began no earlier than this call. Calls during a run share the next. */
  run(): Promise<void>;
  isRunning(): boolean;
}

/** `task` must not reject. */
export function createSerialTask(task: () => Promise<void>): SerialTask {
  let currentRun: Promise<void> | null = null;
  let nextRun: Promise<void> | null = null;

  function startRun() {
    nextRun = null;
    // The task starts after `currentRun` is set, so that a call from inside it waits its turn.
    currentRun = Promise.resolve()
      .then(task)
      .finally(() => (currentRun = null));
    return currentRun;
  }

  return {
    run: () => nextRun ?? (currentRun ? (nextRun = currentRun.then(startRun)) : startRun()),
    isRunning: () => currentRun !== null || nextRun !== null,
  };
}
