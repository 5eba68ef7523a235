import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import type { TableName } from '@/db/database';
import type { Repositories } from '@/db/repositories';
import { useSessionStore } from '@/stores/session-store';
import { useServices } from '@/stores/use-services';

import { useViewedIncident } from './use-viewed-incident';

interface LocalQuery<Data> {
  /** Identifies the query; it holds every value that `read` depends on. */
  key: readonly unknown[];
  /** The query is read again after a write to any of these. */
  tables: readonly TableName[];
  /** Returns null, not undefined, for nothing. */
  read(repositories: Repositories): Data;
}

/** Reads from SQLite during the first render, so there is no loading state. */
export function useLocalQuery<Data>({ key, tables, read }: LocalQuery<Data>): Data {
  const { repositories } = useServices();
  const accountId = useSessionStore((state) => state.user?.id);
  const incidentId = useViewedIncident()?.id;
  const isFocused = useIsFocused();
  const readData = () => read(repositories);
  const { data } = useQuery({
    queryKey: ['local', accountId, incidentId, ...key],
    queryFn: readData,
    initialData: readData,
    meta: { tables },
    // A covered screen reads again when it is shown, not at each autosave of the one above it.
    enabled: isFocused,
    staleTime: Infinity,
    // An unused result would be shown, out of date, for a frame when its screen opens again.
    gcTime: 0,
    throwOnError: true,
  });
  return data as Data;
}
