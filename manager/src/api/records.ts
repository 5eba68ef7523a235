import { useTeam } from '@manager/hooks/use-team';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { FormDetail, TrackPoints } from '@/api/generated/schema';

import { client, readResponse } from './client';
import { hasErrorCode } from './errors';

const RETRY_INTERVAL_MS = 4000;

/** The snapshot poll reloads these queries on every change, so only a failure needs a timer. */
function getRetryInterval({ state }: { state: { error: Error | null } }): number | false {
  const isFinal = hasErrorCode(state.error, 'record_not_found', 'invalid_request');
  return state.error !== null && !isFinal && RETRY_INTERVAL_MS;
}

type ClientRequest<Data> = Parameters<typeof readResponse<Data>>[0];

/** One page of the list `name`, in the incident on screen. The last page stays while it loads. */
export function useRecordList<Query extends object, Page>(
  name: string,
  listQuery: Query,
  sendRequest: (options: {
    params: { path: { teamId: string }; query: Query & { incidentId: string } };
  }) => ClientRequest<Page>,
): UseQueryResult<Page> {
  const { teamId, incident } = useTeam();
  const query = { ...listQuery, incidentId: incident.id };
  return useQuery({
    queryKey: ['teams', teamId, 'records', name, query],
    queryFn: () => readResponse(sendRequest({ params: { path: { teamId }, query } })),
    placeholderData: keepPreviousData,
    refetchInterval: getRetryInterval,
  });
}

export function useRecordDetail<Detail>(
  name: string,
  recordId: string,
  sendRequest: (options: {
    params: { path: { teamId: string; recordId: string } };
  }) => ClientRequest<Detail>,
): UseQueryResult<Detail> {
  const { teamId, isAdmin } = useTeam();
  return useQuery({
    // The role decides whether the response holds sensitive answers.
    queryKey: ['teams', teamId, 'records', name, recordId, isAdmin],
    queryFn: () => readResponse(sendRequest({ params: { path: { teamId, recordId } } })),
    refetchInterval: getRetryInterval,
  });
}

export function useFormDetail(formId: string): UseQueryResult<FormDetail> {
  return useRecordDetail('form', formId, (options) =>
    client.GET('/api/v1/teams/{teamId}/forms/{recordId}', options),
  );
}

export function fetchTrackPoints(teamId: string, trackId: string): Promise<TrackPoints> {
  return readResponse(
    client.GET('/api/v1/teams/{teamId}/tracks/{trackId}/points', {
      params: { path: { teamId, trackId } },
    }),
  );
}
