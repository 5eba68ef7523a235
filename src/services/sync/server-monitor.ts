import type { NetworkAdapter } from '@/adapters/network';
import { ApiError, hasErrorCode } from '@/api/api-error';
import { sendApiCall } from '@/api/transport';
import { SECOND_MS } from '@/lib/time';
import type { SessionStore } from '@/services/session/session-state';

import type { ServerStatus, SyncStore } from './sync-state';

const PROBE_TIMEOUT_MS = 10 * SECOND_MS;

/**
 * Keeps `serverStatus`. Any success proves that the server is reachable, but only a probe proves
 * that it is not: one request can fail for a reason of its own, and must not stop the others.
 */
export interface ServerMonitor {
  /** Passes on the request's result, once `serverStatus` reflects it. */
  observeRequest<Result>(request: Promise<Result>): Promise<Result>;
  probeServer(): Promise<void>;
  isReachable(): boolean;
}

function mayBeOutage(error: unknown): boolean {
  if (hasErrorCode(error, 'no_connection', 'captive_portal', 'timeout')) return true;
  return error instanceof ApiError && error.status !== null && error.status >= 500;
}

export function createServerMonitor(
  network: NetworkAdapter,
  sessionStore: SessionStore,
  syncStore: SyncStore,
): ServerMonitor {
  let probe: Promise<void> | null = null;
  let successCount = 0;

  async function fetchServerStatus(): Promise<ServerStatus> {
    const { serverUrl } = sessionStore.getState();
    try {
      const { service } = await sendApiCall(
        { network, serverUrl, timeoutMs: PROBE_TIMEOUT_MS },
        (client) => client.GET('/api/v1/ready'),
      );
      return service === 'sectormark' ? 'reachable' : 'captivePortal';
    } catch (error) {
      // A server that cannot store photos still takes records.
      if (hasErrorCode(error, 'storage_full', 'storage_unavailable')) return 'reachable';
      return hasErrorCode(error, 'captive_portal') ? 'captivePortal' : 'unreachable';
    }
  }

  async function runProbe() {
    const earlierSuccessCount = successCount;
    const serverStatus = await fetchServerStatus();
    probe = null;
    // A request that succeeded during the probe is the newer evidence.
    if (successCount === earlierSuccessCount) syncStore.setState({ serverStatus });
  }

  const probeServer = () => (probe ??= runProbe());

  return {
    async observeRequest(request) {
      try {
        const result = await request;
        successCount += 1;
        syncStore.setState({ serverStatus: 'reachable' });
        return result;
      } catch (error) {
        if (mayBeOutage(error)) await probeServer();
        throw error;
      }
    },
    probeServer,
    isReachable: () => syncStore.getState().serverStatus === 'reachable',
  };
}
