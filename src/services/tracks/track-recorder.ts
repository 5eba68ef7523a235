import { createStore, type StoreApi } from 'zustand/vanilla';

import type { RecordingNotification } from '@/adapters/background-location';
import type { LocationFix } from '@/adapters/location';
import type { Recording } from '@/db/repositories/track-recordings';
import { HOUR_MS } from '@/lib/time';
import { emptyTrackProgress } from '@/lib/tracks/track-progress';
import type { CoreServices } from '@/services/core-services';

import {
  readRecordingAccess,
  type RecordingAccess,
  requestRecordingAccess,
} from './recording-access';
import {
  type ActiveRecording,
  createRecordingSession,
  type RecordingSession,
} from './recording-session';

/** A recording that has been dead for longer than a shift is saved instead of continued. */
const MAX_RESUMABLE_IDLE_MS = 12 * HOUR_MS;

export interface TrackRecorderState {
  recording: ActiveRecording | null;
  access: RecordingAccess;
}

export interface TrackRecorder {
  store: StoreApi<TrackRecorderState>;
  /** Recovers the recording of a killed process. Idempotent; needs the core services started. */
  start(): Promise<void>;
  /** Reads the permissions without a prompt. */
  refreshAccess(): Promise<RecordingAccess>;
  requestAccess(): Promise<RecordingAccess>;
  /** Does nothing while a recording runs. When it rejects, no track is left behind. */
  startRecording(options: { name: string; notification: RecordingNotification }): Promise<void>;
  /**
   * Saves the track before it returns, and returns its id, or null if no point was recorded.
   * When it throws, the recording goes on.
   */
  stopRecording(): string | null;
}

function getLastActivityMs({ track, progress }: Recording): number {
  const lastPointMs = progress.lastPoint ? Date.parse(progress.lastPoint.time) : 0;
  return Math.max(lastPointMs, Date.parse(track.updatedAt));
}

export function createTrackRecorder(services: CoreServices): TrackRecorder {
  const { adapters, repositories, logger } = services;
  const { backgroundLocation, lifecycle } = adapters;
  const store = createStore<TrackRecorderState>(() => ({
    recording: null,
    access: 'undetermined',
  }));
  let session: RecordingSession | null = null;
  let recovery: Promise<void> | null = null;
  let lastSystemCall: Promise<unknown> = Promise.resolve();

  function setSession(nextSession: RecordingSession | null): void {
    session = nextSession;
    store.setState({ recording: session?.getSnapshot() ?? null });
  }

  /** Keeps a stop that is still in flight from overtaking the next start. */
  function queueSystemCall(call: () => Promise<void>): Promise<void> {
    const result = lastSystemCall.then(call);
    lastSystemCall = result.catch(() => undefined);
    return result;
  }

  /** After a failure, the next fix arrives without a recording and stops updates again. */
  function stopUpdates(): void {
    queueSystemCall(backgroundLocation.stopUpdates).catch((error: unknown) =>
      logger.logFailure('Stopping location updates failed', error),
    );
  }

  function stopRecording(): string | null {
    const trackId = session?.finish(Date.now()) ?? null;
    setSession(null);
    stopUpdates();
    return trackId;
  }

  async function refreshAccess(): Promise<RecordingAccess> {
    const access = await readRecordingAccess(adapters);
    store.setState({ access });
    return access;
  }

  /** Permissions change in the system's settings, while the app is in the background. */
  async function handleForeground(): Promise<void> {
    try {
      await refreshAccess();
      if (session) await queueSystemCall(backgroundLocation.renewUpdates);
    } catch (error) {
      // Location is off or not allowed, which `access` and the missing fixes already show.
      logger.logFailure('Renewing location updates failed', error);
    }
  }

  function isSignedIn(accountId: string): boolean {
    return services.getScope().accountId === accountId;
  }

  /** Nobody's movements are recorded after they sign out. Their track is kept. */
  function handleAccountChange(): void {
    if (!session || isSignedIn(session.accountId)) return;
    try {
      stopRecording();
    } catch (error) {
      // The stored points stay, and the next launch or start saves their track.
      logger.logFailure('Saving the track at sign-out failed', error);
      setSession(null);
      stopUpdates();
    }
  }

  function finishAbandonedRecording(): void {
    const recording = repositories.trackRecordings.findUnfinished();
    if (recording) repositories.trackRecordings.finish(recording, getLastActivityMs(recording));
  }

  async function recoverRecording(): Promise<void> {
    const hasStartedUpdates = await backgroundLocation.hasStartedUpdates();
    const recording = repositories.trackRecordings.findUnfinished();
    if (
      recording &&
      hasStartedUpdates &&
      isSignedIn(recording.track.accountId) &&
      Date.now() - getLastActivityMs(recording) <= MAX_RESUMABLE_IDLE_MS
    ) {
      setSession(
        createRecordingSession(repositories.trackRecordings, recording, { isRecovered: true }),
      );
      return;
    }
    stopUpdates();
    finishAbandonedRecording();
  }

  async function runStartup(): Promise<void> {
    // A failure here must not keep the app from opening. The next start saves the track.
    await recoverRecording().catch((error: unknown) =>
      logger.logFailure('Recovering the recording failed', error),
    );
    services.session.store.subscribe(handleAccountChange);
    lifecycle.subscribe((isActive) => {
      if (isActive) void handleForeground();
    });
    if (lifecycle.isActive()) void handleForeground();
  }

  function startRecorder(): Promise<void> {
    return (recovery ??= runStartup());
  }

  async function handleFixes(fixes: LocationFix[]): Promise<void> {
    await services.start();
    await startRecorder();
    if (!session) stopUpdates();
    else if (session.addFixes(fixes)) setSession(session);
  }

  backgroundLocation.setFixListener(handleFixes);

  return {
    store,
    start: startRecorder,
    refreshAccess,
    stopRecording,

    async requestAccess() {
      await requestRecordingAccess(adapters);
      return refreshAccess();
    },

    async startRecording({ name, notification }) {
      await startRecorder();
      if (session) return;
      finishAbandonedRecording();
      const startedAt = new Date().toISOString();
      const track = repositories.tracks.save({ name, startedAt, state: 'recording' });
      const recording = { track, progress: emptyTrackProgress };
      setSession(
        createRecordingSession(repositories.trackRecordings, recording, { isRecovered: false }),
      );
      try {
        await queueSystemCall(() => backgroundLocation.startUpdates(notification));
      } catch (error) {
        stopRecording();
        throw error;
      }
    },
  };
}
