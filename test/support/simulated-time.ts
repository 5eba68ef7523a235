const stepMs = 1000;
/** Enough event-loop turns for the longest chain of in-memory requests in a test. */
const settleTurnCount = 25;

/** Fakes timers and clocks in each test of the file. Streams and promises keep running. */
export function installSimulatedTime(): void {
  beforeEach(() => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  });
  afterEach(() => {
    jest.useRealTimers();
  });
}

/** Lets everything that needs no timer run to its end. */
export async function settlePromises(): Promise<void> {
  for (let turn = 0; turn < settleTurnCount; turn += 1) await new Promise(setImmediate);
}

export async function advanceTime(durationMs: number): Promise<void> {
  await settlePromises();
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += stepMs) {
    jest.advanceTimersByTime(Math.min(stepMs, durationMs - elapsedMs));
    await settlePromises();
  }
}
