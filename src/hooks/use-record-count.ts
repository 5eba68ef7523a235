import { useLocalQuery } from './use-local-query';

/** Counts the viewed incident's records of one type, unsent ones included. */
export function useRecordCount(table: 'waypoints' | 'tracks' | 'markings'): number {
  return useLocalQuery({
    key: ['recordCount', table],
    tables: [table],
    read: (repositories) => repositories[table].count(),
  });
}
