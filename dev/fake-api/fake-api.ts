import type * as Api from '@/api/generated/schema';

import type { FetchHandler } from '../adapters/network';
import { accountRoutes, addUser } from './account-routes';
import { feedRoutes } from './feed-routes';
import { mutationRoutes } from './mutation-routes';
import {
  createErrorResponse,
  FakeApiError,
  type FakeRoute,
  type FakeState,
  type FakeTeam,
} from './state';
import { requestMembership, teamRoutes } from './team-routes';

/** The server's API in memory. The contract tests hold it to the real one. */
export interface FakeApi {
  fetch: FetchHandler;
  getState(): FakeState;
  /** What the operator's `create-team` does. */
  createTeam(name: string, code: string, admin: Api.SignUpRequest): FakeTeam;
  expireAccessTokens(): void;
  revokeSessions(): void;
  /** Returns a function that restores this moment's data and changes `databaseEpoch`. */
  createBackup(): () => void;
}

const health: Api.Health = { service: 'sectormark' };
const config: Api.ClientConfig = {
  version: 'fake',
  mapboxToken: null,
  isMailConfigured: false,
  hasAddresses: false,
};

const routesByPattern: Record<string, FakeRoute> = {
  'GET /health': () => health,
  'GET /ready': () => health,
  'GET /config': () => config,
  ...accountRoutes,
  ...teamRoutes,
  ...mutationRoutes,
  ...feedRoutes,
};

const routes = Object.entries(routesByPattern).map(([pattern, handle]) => ({
  handle,
  matcher: new RegExp(`^${pattern.replace(' ', ' /api/v1').replace(/{(\w+)}/g, '(?<$1>[^/]+)')}$`),
}));

async function answerRequest(state: FakeState, request: Request): Promise<Response> {
  const { pathname, searchParams: query } = new URL(request.url);
  for (const { matcher, handle } of routes) {
    const match = matcher.exec(`${request.method} ${pathname}`);
    if (!match) continue;
    try {
      const result = await handle({ state, request, query, pathParams: match.groups ?? {} });
      if (result instanceof Response) return result;
      return result === undefined ? new Response(null, { status: 204 }) : Response.json(result);
    } catch (error) {
      if (error instanceof FakeApiError) return createErrorResponse(error.status, error.code);
      throw error;
    }
  }
  return createErrorResponse(404, 'not_found');
}

export function createFakeApi(): FakeApi {
  const state: FakeState = {
    databaseEpoch: crypto.randomUUID(),
    users: [],
    sessions: [],
    accessTokens: new Map(),
    memberships: [],
    teams: [],
  };

  return {
    fetch: (request) => answerRequest(state, request),
    getState: () => state,
    createTeam(name, code, admin) {
      const startedAt = new Date().toISOString();
      const team: FakeTeam = {
        id: crypto.randomUUID(),
        name,
        code,
        currentIncident: { id: crypto.randomUUID(), name: 'Exercise', isExercise: true, startedAt },
        changeSequence: 0,
        lastReceivedAtMs: 0,
        records: new Map(),
        photoFiles: new Map(),
      };
      state.teams.push(team);
      const membership = requestMembership(state, addUser(state, admin).id, team.id);
      Object.assign(membership, { state: 'approved', role: 'teamAdmin' });
      return team;
    },
    expireAccessTokens: () => state.accessTokens.clear(),
    revokeSessions() {
      state.sessions = [];
    },
    createBackup() {
      const teamBackups = state.teams.map((team) => ({ team, backup: structuredClone(team) }));
      return () => {
        teamBackups.forEach(({ team, backup }) => Object.assign(team, backup));
        state.databaseEpoch = crypto.randomUUID();
      };
    },
  };
}
