import { useTeam } from '@manager/hooks/use-team';
import { applyChanges, emptySnapshot, type IncidentSnapshot } from '@manager/lib/incident-snapshot';
import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Change, ChangePage, IncidentChangePage } from '@/api/generated/schema';

import { client, readResponse } from './client';
import { queryClient } from './query-client';

const CHANGE_POLL_INTERVAL_MS = 2000;
const CHANGE_PAGE_SIZE = 500;

interface FeedState {
  snapshot: IncidentSnapshot;
  /** The position in the team's feed up to which `snapshot` is complete. */
  cursor: number;
  databaseEpoch: string;
}

// Callers assert the page type: openapi-fetch's own drops the always-null payload of a message.
async function fetchAllPages<Page extends ChangePage>(
  cursor: number,
  fetchPage: (query: { cursor: number; limit: number }) => Promise<Page>,
) {
  const firstPage = await fetchPage({ cursor, limit: CHANGE_PAGE_SIZE });
  const changes: Change[] = [...firstPage.changes];
  let lastPage = firstPage;
  while (lastPage.hasMore) {
    lastPage = await fetchPage({ cursor: lastPage.nextCursor, limit: CHANGE_PAGE_SIZE });
    changes.push(...lastPage.changes);
  }
  return { changes, firstPage, lastPage };
}

async function loadIncident(teamId: string, incidentId: string): Promise<FeedState> {
  const { changes, firstPage } = await fetchAllPages(
    0,
    (query) =>
      readResponse(
        client.GET('/api/v1/teams/{teamId}/incidents/{incidentId}/changes', {
          params: { path: { teamId, incidentId }, query },
        }),
      ) as Promise<IncidentChangePage>,
  );
  return {
    snapshot: applyChanges(emptySnapshot, incidentId, changes),
    cursor: firstPage.teamCursor,
    databaseEpoch: firstPage.databaseEpoch,
  };
}

async function followFeed(teamId: string, incidentId: string, state: FeedState) {
  const { changes, lastPage } = await fetchAllPages(
    state.cursor,
    (query) =>
      readResponse(
        client.GET('/api/v1/teams/{teamId}/changes', { params: { path: { teamId }, query } }),
      ) as Promise<ChangePage>,
  );
  if (lastPage.databaseEpoch !== state.databaseEpoch) {
    // The database was restored from a backup, so the cursor and the loaded messages are void.
    void queryClient.resetQueries({ queryKey: ['teams', teamId, 'messages'] });
    return loadIncident(teamId, incidentId);
  }
  const snapshot = applyChanges(state.snapshot, incidentId, changes);
  return { ...state, snapshot, cursor: lastPage.nextCursor };
}

/** Lets a running request finish, or steady uploads would starve a slow link, then repeats it. */
async function reloadListsAndDetails(teamId: string): Promise<void> {
  const filters = { queryKey: ['teams', teamId, 'records'] };
  const wasFetching = queryClient.isFetching(filters) > 0;
  await queryClient.invalidateQueries(filters, { cancelRefetch: false });
  if (wasFetching) await queryClient.invalidateQueries(filters, { cancelRefetch: false });
}

function useFeedOptions() {
  const { teamId, incident } = useTeam();
  return queryOptions({
    queryKey: ['teams', teamId, 'snapshot', incident.id],
    async queryFn({ queryKey }): Promise<FeedState> {
      const state = queryClient.getQueryData<FeedState>(queryKey);
      const nextState = await (state
        ? followFeed(teamId, incident.id, state)
        : loadIncident(teamId, incident.id));
      if (nextState.snapshot !== state?.snapshot) void reloadListsAndDetails(teamId);
      return nextState;
    },
    structuralSharing: false,
    staleTime: CHANGE_POLL_INTERVAL_MS,
  });
}

function selectSnapshot({ snapshot }: FeedState): IncidentSnapshot {
  return snapshot;
}

/** Keeps the snapshot, lists and details current. Call once: each caller would start a timer. */
export function useSnapshotPolling(): void {
  useQuery({
    ...useFeedOptions(),
    refetchInterval: CHANGE_POLL_INTERVAL_MS,
    refetchIntervalInBackground: true,
    notifyOnChangeProps: [],
  });
}

export function useSnapshotQuery(): UseQueryResult<IncidentSnapshot> {
  return useQuery({ ...useFeedOptions(), select: selectSnapshot });
}

/** Undefined until the incident has loaded. */
export function useSnapshot(): IncidentSnapshot | undefined {
  return useSnapshotQuery().data;
}
