import type { LocationAccess, LocationAdapter, LocationFix } from '@/adapters/location';

/** The location switch in Android's quick settings raises no event, so access is polled. */
const ACCESS_POLL_INTERVAL_MS = 2000;

interface ReceiverListeners {
  onAccess: (access: LocationAccess) => void;
  onFix: (fix: LocationFix) => void;
}

export interface ReceiverSession {
  /** Reads access at once, without waiting for the next poll. */
  refresh(): void;
  stop(): void;
}

/** Runs the receiver whenever access allows it, until `stop`. No listener is called after `stop`. */
export function startReceiverSession(
  location: LocationAdapter,
  { onAccess, onFix }: ReceiverListeners,
): ReceiverSession {
  let isStopped = false;
  let isRefreshing = false;
  let stopWatching: (() => void) | null = null;

  function endWatch(): void {
    stopWatching?.();
    stopWatching = null;
  }

  async function updateWatch(): Promise<void> {
    const access = await location.getAccess();
    if (isStopped) return;
    onAccess(access);
    if (access.permission !== 'granted' || !access.areServicesEnabled) return endWatch();
    stopWatching ??= await location.watchFixes((fix) => {
      if (!isStopped) onFix(fix);
    });
    if (isStopped) endWatch();
  }

  async function refresh(): Promise<void> {
    if (isRefreshing) return;
    isRefreshing = true;
    try {
      await updateWatch();
    } catch {
      // The next poll tries again, and the user sees "No fix" if the provider keeps failing.
    } finally {
      isRefreshing = false;
    }
  }

  const pollInterval = setInterval(refresh, ACCESS_POLL_INTERVAL_MS);
  void refresh();

  return {
    refresh: () => void refresh(),
    stop() {
      isStopped = true;
      clearInterval(pollInterval);
      endWatch();
    },
  };
}
