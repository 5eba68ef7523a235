import { useTeam } from '@manager/hooks/use-team';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { DeleteMutation, UpsertMutation } from '@/api/generated/schema';

import { client, readResponse } from './client';
import { ApiError } from './errors';
import { queryClient } from './query-client';

type RecordMutation = UpsertMutation | Omit<DeleteMutation, 'payload'>;

function reloadIncidentData(teamId: string): void {
  void queryClient.invalidateQueries({ queryKey: ['teams', teamId, 'snapshot'] });
  void queryClient.invalidateQueries({ queryKey: ['teams', teamId, 'messages'] });
}

/** Sends one mutation. Sending the same one again after a failure is safe. */
export function useRecordMutation(): UseMutationResult<void, Error, RecordMutation> {
  const { teamId } = useTeam();
  return useMutation({
    async mutationFn(mutation) {
      const { results } = await readResponse(
        client.POST('/api/v1/teams/{teamId}/mutations', {
          params: { path: { teamId } },
          body: { mutations: [mutation] },
        }),
      );
      const error = results[0]?.error;
      if (error) throw new ApiError(error.code, error.detail);
    },
    onSuccess: () => reloadIncidentData(teamId),
  });
}

/** The variable is the id of the incident to move the record to. */
export function useMoveRecord(recordId: string): UseMutationResult<unknown, Error, string> {
  const { teamId } = useTeam();
  return useMutation({
    mutationFn: (incidentId) =>
      readResponse(
        client.PUT('/api/v1/teams/{teamId}/records/{recordId}/incident', {
          params: { path: { teamId, recordId } },
          body: { incidentId },
        }),
      ),
    onSuccess: () => reloadIncidentData(teamId),
  });
}
