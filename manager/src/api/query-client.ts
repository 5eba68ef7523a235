import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import { hasErrorCode } from './errors';

export const sessionQueryKey = ['session'];

/** A refusal can mean that the session ended or the membership changed; the router then reacts. */
function recheckSession(error: Error): void {
  if (hasErrorCode(error, 'not_authenticated', 'not_approved_member', 'admin_required')) {
    void queryClient.invalidateQueries({ queryKey: sessionQueryKey }, { cancelRefetch: false });
  }
}

export const queryClient = new QueryClient({
  queryCache: new QueryCache({ onError: recheckSession }),
  mutationCache: new MutationCache({ onError: recheckSession }),
  // A server at the base can be reachable while the browser reports that it is offline.
  defaultOptions: {
    queries: { networkMode: 'always', retry: false },
    mutations: { networkMode: 'always' },
  },
});
