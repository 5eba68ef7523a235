import type { UploadQueue } from '@/services/queue/upload-queue';
import { createSerialTask } from '@/services/serial-task';
import type { TeamLink } from '@/services/session/active-account';

import { finishRecovery, readChanges } from './read-changes';
import { readNewMessages, readOlderMessages } from './read-messages';
import { reportSyncFailure, type SyncContext } from './sync-context';
import type { SyncStore } from './sync-state';
import { createTeamMedia, type TeamMedia } from './team-media';

export interface TeamSync extends TeamMedia {
  store: SyncStore;
  /** Sends records, then reads the membership, the feed and the chat. Never rejects. */
  sync(): Promise<void>;
  /** The user's Send now: a sync that skips every wait for a retry. */
  syncNow(): Promise<void>;
  /** Reads new chat messages only. Never rejects. */
  pollMessages(): Promise<void>;
  /** Reads one more page into the past while `hasOlderMessages`. Rejects with an `ApiError`. */
  loadOlderMessages(): Promise<void>;
}

export function createTeamSync(context: SyncContext, uploadQueue: UploadQueue): TeamSync {
  const { activeAccount, session, monitor, queue, store } = context;
  const { accounts } = context.repositories;
  let teamDetailsKey: string | null = null;

  /** Members and incidents are read at the first sync, and again when the membership changes. */
  async function refreshTeamDetails() {
    const key = JSON.stringify(session.store.getState().membership);
    if (key === teamDetailsKey) return;
    await monitor.observeRequest(session.refreshTeam());
    teamDetailsKey = key;
  }

  async function syncTeam(link: TeamLink) {
    queue.requeueUnapproved(link);
    await uploadQueue.sendRecords();
    await readChanges(context, link);
    if (!activeAccount.isCurrent(link)) return;
    await readNewMessages(context, link);
    if (!activeAccount.isCurrent(link)) return;
    finishRecovery(context, link);
    accounts.updateTeam(link, { lastSyncedAt: new Date().toISOString() });
    store.setState({ isStorageFull: false });
    await refreshTeamDetails();
  }

  const syncTask = createSerialTask(async () => {
    if (!activeAccount.getLink()) return;
    store.setState({ isSyncing: true });
    try {
      await uploadQueue.sendRecords();
      await monitor.observeRequest(session.refreshMembership());
      const link = activeAccount.getTeamLink();
      if (link) await syncTeam(link);
    } catch (error) {
      reportSyncFailure(context, 'A sync failed', error);
    } finally {
      store.setState({ isSyncing: false });
    }
  });

  const pollTask = createSerialTask(async () => {
    const link = activeAccount.getTeamLink();
    if (!link) return;
    await readNewMessages(context, link).catch((error: unknown) =>
      reportSyncFailure(context, 'Polling messages failed', error),
    );
  });

  return {
    ...createTeamMedia(context),
    store,
    sync: syncTask.run,
    syncNow() {
      uploadQueue.resetAttempts();
      void uploadQueue.sendRecords();
      return syncTask.run();
    },
    pollMessages: pollTask.run,
    loadOlderMessages: async () => readOlderMessages(context, activeAccount.requireTeamLink()),
  };
}
