import { ApiError, hasErrorCode } from '@/api/api-error';
import type { CurrentMembership } from '@/api/generated/schema';
import type { Database } from '@/db/database';
import type { AccountRepository } from '@/db/repositories/accounts';

import type { AccountLink, ActiveAccount } from './active-account';
import type { SessionStore } from './session-state';

export interface MembershipActions {
  /** Rejects with `unknown_team_code` or `too_many_attempts`. */
  joinTeam(teamCode: string): Promise<void>;
  requestAdminRole(): Promise<void>;
  /** Reads the membership. Every sync does this. */
  refreshMembership(): Promise<void>;
  /** Reads the team's incidents and, for an admin, its members. */
  refreshTeam(): Promise<void>;
}

export interface MembershipOptions {
  database: Database;
  accounts: AccountRepository;
  activeAccount: ActiveAccount;
  store: SessionStore;
}

export async function fetchMembership(link: AccountLink): Promise<CurrentMembership | null> {
  try {
    const membership = await link.connection.request((client) =>
      client.GET('/api/v1/memberships/current'),
    );
    if (!membership.team) throw new ApiError('captive_portal');
    return membership;
  } catch (error) {
    if (hasErrorCode(error, 'membership_not_found')) return null;
    throw error;
  }
}

/**
 * Teammates' records are deleted for the explicit state `removed`, and for a membership of another
 * team, after which the phone would never learn of a removal. No status code deletes anything.
 */
export function storeMembership(
  { database, accounts }: MembershipOptions,
  accountId: string,
  membership: CurrentMembership | null,
): void {
  database.runTransaction(() => {
    accounts.update(accountId, { membership });
    if (!membership) return;
    const team = { accountId, teamId: membership.team.id };
    if (membership.state === 'approved') accounts.enterTeam(team, membership.team.name);
    accounts.purgeFormerTeams(accountId, membership.state === 'removed' ? null : team.teamId);
  });
}

export function createMembershipActions(options: MembershipOptions): MembershipActions {
  const { accounts, activeAccount, store } = options;

  function applyMembership(link: AccountLink, membership: CurrentMembership | null) {
    const isUnchanged = JSON.stringify(membership) === JSON.stringify(store.getState().membership);
    if (isUnchanged || !activeAccount.isCurrent(link)) return;
    storeMembership(options, link.accountId, membership);
    activeAccount.reload();
  }

  return {
    async joinTeam(teamCode) {
      const link = activeAccount.requireLink();
      const membership = await link.connection.request((client) =>
        client.POST('/api/v1/memberships', { body: { teamCode } }),
      );
      applyMembership(link, membership);
    },
    async requestAdminRole() {
      const link = activeAccount.requireTeamLink();
      const membership = await link.connection.request((client) =>
        client.POST('/api/v1/teams/{teamId}/admin-request', {
          params: { path: { teamId: link.teamId } },
        }),
      );
      applyMembership(link, membership);
    },
    async refreshMembership() {
      const link = activeAccount.requireLink();
      const previousMembership = store.getState().membership;
      const membership = await fetchMembership(link);
      // A join that finished during the request is newer than this response.
      if (store.getState().membership?.id === previousMembership?.id) {
        applyMembership(link, membership);
      }
    },
    async refreshTeam() {
      const link = activeAccount.requireTeamLink();
      const params = { path: { teamId: link.teamId } };
      const isAdmin = store.getState().membership?.role === 'teamAdmin';
      const [incidents, members] = await Promise.all([
        link.connection.request((client) =>
          client.GET('/api/v1/teams/{teamId}/incidents', { params }),
        ),
        isAdmin
          ? link.connection.request((client) =>
              client.GET('/api/v1/teams/{teamId}/memberships', { params }),
            )
          : [],
      ]);
      if (!Array.isArray(incidents)) throw new ApiError('captive_portal');
      if (!activeAccount.isCurrent(link)) return;
      accounts.updateTeam(link, { incidents, members });
      activeAccount.reload();
    },
  };
}
