import type { TransferableGroup } from '@/db/repositories/transfers';
import { useLocalQuery } from '@/hooks/use-local-query';
import {
  type OutboxEntry,
  type OutboxSections,
  readOutboxSections,
} from '@/services/outbox/outbox-entries';
import { determineOutboxStatus, type OutboxStatus } from '@/services/outbox/outbox-status';
import { useSessionStore } from '@/stores/session-store';
import { useSettingsStore } from '@/stores/settings-store';
import { useSyncStore } from '@/stores/sync-store';

const recordTables = ['outbox', 'forms', 'waypoints', 'markings', 'tracks'] as const;

export function useOutboxSections(): OutboxSections {
  return useLocalQuery({
    key: ['outbox', 'sections'],
    tables: [...recordTables, 'photos'],
    read: readOutboxSections,
  });
}

export function useTransferableGroups(): TransferableGroup[] {
  return useLocalQuery({
    key: ['outbox', 'transferable'],
    tables: [...recordTables, 'messages'],
    read: ({ transfers }) => transfers.listTransferable(),
  });
}

export function useOutboxStatus(waiting: OutboxEntry[]): OutboxStatus {
  const session = useSessionStore((state) => state);
  const holdsPhotos = useSettingsStore((state) => state.holdsPhotosUntilWifi);
  return useSyncStore((sync) => determineOutboxStatus(waiting, session, sync, holdsPhotos));
}
