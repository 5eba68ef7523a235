import type { CoreAdapters } from '@/adapters/app-adapters';
import {
  type AccountConnection,
  createAccountConnection,
  type Tokens,
} from '@/api/account-connection';
import { ApiError } from '@/api/api-error';
import type { TeamKey } from '@/db/records/context';
import type { AccountRepository } from '@/db/repositories/accounts';
import type { PreferenceRepository } from '@/db/repositories/preferences';

import { selectApprovedTeam, type SessionStore } from './session-state';

const serverUrlKey = 'serverUrl';

export interface AccountLink {
  accountId: string;
  connection: AccountConnection;
}

/** One server, account and team. A request is chosen, sent and recorded under the same link. */
export interface TeamLink extends AccountLink, TeamKey {}

/** Keeps the session store and the connection in step with the account that is signed in. */
export interface ActiveAccount {
  /** Publishes the stored account. `link` replaces the connection, after a sign-in. */
  reload(link?: AccountLink): void;
  openLink(accountId: string, serverUrl: string, tokens?: Tokens): AccountLink;
  getLink(): AccountLink | null;
  requireLink(): AccountLink;
  /** Null unless a team has approved the account. */
  getTeamLink(): TeamLink | null;
  requireTeamLink(): TeamLink;
  /** False once the account has signed out or left the team, so that a late response is dropped. */
  isCurrent(link: AccountLink | TeamLink): boolean;
  storeServerUrl(serverUrl: string): void;
}

interface ActiveAccountOptions {
  adapters: CoreAdapters;
  accounts: AccountRepository;
  devicePreferences: PreferenceRepository;
  store: SessionStore;
}

export function createActiveAccount(options: ActiveAccountOptions): ActiveAccount {
  const { adapters, accounts, devicePreferences, store } = options;
  const { network, secureStorage } = adapters;
  let link: AccountLink | null = null;

  function openLink(accountId: string, serverUrl: string, tokens?: Tokens): AccountLink {
    const onSignInRequired = () => store.setState({ needsSignIn: true });
    const account = { accountId, serverUrl, tokens, onSignInRequired };
    return {
      accountId,
      connection: createAccountConnection({ network, secureStorage, ...account }),
    };
  }

  function getTeamLink() {
    const team = selectApprovedTeam(store.getState());
    return link && team && { ...link, teamId: team.id };
  }

  return {
    reload(newLink) {
      const account = accounts.findSignedIn();
      const previousLink = link;
      link = account && (newLink ?? link ?? openLink(account.id, account.serverUrl));
      if (link !== previousLink) previousLink?.connection.close();

      const membership = account?.membership ?? null;
      const team =
        account && membership?.state === 'approved'
          ? accounts.findTeam({ accountId: account.id, teamId: membership.team.id })
          : null;
      store.setState({
        serverUrl:
          account?.serverUrl ?? devicePreferences.get(serverUrlKey) ?? network.defaultServerUrl,
        user: account && { id: account.id, email: account.email, displayName: account.displayName },
        membership,
        needsSignIn: link === previousLink && store.getState().needsSignIn,
        members: team?.members ?? [],
        incidents: team?.incidents ?? [],
      });
    },
    openLink,
    getLink: () => link,
    requireLink() {
      if (!link) throw new ApiError('sign_in_required');
      return link;
    },
    getTeamLink,
    requireTeamLink() {
      const teamLink = getTeamLink();
      if (!teamLink) throw new ApiError('not_approved_member');
      return teamLink;
    },
    isCurrent: (other) =>
      other.connection === link?.connection &&
      (!('teamId' in other) || other.teamId === getTeamLink()?.teamId),
    storeServerUrl: (serverUrl) => devicePreferences.set(serverUrlKey, serverUrl),
  };
}
