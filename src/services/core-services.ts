import type { AppAdapters } from '@/adapters/app-adapters';
import type { ApiCall } from '@/api/transport';
import { createDatabase, type Database } from '@/db/database';
import type { RepositoryContext, Scope } from '@/db/records/context';
import { createRepositories, type Repositories } from '@/db/repositories';
import { createPreferenceRepository } from '@/db/repositories/preferences';
import { createFeedRepository } from '@/db/sync/feed-repository';
import { createQueueRepository } from '@/db/sync/queue-repository';
import { createRecoveryRepository } from '@/db/sync/recovery-repository';

import { createLogger, type Logger } from './logger';
import { createUploadQueue, type UploadQueue } from './queue/upload-queue';
import { createActiveAccount } from './session/active-account';
import { createSession, type Session } from './session/session';
import {
  createSessionStore,
  selectApprovedTeam,
  selectViewedIncident,
} from './session/session-state';
import { createSettings, type Settings } from './settings/settings';
import { createServerMonitor } from './sync/server-monitor';
import { reportSyncFailure, type SyncContext } from './sync/sync-context';
import { createSyncScheduler, type SyncScheduler } from './sync/sync-scheduler';
import { createSyncStore } from './sync/sync-state';
import { createTeamSync, type TeamSync } from './sync/team-sync';
import { listUnsavedNewEntries } from './waypoints/unsaved-entries';

export interface CoreServices {
  adapters: AppAdapters;
  logger: Logger;
  database: Database;
  repositories: Repositories;
  /** Whose records the repositories show at this moment. */
  getScope(): Scope;
  session: Session;
  settings: Settings;
  /** Sends a request as the signed-in account. Rejects with an `ApiError`. */
  api: { request<Data>(call: ApiCall<Data>): Promise<Data> };
  uploadQueue: UploadQueue;
  teamSync: TeamSync & Pick<SyncScheduler, 'watchChat'>;
  /**
   * Migrates the database, restores the session and starts syncing. Calls share one start. If it
   * rejects, nothing has been changed or deleted, and the next call tries again.
   */
  start(): Promise<void>;
  /** Ends timers and requests, as the end of the process does. */
  stop(): void;
}

/** Touches neither storage nor network until `start`. */
export function createCoreServices(adapters: AppAdapters): CoreServices {
  const { files, ids, network } = adapters;
  const logger = createLogger(adapters.log);
  const database = createDatabase(adapters.database);
  const sessionStore = createSessionStore();
  const syncStore = createSyncStore();

  function getScope(): Scope {
    const state = sessionStore.getState();
    const { viewedIncidentId } = settings.store.getState();
    return {
      accountId: state.user?.id ?? '',
      authorName: state.user?.displayName ?? '',
      teamId: selectApprovedTeam(state)?.id ?? null,
      incidentId: selectViewedIncident(state, viewedIncidentId)?.id ?? null,
    };
  }

  const repositoryContext: RepositoryContext = { database, files, ids, getScope };
  const repositories = createRepositories(repositoryContext);
  const devicePreferences = createPreferenceRepository(database, () => 'device');
  const settings = createSettings(devicePreferences, repositories.preferences);
  sessionStore.subscribe(({ user }, previous) => {
    if (user?.id !== previous.user?.id) settings.load();
  });

  const sessionParts = { accounts: repositories.accounts, store: sessionStore };
  const activeAccount = createActiveAccount({ ...sessionParts, adapters, devicePreferences });
  const session = createSession({ ...sessionParts, database, activeAccount, network });

  const syncContext: SyncContext = {
    adapters,
    database,
    repositories,
    queue: createQueueRepository(repositoryContext),
    feed: createFeedRepository(repositoryContext),
    recovery: createRecoveryRepository(repositoryContext),
    activeAccount,
    session,
    settings,
    monitor: createServerMonitor(network, sessionStore, syncStore),
    store: syncStore,
    logger,
  };
  const uploadQueue = createUploadQueue(syncContext);
  const teamSync = createTeamSync(syncContext, uploadQueue);
  const scheduler = createSyncScheduler(syncContext, uploadQueue, teamSync);
  let startup: Promise<void> | null = null;

  async function startServices() {
    await database.open();
    settings.load();
    activeAccount.reload();
    try {
      repositories.photos.resetInterruptedUploads();
      repositories.photos.deleteOrphans(
        listUnsavedNewEntries(repositories).map(({ waypointId }) => waypointId),
      );
    } catch (error) {
      reportSyncFailure(syncContext, 'Cleaning up photos failed', error);
    }
    scheduler.start();
  }

  return {
    adapters,
    logger,
    database,
    repositories,
    getScope,
    session,
    settings,
    api: { request: async (call) => activeAccount.requireLink().connection.request(call) },
    uploadQueue,
    teamSync: { ...teamSync, watchChat: scheduler.watchChat },
    start: () =>
      (startup ??= startServices().catch((error: unknown) => {
        startup = null;
        throw error;
      })),
    stop() {
      scheduler.stop();
      activeAccount.getLink()?.connection.close();
    },
  };
}
