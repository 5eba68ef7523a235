import type * as Api from '@/api/generated/schema';

import { requireUser } from './account-routes';
import { readJson } from './read-json';
import {
  FakeApiError,
  type FakeMembership,
  type FakeRequest,
  type FakeRoute,
  type FakeState,
  type FakeTeam,
} from './state';

export interface TeamAccess {
  team: FakeTeam;
  membership: FakeMembership;
}

export function requireApprovedMember(fakeRequest: FakeRequest): TeamAccess {
  const { state, pathParams } = fakeRequest;
  const user = requireUser(fakeRequest);
  const team = state.teams.find(({ id }) => id === pathParams.teamId);
  const membership = state.memberships.find(
    ({ userId, teamId }) => userId === user.id && teamId === team?.id,
  );
  if (!team || membership?.state !== 'approved') throw new FakeApiError(403, 'not_approved_member');
  return { team, membership };
}

function requireAdmin(fakeRequest: FakeRequest): TeamAccess {
  const access = requireApprovedMember(fakeRequest);
  if (access.membership.role !== 'teamAdmin') throw new FakeApiError(403, 'admin_required');
  return access;
}

/** Makes the membership the user's current one. Anyone not yet approved is pending again. */
export function requestMembership(
  state: FakeState,
  userId: string,
  teamId: string,
): FakeMembership {
  const earlier = state.memberships.find((one) => one.userId === userId && one.teamId === teamId);
  const pending: FakeMembership = {
    id: earlier?.id ?? crypto.randomUUID(),
    userId,
    teamId,
    state: 'pending',
    role: 'member',
    declineReason: null,
    adminRequestedAt: null,
    updatedAt: new Date().toISOString(),
  };
  const membership = earlier?.state === 'approved' ? earlier : pending;
  state.memberships = [...state.memberships.filter((other) => other !== earlier), membership];
  return membership;
}

function describeMembership(state: FakeState, membership?: FakeMembership): Api.CurrentMembership {
  const team = state.teams.find(({ id }) => id === membership?.teamId);
  if (!membership || !team) throw new FakeApiError(404, 'membership_not_found');
  const { userId, teamId, ...fields } = membership;
  return {
    ...fields,
    team: { id: teamId, name: team.name, currentIncident: team.currentIncident },
  };
}

function describeMember(state: FakeState, membership: FakeMembership): Api.TeamMember {
  const { teamId, ...fields } = membership;
  const { displayName = '', email = '' } = state.users.find(({ id }) => id === fields.userId) ?? {};
  const decision = { decidedBy: null, decidedByName: null, decidedAt: null };
  return {
    ...fields,
    ...decision,
    displayName,
    email,
    requestedAt: fields.updatedAt,
    lastSyncAt: null,
  };
}

export const teamRoutes: Record<string, FakeRoute> = {
  async 'POST /memberships'(fakeRequest) {
    const { state, request } = fakeRequest;
    const user = requireUser(fakeRequest);
    const { teamCode } = await readJson<Api.JoinRequest>(request);
    const team = state.teams.find(
      ({ code }) => code === teamCode.replace(/[\s-]/g, '').toUpperCase(),
    );
    if (!team) throw new FakeApiError(404, 'unknown_team_code');
    return describeMembership(state, requestMembership(state, user.id, team.id));
  },
  'GET /memberships/current'(fakeRequest) {
    const { state } = fakeRequest;
    const user = requireUser(fakeRequest);
    return describeMembership(
      state,
      state.memberships.findLast(({ userId }) => userId === user.id),
    );
  },
  'GET /teams/{teamId}/memberships'(fakeRequest) {
    const { state } = fakeRequest;
    const { team } = requireAdmin(fakeRequest);
    return state.memberships
      .filter(({ teamId }) => teamId === team.id)
      .map((membership) => describeMember(state, membership));
  },
  async 'PATCH /teams/{teamId}/memberships/{membershipId}'(fakeRequest) {
    const { state, request, pathParams } = fakeRequest;
    const { team } = requireAdmin(fakeRequest);
    const membership = state.memberships.find(
      ({ id, teamId }) => id === pathParams.membershipId && teamId === team.id,
    );
    if (!membership) throw new FakeApiError(404, 'membership_not_found');
    const update = await readJson<Api.MembershipUpdate>(request);
    Object.assign(membership, update, { updatedAt: new Date().toISOString() });
    return describeMember(state, membership);
  },
  'POST /teams/{teamId}/admin-request'(fakeRequest) {
    const { membership } = requireApprovedMember(fakeRequest);
    membership.adminRequestedAt = new Date().toISOString();
    return describeMembership(fakeRequest.state, membership);
  },
  'GET /teams/{teamId}/incidents': (fakeRequest) => [
    requireApprovedMember(fakeRequest).team.currentIncident,
  ],
};
