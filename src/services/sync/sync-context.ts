import type { CoreAdapters } from '@/adapters/app-adapters';
import type { Database } from '@/db/database';
import type { Repositories } from '@/db/repositories';
import { StorageFullError } from '@/db/storage-full-error';
import type { FeedRepository } from '@/db/sync/feed-repository';
import type { QueueRepository } from '@/db/sync/queue-repository';
import type { RecoveryRepository } from '@/db/sync/recovery-repository';
import type { Logger } from '@/services/logger';
import type { ActiveAccount } from '@/services/session/active-account';
import type { Session } from '@/services/session/session';
import type { Settings } from '@/services/settings/settings';

import type { ServerMonitor } from './server-monitor';
import type { SyncStore } from './sync-state';

/** What the upload queue and the team sync are built from. */
export interface SyncContext {
  adapters: CoreAdapters;
  database: Database;
  repositories: Repositories;
  queue: QueueRepository;
  feed: FeedRepository;
  recovery: RecoveryRepository;
  activeAccount: ActiveAccount;
  session: Session;
  settings: Settings;
  monitor: ServerMonitor;
  store: SyncStore;
  logger: Logger;
}

/** Sync runs unattended, so a failure is logged and shown as state instead of being thrown. */
export function reportSyncFailure(context: SyncContext, event: string, error: unknown): void {
  if (error instanceof StorageFullError) context.store.setState({ isStorageFull: true });
  context.logger.logFailure(event, error);
}
