import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CurrentMembership, IncidentSummary, TeamMember } from '@/api/generated/schema';

export interface SessionUser {
  id: string;
  email: string;
  displayName: string;
}

/** The last known state. All of it but `needsSignIn` is stored, so it is there offline. */
export interface SessionState {
  /** Empty until the user has entered one, in a build that names no server. */
  serverUrl: string;
  user: SessionUser | null;
  membership: CurrentMembership | null;
  /** The server refused the session. The app stays usable, and the queue waits for a sign-in. */
  needsSignIn: boolean;
  /** Filled for a team admin only. */
  members: TeamMember[];
  incidents: IncidentSummary[];
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(): SessionStore {
  return createStore<SessionState>(() => ({
    serverUrl: '',
    user: null,
    membership: null,
    needsSignIn: false,
    members: [],
    incidents: [],
  }));
}

export function selectApprovedTeam({ membership }: SessionState): CurrentMembership['team'] | null {
  return membership?.state === 'approved' ? membership.team : null;
}

/** The incident that lists show: the chosen one if the team has it, otherwise the current one. */
export function selectViewedIncident(
  state: SessionState,
  viewedIncidentId: string | null,
): IncidentSummary | null {
  const team = selectApprovedTeam(state);
  if (!team) return null;
  return state.incidents.find(({ id }) => id === viewedIncidentId) ?? team.currentIncident;
}
