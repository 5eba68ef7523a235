import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { IncidentInput, IncidentSummary, TeamSummary } from '@/api/generated/schema';

import { client, readResponse } from './client';
import { queryClient, sessionQueryKey } from './query-client';

/** Reloads when another admin starts an incident, which the session poll reports. */
export function useIncidents({
  id: teamId,
  currentIncident,
}: TeamSummary): UseQueryResult<IncidentSummary[]> {
  return useQuery({
    queryKey: ['teams', teamId, 'incidents', currentIncident],
    queryFn: () =>
      readResponse(
        client.GET('/api/v1/teams/{teamId}/incidents', { params: { path: { teamId } } }),
      ),
    placeholderData: (previousIncidents) => previousIncidents,
  });
}

/** Updates the incident with `incidentId`, or starts the next incident when it is absent. */
export function useSaveIncident(
  teamId: string,
  incidentId?: string,
): UseMutationResult<IncidentSummary, Error, IncidentInput> {
  return useMutation({
    mutationFn: (body) =>
      readResponse(
        incidentId === undefined
          ? client.POST('/api/v1/teams/{teamId}/incidents', { params: { path: { teamId } }, body })
          : client.PUT('/api/v1/teams/{teamId}/incidents/{incidentId}', {
              params: { path: { teamId, incidentId } },
              body,
            }),
      ),
    onSettled: () =>
      Promise.all([
        queryClient.invalidateQueries({ queryKey: sessionQueryKey }),
        queryClient.invalidateQueries({ queryKey: ['teams', teamId, 'incidents'] }),
      ]),
  });
}
