import type { AuthTokens, MutationResults } from '@/api/generated/schema';

import type { FetchHandler } from '../../../dev/adapters/network';
import type { Interceptor } from '../../support/fake-deployment';
import {
  answerWithError,
  answerWithLoginPage,
  dropConnection,
  loseResponse,
} from '../../support/request-faults';

/** The network between all phones and the real server. */
export interface UnreliableLink {
  fetch: FetchHandler;
  setFaultRate(rate: number): void;
  endFaults(): void;
  /** Makes the server refuse every access token that it has seen so far. */
  expireAccessTokens(): void;
  /** The next `requestCount` authorized requests arrive with an expired token, even a renewed one. */
  expireTokensInFlight(requestCount: number): void;
  /** Delivers the copies of earlier requests that the network has held back. */
  deliverLateRequests(): Promise<void>;
  /** Whether the server has accepted the revision, whether or not its phone learned of it. */
  isAccepted(recordId: string, revision: number): boolean;
  /** Resolves when no request is at the server, including those that a phone has abandoned. */
  waitUntilQuiet(): Promise<void>;
}

export function createUnreliableLink(random: () => number): UnreliableLink {
  const usedTokens = new Set<string>();
  const expiredTokens = new Set<string>();
  const acceptedRevisions = new Set<string>();
  const openRequests = new Set<Promise<unknown>>();
  const lateRequests: Request[] = [];
  let faultRate = 0;
  let expiringRequestCount = 0;

  // A request that has left the phone reaches the server even if the phone then gives it up.
  async function exchange(request: Request) {
    const headers = new Headers(request.headers);
    const token = headers.get('authorization') ?? '';
    if (token && expiringRequestCount > 0) {
      expiringRequestCount -= 1;
      expiredTokens.add(token);
    }
    if (expiredTokens.has(token)) headers.set('authorization', 'Bearer expired');
    if (token) usedTokens.add(token);
    const body = request.body && (await request.arrayBuffer());
    const response = await fetch(request.url, { method: request.method, headers, body });
    // The server issues the same token twice within a second, and the second one is valid.
    if (response.ok && request.url.endsWith('/refresh')) {
      const { accessToken } = (await response.clone().json()) as AuthTokens;
      expiredTokens.delete(`Bearer ${accessToken}`);
    }
    if (response.ok && request.url.endsWith('/mutations')) {
      const { results } = (await response.clone().json()) as MutationResults;
      for (const { recordId, revision, status } of results) {
        if (status === 'accepted') acceptedRevisions.add(`${recordId}@${revision}`);
      }
    }
    return response;
  }

  function forwardRequest(request: Request) {
    const response = exchange(request);
    openRequests.add(response);
    return response.finally(() => openRequests.delete(response));
  }

  const duplicateNow: Interceptor = async (request, next) => {
    const [response] = await Promise.all([next(request.clone()), next(request)]);
    return response;
  };
  const duplicateLater: Interceptor = (request, next) => {
    if (request.url.includes('/teams/')) lateRequests.push(request.clone());
    return next(request);
  };
  const deliverLate: Interceptor = (request, next) => {
    if (request.url.includes('/teams/')) lateRequests.push(request);
    return dropConnection(request, next);
  };
  const faults = [
    loseResponse,
    loseResponse,
    duplicateNow,
    duplicateLater,
    deliverLate,
    answerWithError(500),
    answerWithError(503, 'database_unavailable'),
    answerWithLoginPage,
  ];

  return {
    async fetch(request) {
      // The user repeats a sign-in or a join that failed, so those have no faults here.
      const isUserAction = /sign-in|memberships$/.test(request.url);
      const hasFault = !isUserAction && random() < faultRate;
      const fault = hasFault ? faults[Math.floor(random() * faults.length)] : undefined;
      return fault ? fault(request, forwardRequest) : forwardRequest(request);
    },
    setFaultRate(rate) {
      faultRate = rate;
    },
    endFaults() {
      faultRate = 0;
      expiringRequestCount = 0;
    },
    expireTokensInFlight(requestCount) {
      expiringRequestCount = requestCount;
    },
    expireAccessTokens: () => usedTokens.forEach((token) => expiredTokens.add(token)),
    async deliverLateRequests() {
      await Promise.all(lateRequests.splice(0).map(forwardRequest));
    },
    isAccepted: (recordId, revision) => acceptedRevisions.has(`${recordId}@${revision}`),
    async waitUntilQuiet() {
      while (openRequests.size > 0) await Promise.allSettled(openRequests);
    },
  };
}
