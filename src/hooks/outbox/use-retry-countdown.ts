import { useEffect, useState } from 'react';

import { SECOND_MS } from '@/lib/time';
import { useSyncStore } from '@/stores/sync-store';

/** Returns the seconds until the first of the given waits ends, or null if none is waiting. */
export function useRetryCountdown(retryKeys: string[]): number | null {
  const dueAt = useSyncStore(({ retryDueAt }) =>
    Math.min(...retryKeys.map((key) => retryDueAt[key] ?? Infinity)),
  );
  const [countdown, setCountdown] = useState({ dueAt: Infinity, seconds: 0 });

  useEffect(() => {
    if (dueAt === Infinity) return;
    const updateCountdown = () =>
      setCountdown({ dueAt, seconds: Math.ceil((dueAt - performance.now()) / SECOND_MS) });
    updateCountdown();
    const timer = setInterval(updateCountdown, SECOND_MS);
    return () => clearInterval(timer);
  }, [dueAt]);

  return dueAt !== Infinity && countdown.dueAt === dueAt ? Math.max(1, countdown.seconds) : null;
}
