import { useLocalQuery } from './use-local-query';

/** The number of records in the Outbox: queued, failed, not yet queued, or of another team. */
export function useUnsentCount(): number {
  return useLocalQuery({
    key: ['unsentCount'],
    tables: ['outbox', 'forms', 'waypoints', 'markings', 'tracks', 'messages'],
    read: ({ outbox, transfers }) =>
      transfers
        .listTransferable()
        .reduce((sum, { recordCount }) => sum + recordCount, outbox.countUnsent()),
  });
}
