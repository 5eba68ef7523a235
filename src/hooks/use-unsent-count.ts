import { useLocalQuery } from './use-local-query';

/** The number of records in the Outbox: queued, failed, or finished and not yet queued. */
export function useUnsentCount(): number {
  return useLocalQuery({
    key: ['unsentCount'],
    tables: ['outbox', 'forms', 'waypoints', 'markings', 'tracks'],
    read: ({ outbox }) => outbox.countUnsent(),
  });
}
