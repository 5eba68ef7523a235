import { useIncidents } from '@manager/api/incidents';
import { type Session, useSession } from '@manager/api/session';
import { ErrorState } from '@manager/components/ui/error-state';
import { LoadingState } from '@manager/components/ui/loading-state';
import { incidentParameter, TeamContext, type TeamContextValue } from '@manager/hooks/use-team';
import { type ReactNode, useMemo } from 'react';
import { Navigate, Outlet, useLocation, useOutletContext, useSearchParams } from 'react-router';

import type { CurrentMembership, UserProfile } from '@/api/generated/schema';

export function FullPage({ children }: { children: ReactNode }) {
  return (
    <main className="flex min-h-dvh">
      <title>Sectormark</title>
      <h1 className="sr-only">Sectormark</h1>
      {children}
    </main>
  );
}

function PendingPage({ query }: { query: { error: Error | null; refetch(): unknown } }) {
  return (
    <FullPage>
      {query.error ? (
        <ErrorState error={query.error} onRetry={() => void query.refetch()} />
      ) : (
        <LoadingState />
      )}
    </FullPage>
  );
}

/** Sends a signed-in user on to the page that they first asked for. */
export function GuestRoutes() {
  const session = useSession();
  const state: { returnPath?: string } | null = useLocation().state;
  return session.data ? <Navigate to={state?.returnPath ?? '/'} replace /> : <Outlet />;
}

export function SignedInRoutes() {
  const session = useSession();
  const { pathname, search } = useLocation();
  if (session.data === undefined) return <PendingPage query={session} />;
  if (session.data === null) {
    return <Navigate to="/sign-in" state={{ returnPath: pathname + search }} replace />;
  }
  return <Outlet context={session.data} />;
}

function TeamProvider({ user, membership }: { user: UserProfile; membership: CurrentMembership }) {
  const incidentsQuery = useIncidents(membership.team);
  const [searchParams] = useSearchParams();
  const requestedIncidentId = searchParams.get(incidentParameter);
  const incidents = incidentsQuery.data;

  const team = useMemo((): TeamContextValue => {
    const { id: teamId, currentIncident } = membership.team;
    const incident = incidents?.find(({ id }) => id === requestedIncidentId) ?? currentIncident;
    return {
      user,
      membership,
      teamId,
      isAdmin: membership.role === 'teamAdmin',
      incident,
      isPastIncident: incident.id !== currentIncident.id,
      incidents: incidents ?? [currentIncident],
      buildPath(path, incidentId = incident.id) {
        if (incidentId === currentIncident.id) return path;
        return `${path}${path.includes('?') ? '&' : '?'}${incidentParameter}=${incidentId}`;
      },
    };
  }, [user, membership, incidents, requestedIncidentId]);

  // Showing the current incident meanwhile would put the wrong records under the user's link.
  if (requestedIncidentId && !incidents) return <PendingPage query={incidentsQuery} />;
  return (
    <TeamContext value={team}>
      <Outlet />
    </TeamContext>
  );
}

export function TeamRoutes() {
  const { user, membership } = useOutletContext<Session>();
  if (membership?.state !== 'approved') return <Navigate to="/join-team" replace />;
  return <TeamProvider user={user} membership={membership} />;
}
