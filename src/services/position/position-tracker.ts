import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppAdapters } from '@/adapters/app-adapters';
import type { LocationAccess, LocationFix } from '@/adapters/location';
import { areCoordinatesInRange } from '@/lib/coordinates/coordinates';
import { computeDistanceM } from '@/lib/coordinates/geodesic';

import { createFixTimer, MAXIMUM_FIX_AGE_MS } from './fix-age';
import {
  convertFixToPosition,
  findAccessProblem,
  type PositionState,
  type PositionStatus,
} from './position-state';
import { type ReceiverSession, startReceiverSession } from './receiver-session';

export const NO_FIX_TIMEOUT_MS = 30_000;
/** Keeps the fix while one screen hands the receiver to the next. */
export const RELEASE_DELAY_MS = 2000;
const STEADY_STEP_M = 5;

export interface PositionTracker {
  store: StoreApi<PositionState>;
  /** Runs the receiver, in the foreground only, until the returned function is called. */
  acquireReceiver(): () => void;
  /** Shows the system's permission prompt if the user has not answered it yet. */
  requestPermission(): Promise<void>;
}

interface PositionTrackerDependencies {
  adapters: Pick<AppAdapters, 'location' | 'lifecycle'>;
}

export function createPositionTracker({ adapters }: PositionTrackerDependencies): PositionTracker {
  const { location, lifecycle } = adapters;
  const store = createStore<PositionState>(() => ({
    status: 'searching',
    fix: null,
    lastFix: null,
    steadyPosition: null,
  }));
  const getFixTimeMs = createFixTimer();

  let consumerCount = 0;
  let session: ReceiverSession | null = null;
  let accessProblem: PositionStatus | null = null;
  let unsubscribeLifecycle: (() => void) | null = null;
  let expiryTimer: ReturnType<typeof setTimeout> | undefined;
  let noFixTimer: ReturnType<typeof setTimeout> | undefined;
  let releaseTimer: ReturnType<typeof setTimeout> | undefined;

  function dropFix(status: PositionStatus): void {
    store.setState({ status, fix: null, steadyPosition: null });
  }

  function clearFixTimers(): void {
    clearTimeout(expiryTimer);
    clearTimeout(noFixTimer);
  }

  function restartNoFixTimer(): void {
    clearFixTimers();
    noFixTimer = setTimeout(() => dropFix('noFix'), NO_FIX_TIMEOUT_MS);
  }

  function handleAccess(access: LocationAccess): void {
    const problem = findAccessProblem(access);
    if (problem === accessProblem) return;
    accessProblem = problem;
    if (problem) clearFixTimers();
    else restartNoFixTimer();
    dropFix(problem ?? 'searching');
  }

  function handleFix(providerFix: LocationFix): void {
    if (!areCoordinatesInRange(providerFix)) return;
    const nowMs = Date.now();
    const fix = { ...providerFix, timestampMs: getFixTimeMs(providerFix, nowMs) };
    const ageMs = nowMs - fix.timestampMs;
    // The age of a fix from the future is unknown.
    if (ageMs < -MAXIMUM_FIX_AGE_MS) return;

    const { lastFix, steadyPosition } = store.getState();
    if (accessProblem || ageMs > MAXIMUM_FIX_AGE_MS) {
      if (!lastFix || fix.timestampMs > lastFix.timestampMs) store.setState({ lastFix: fix });
      return;
    }
    restartNoFixTimer();
    expiryTimer = setTimeout(() => dropFix('searching'), MAXIMUM_FIX_AGE_MS - Math.max(0, ageMs));
    const hasMoved = !steadyPosition || computeDistanceM(steadyPosition, fix) >= STEADY_STEP_M;
    store.setState({
      status: 'fix',
      fix,
      lastFix: fix,
      steadyPosition: hasMoved ? convertFixToPosition(fix) : steadyPosition,
    });
  }

  function startReceiver(): void {
    if (session) return;
    accessProblem = null;
    restartNoFixTimer();
    dropFix('searching');
    session = startReceiverSession(location, { onAccess: handleAccess, onFix: handleFix });
  }

  function stopReceiver(): void {
    session?.stop();
    session = null;
    clearFixTimers();
    dropFix(accessProblem ?? 'searching');
  }

  function followLifecycle(): void {
    if (lifecycle.isActive()) startReceiver();
    else stopReceiver();
  }

  function releaseReceiver(): void {
    consumerCount -= 1;
    if (consumerCount > 0) return;
    releaseTimer = setTimeout(() => {
      unsubscribeLifecycle?.();
      unsubscribeLifecycle = null;
      stopReceiver();
    }, RELEASE_DELAY_MS);
  }

  return {
    store,

    acquireReceiver() {
      consumerCount += 1;
      clearTimeout(releaseTimer);
      unsubscribeLifecycle ??= lifecycle.subscribe(followLifecycle);
      followLifecycle();
      return releaseReceiver;
    },

    async requestPermission() {
      try {
        const { permission } = await location.getAccess();
        if (permission === 'undetermined') await location.requestAccess();
      } catch {
        // The status stays `undetermined`, whose notice offers the prompt again.
      }
      session?.refresh();
    },
  };
}
