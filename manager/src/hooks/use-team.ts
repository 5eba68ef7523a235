import { createContext, use } from 'react';

import type { CurrentMembership, IncidentSummary, UserProfile } from '@/api/generated/schema';

/** The URL parameter that selects a past incident. Without it, pages show the current one. */
export const incidentParameter = 'incident';

export interface TeamContextValue {
  user: UserProfile;
  membership: CurrentMembership;
  teamId: string;
  isAdmin: boolean;
  /** The incident on screen. */
  incident: IncidentSummary;
  isPastIncident: boolean;
  incidents: IncidentSummary[];
  /** Returns `path` for an incident, by default the one on screen. */
  buildPath(path: string, incidentId?: string): string;
}

export const TeamContext = createContext<TeamContextValue | null>(null);

export function useTeam(): TeamContextValue {
  const team = use(TeamContext);
  if (!team) throw new Error('useTeam requires a TeamContext provider');
  return team;
}
