import { useTeam } from '@manager/hooks/use-team';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { MembershipUpdate, TeamCode, TeamMember } from '@/api/generated/schema';

import { client, readResponse } from './client';
import { queryClient, sessionQueryKey } from './query-client';

const MEMBER_POLL_INTERVAL_MS = 4000;

/** Loads nothing for a user who is not an admin. */
export function useMembers(): UseQueryResult<TeamMember[]> {
  const { teamId, isAdmin } = useTeam();
  return useQuery({
    queryKey: ['teams', teamId, 'members'],
    queryFn: () =>
      readResponse(
        client.GET('/api/v1/teams/{teamId}/memberships', { params: { path: { teamId } } }),
      ),
    enabled: isAdmin,
    refetchInterval: MEMBER_POLL_INTERVAL_MS,
  });
}

/** True for a request to join the team or to become an admin. */
export function isAwaitingDecision({ state, role, adminRequestedAt }: TeamMember): boolean {
  return (
    state === 'pending' || (state === 'approved' && role === 'member' && adminRequestedAt !== null)
  );
}

export function useUpdateMembership(
  membershipId: string,
): UseMutationResult<TeamMember, Error, MembershipUpdate> {
  const { teamId } = useTeam();
  return useMutation({
    mutationFn: (body) =>
      readResponse(
        client.PATCH('/api/v1/teams/{teamId}/memberships/{membershipId}', {
          params: { path: { teamId, membershipId } },
          body,
        }),
      ),
    onSettled: () =>
      Promise.all([
        queryClient.invalidateQueries({ queryKey: ['teams', teamId, 'members'] }),
        queryClient.invalidateQueries({ queryKey: sessionQueryKey }),
      ]),
  });
}

export function useTeamCode(): UseQueryResult<TeamCode> {
  const { teamId } = useTeam();
  return useQuery({
    queryKey: ['teams', teamId, 'code'],
    queryFn: () =>
      readResponse(client.GET('/api/v1/teams/{teamId}/code', { params: { path: { teamId } } })),
  });
}

export function useReplaceTeamCode(): UseMutationResult<TeamCode, Error, void> {
  const { teamId } = useTeam();
  return useMutation({
    mutationFn: () =>
      readResponse(client.POST('/api/v1/teams/{teamId}/code', { params: { path: { teamId } } })),
    // Also after a failure: the server may have replaced the code and its response been lost.
    onSettled: () => queryClient.invalidateQueries({ queryKey: ['teams', teamId, 'code'] }),
  });
}
