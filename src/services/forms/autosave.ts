/** The longest time for which a change exists only in memory. */
export const AUTOSAVE_DELAY_MS = 400;

export interface Autosave {
  /** Saves within `AUTOSAVE_DELAY_MS`. Further calls do not postpone the save. */
  schedule(): void;
  /** Runs a scheduled save now. */
  flush(): void;
  cancel(): void;
}

export function createAutosave(save: () => void): Autosave {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function cancel() {
    clearTimeout(timer);
    timer = undefined;
  }

  function flush() {
    if (timer === undefined) return;
    cancel();
    save();
  }

  return {
    schedule() {
      timer ??= setTimeout(flush, AUTOSAVE_DELAY_MS);
    },
    flush,
    cancel,
  };
}
