import type { NetworkAdapter } from '@/adapters/network';
import { ApiError } from '@/api/api-error';
import type * as Api from '@/api/generated/schema';
import { normalizeServerUrl } from '@/api/server-url';
import { type ApiCall, sendApiCall } from '@/api/transport';

import {
  createMembershipActions,
  fetchMembership,
  type MembershipActions,
  type MembershipOptions,
  storeMembership,
} from './membership-actions';
import type { SessionStore } from './session-state';

/** Each method rejects with an `ApiError`, whose `code` says what to tell the user. */
export interface Session extends MembershipActions {
  store: SessionStore;
  /**
   * Rejects with `invalid_server_url` or `insecure_server_url`. Another address signs the account
   * out, because its tokens must not reach another host. Its records stay on the phone.
   */
  changeServerUrl(address: string): Promise<void>;
  signUp(request: Api.SignUpRequest): Promise<void>;
  /** Also answers `needsSignIn`. The membership is known by the time `user` is set. */
  signIn(request: Api.SignInRequest): Promise<void>;
  requestPasswordReset(email: string): Promise<void>;
  /** Sets the new password and signs in with it. */
  resetPassword(request: Api.PasswordResetConfirmation): Promise<void>;
  /** Works offline, and deletes no record. */
  signOut(): Promise<void>;
  updateProfile(profile: Api.ProfileUpdate): Promise<void>;
  changePassword(request: Api.PasswordChange): Promise<void>;
  /** Deletes the account on the server, then all its data on the phone, unsent records included. */
  deleteAccount(password: string): Promise<void>;
}

function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

export function createSession(options: MembershipOptions & { network: NetworkAdapter }): Session {
  const { database, accounts, activeAccount, store, network } = options;

  function resolveServerUrl(address = store.getState().serverUrl) {
    return normalizeServerUrl(address, network.allowsHttp);
  }

  async function requestPublic<Data>(call: ApiCall<Data>, address?: string) {
    return sendApiCall({ network, serverUrl: resolveServerUrl(address) }, call);
  }

  async function beginSession(call: ApiCall<Api.AuthTokens>) {
    const serverUrl = resolveServerUrl();
    const { user, accessToken, refreshToken } = await requestPublic(call, serverUrl);
    if (!user) throw new ApiError('captive_portal');
    const link = activeAccount.openLink(user.id, serverUrl, { accessToken, refreshToken });
    // The sign-in holds even if this fails; the stored membership then stands until the next sync.
    const membership = await fetchMembership(link).catch(() => undefined);

    const previousLink = activeAccount.getLink();
    if (previousLink?.accountId !== user.id) await previousLink?.connection.revoke();
    database.runTransaction(() => {
      accounts.signIn({ id: user.id, serverUrl, email: user.email, displayName: user.displayName });
      if (membership !== undefined) storeMembership(options, user.id, membership);
    });
    activeAccount.reload(link);
  }

  function signIn({ email, password }: Api.SignInRequest) {
    const body = { email: normalizeEmail(email), password };
    return beginSession((client) => client.POST('/api/v1/auth/sign-in', { body }));
  }

  async function signOut() {
    const link = activeAccount.getLink();
    accounts.signOut();
    activeAccount.reload();
    await link?.connection.revoke();
  }

  return {
    ...createMembershipActions(options),
    store,
    async changeServerUrl(address) {
      const serverUrl = resolveServerUrl(address);
      if (serverUrl === store.getState().serverUrl) return;
      activeAccount.storeServerUrl(serverUrl);
      await signOut();
    },
    signUp({ email, password, displayName }) {
      const body = { email: normalizeEmail(email), password, displayName };
      return beginSession((client) => client.POST('/api/v1/auth/sign-up', { body }));
    },
    signIn,
    async requestPasswordReset(email) {
      const body = { email: normalizeEmail(email) };
      await requestPublic((client) => client.POST('/api/v1/auth/forgot-password', { body }));
    },
    async resetPassword({ email, code, newPassword }) {
      const body = { email: normalizeEmail(email), code, newPassword };
      await requestPublic((client) => client.POST('/api/v1/auth/reset-password', { body }));
      await signIn({ email, password: newPassword });
    },
    signOut,
    async updateProfile(body) {
      const { accountId, connection } = activeAccount.requireLink();
      const { displayName } = await connection.request((client) =>
        client.PATCH('/api/v1/users/me', { body }),
      );
      accounts.update(accountId, { displayName });
      activeAccount.reload();
    },
    async changePassword(body) {
      const { connection } = activeAccount.requireLink();
      await connection.request((client) =>
        client.POST('/api/v1/users/me/change-password', { body }),
      );
    },
    async deleteAccount(password) {
      const { accountId, connection } = activeAccount.requireLink();
      await connection.request((client) =>
        client.POST('/api/v1/users/me/delete', { body: { password } }),
      );
      accounts.erase(accountId);
      activeAccount.reload();
      await connection.revoke();
    },
  };
}
