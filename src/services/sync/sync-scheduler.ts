import { SECOND_MS } from '@/lib/time';
import type { UploadQueue } from '@/services/queue/upload-queue';
import { selectApprovedTeam, type SessionState } from '@/services/session/session-state';

import type { SyncContext } from './sync-context';
import type { TeamSync } from './team-sync';

const SYNC_INTERVAL_MS = 30 * SECOND_MS;
const PROBE_INTERVAL_MS = 5 * SECOND_MS;
const CHAT_POLL_INTERVAL_MS = 3 * SECOND_MS;
const APPROVAL_POLL_INTERVAL_MS = 10 * SECOND_MS;

/** Decides when the queue and the sync run. */
export interface SyncScheduler {
  start(): void;
  stop(): void;
  /** Polls messages quickly until the returned function is called. For the open Chat screen. */
  watchChat(): () => void;
}

function describeLink(state: SessionState): string {
  return [state.user?.id, selectApprovedTeam(state)?.id, state.needsSignIn].join('/');
}

export function createSyncScheduler(
  context: SyncContext,
  uploadQueue: UploadQueue,
  teamSync: TeamSync,
): SyncScheduler {
  const { adapters, database, repositories, session, settings, monitor, store } = context;
  let stopFunctions: (() => void)[] = [];

  /** Runs `task` periodically while the app is open and `shouldRun` holds. */
  function repeatWhileOpen(intervalMs: number, task: () => Promise<void>, shouldRun = () => true) {
    const timer = setInterval(() => {
      if (adapters.lifecycle.isActive() && shouldRun()) void task();
    }, intervalMs);
    return () => clearInterval(timer);
  }

  // The queue is started on its own too, because an earlier sync may be waiting on a dead link.
  function sendAndSync() {
    void uploadQueue.sendRecords();
    void teamSync.sync();
  }

  function publishTeamProgress() {
    const link = context.activeAccount.getTeamLink();
    const team = link && repositories.accounts.findTeam(link);
    store.setState({
      lastSyncedAt: team?.lastSyncedAt ?? null,
      hasOlderMessages: team?.hasOlderMessages ?? false,
    });
  }

  function subscribeToEvents() {
    return [
      database.subscribe((tables) => {
        if (tables.has('outbox')) void uploadQueue.sendRecords();
        if (tables.has('teams') || tables.has('accounts')) publishTeamProgress();
      }),
      session.store.subscribe((state, previous) => {
        if (describeLink(state) !== describeLink(previous)) sendAndSync();
      }),
      settings.store.subscribe((state, previous) => {
        const isHoldChanged = state.holdsPhotosUntilWifi !== previous.holdsPhotosUntilWifi;
        if (isHoldChanged) void uploadQueue.sendRecords();
      }),
      store.subscribe(({ serverStatus }, previous) => {
        if (serverStatus !== 'reachable' || previous.serverStatus === 'reachable') return;
        uploadQueue.resetAttempts();
        void uploadQueue.sendRecords();
        if (!store.getState().isSyncing) void teamSync.sync();
      }),
      adapters.lifecycle.subscribe((isActive) => {
        if (isActive) sendAndSync();
      }),
      adapters.connectivity.subscribe((connectionType) => {
        if (connectionType === store.getState().connectionType) return;
        store.setState({ connectionType });
        sendAndSync();
      }),
    ];
  }

  function startTimers() {
    const isAwaitingApproval = () => session.store.getState().membership?.state === 'pending';
    const isWaitingForServer = () =>
      !monitor.isReachable() && repositories.outbox.countPending() > 0;
    return [
      repeatWhileOpen(SYNC_INTERVAL_MS, teamSync.sync),
      repeatWhileOpen(APPROVAL_POLL_INTERVAL_MS, teamSync.sync, isAwaitingApproval),
      repeatWhileOpen(PROBE_INTERVAL_MS, monitor.probeServer, isWaitingForServer),
    ];
  }

  return {
    start() {
      publishTeamProgress();
      stopFunctions = [...subscribeToEvents(), ...startTimers()];
      sendAndSync();
    },
    stop() {
      stopFunctions.forEach((stop) => stop());
      uploadQueue.stop();
    },
    watchChat() {
      void teamSync.pollMessages();
      return repeatWhileOpen(CHAT_POLL_INTERVAL_MS, teamSync.pollMessages);
    },
  };
}
