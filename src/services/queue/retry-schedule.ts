import type { OutboxItem } from '@/db/schema/outbox';
import type { Photo } from '@/db/schema/photos';
import { MINUTE_MS, SECOND_MS } from '@/lib/time';
import type { SyncStore } from '@/services/sync/sync-state';

const retryDelaysMs = [10 * SECOND_MS, MINUTE_MS, 5 * MINUTE_MS];

const INTERRUPTION_DELAY_MS = 5 * SECOND_MS;

/** While this key waits, the server has asked for a pause and nothing is sent. */
export const throttleKey = 'throttle';

/** Returns the wait after the given number of failed attempts, or null when none is left. */
export function computeRetryDelayMs(attemptCount: number): number | null {
  return retryDelaysMs[attemptCount - 1] ?? null;
}

export function getRetryKey(upload: OutboxItem | Photo): string {
  return 'sequence' in upload ? `item:${upload.sequence}` : `photo:${upload.id}`;
}

/**
 * The uploads that wait for a retry. Waits run on timers and are not stored: the date on a phone
 * can jump by years, and after a restart everything is due.
 */
export interface RetrySchedule {
  postpone(keys: string[], delayMs: number): void;
  /** For a broken connection: the first time the uploads stay due, from then on they wait. */
  noteInterruption(keys: string[]): void;
  isWaiting(key: string): boolean;
  countWaiting(): number;
  /** Ends the given waits, or all of them. A pause that the server asked for stays. */
  release(keys?: string[]): void;
  stop(): void;
}

export function createRetrySchedule(store: SyncStore, onDue: () => void): RetrySchedule {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;
  const interruptedKeys = new Set<string>();
  const listWaits = () => Object.entries(store.getState().retryDueAt);

  function replaceWaits(waits: [key: string, dueAt: number][]) {
    store.setState({ retryDueAt: Object.fromEntries(waits) });
    clearTimeout(timer);
    if (waits.length === 0 || isStopped) return;
    const firstDueAt = waits.reduce((earliest, [, dueAt]) => Math.min(earliest, dueAt), Infinity);
    timer = setTimeout(() => {
      const now = Math.max(firstDueAt, performance.now());
      replaceWaits(listWaits().filter(([, dueAt]) => dueAt > now));
      onDue();
    }, firstDueAt - performance.now());
  }

  function postpone(keys: string[], delayMs: number) {
    const dueAt = performance.now() + delayMs;
    const otherWaits = listWaits().filter(([key]) => !keys.includes(key));
    replaceWaits([...otherWaits, ...keys.map((key): [string, number] => [key, dueAt])]);
  }

  return {
    postpone,
    noteInterruption(keys) {
      postpone(
        keys.filter((key) => interruptedKeys.has(key)),
        INTERRUPTION_DELAY_MS,
      );
      keys.forEach((key) => interruptedKeys.add(key));
    },
    // Timers do not fire in a suspended app, so the time is checked as well.
    isWaiting: (key) => (store.getState().retryDueAt[key] ?? 0) > performance.now(),
    countWaiting: () => listWaits().length,
    release: (keys) =>
      replaceWaits(
        listWaits().filter(([key]) => key === throttleKey || (keys && !keys.includes(key))),
      ),
    stop() {
      isStopped = true;
      clearTimeout(timer);
    },
  };
}
