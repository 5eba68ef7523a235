import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { ClientConfig, CurrentMembership, UserProfile } from '@/api/generated/schema';

import { client, readResponse } from './client';
import { type ApiErrorCode, hasErrorCode } from './errors';
import { queryClient, sessionQueryKey } from './query-client';

const SESSION_POLL_INTERVAL_MS = 5000;

export interface Session {
  user: UserProfile;
  /** Null until the user has entered a team code. */
  membership: CurrentMembership | null;
}

function catchErrorCode(code: ApiErrorCode) {
  return (error: unknown): null => {
    if (hasErrorCode(error, code)) return null;
    throw error;
  };
}

async function fetchSignedInSession(): Promise<Session> {
  const user = await readResponse(client.GET('/api/v1/users/me'));
  const membership = await readResponse(client.GET('/api/v1/memberships/current')).catch(
    catchErrorCode('membership_not_found'),
  );
  return { user, membership };
}

async function fetchSession(): Promise<Session | null> {
  const session = await fetchSignedInSession().catch(catchErrorCode('not_authenticated'));
  const previousSession = queryClient.getQueryData<Session | null>(sessionQueryKey);
  // What one account loaded, sensitive answers included, must not be shown to the next.
  if (previousSession?.user.id !== session?.user.id) {
    queryClient.removeQueries({ queryKey: ['teams'] });
  }
  return session;
}

/** The data is null while nobody is signed in. */
export function useSession(): UseQueryResult<Session | null> {
  return useQuery({
    queryKey: sessionQueryKey,
    queryFn: fetchSession,
    staleTime: SESSION_POLL_INTERVAL_MS,
    refetchInterval: ({ state }) => state.data !== null && SESSION_POLL_INTERVAL_MS,
  });
}

/** A request that changes the user or the membership. It stays pending until both are reloaded. */
export function useSessionMutation<Variables = void>(
  sendRequest: (variables: Variables) => Promise<unknown>,
): UseMutationResult<unknown, Error, Variables> {
  return useMutation({
    mutationFn: sendRequest,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: sessionQueryKey }),
  });
}

export function useSignOut(): UseMutationResult<unknown, Error, void> {
  return useSessionMutation(() => readResponse(client.POST('/api/v1/auth/browser/sign-out')));
}

export function useClientConfig(): UseQueryResult<ClientConfig> {
  return useQuery({
    queryKey: ['config'],
    queryFn: () => readResponse(client.GET('/api/v1/config')),
    staleTime: Infinity,
  });
}
