import type { NetworkAdapter } from '@/adapters/network';
import type { SecureStorageAdapter } from '@/adapters/secure-storage';

import { ApiError } from './api-error';
import type { AuthTokens } from './generated/schema';
import { type ApiCall, sendApiCall, type TransportOptions } from './transport';

export type Tokens = Pick<AuthTokens, 'accessToken' | 'refreshToken'>;

interface AccountConnectionOptions {
  network: NetworkAdapter;
  secureStorage: SecureStorageAdapter;
  serverUrl: string;
  accountId: string;
  /** Given after a sign-in; otherwise they are read from secure storage. */
  tokens?: Tokens;
  onSignInRequired(): void;
}

/** Authorised requests of one account to one server. Its tokens never go anywhere else. */
export interface AccountConnection {
  request<Data>(call: ApiCall<Data>): Promise<Data>;
  /** Runs `send` with an access token, and again with a new one after a 401. */
  runAuthorized<Result>(send: (options: TransportOptions) => Promise<Result>): Promise<Result>;
  /** Aborts requests in flight. The stored tokens stay. */
  close(): void;
  /** Closes, deletes the stored tokens, and asks the server to end the session if it answers. */
  revoke(): Promise<void>;
}

/** A renewed token can itself expire before it is used, as when the app is suspended in between. */
const MAX_RENEWAL_COUNT = 2;

function isUnauthorized(error: unknown): boolean {
  return error instanceof ApiError && error.status === 401;
}

export function createAccountConnection(options: AccountConnectionOptions): AccountConnection {
  const { network, secureStorage, serverUrl, onSignInRequired } = options;
  const storageKey = `tokens.${options.accountId}`;
  const controller = new AbortController();
  const transport = { network, serverUrl, signal: controller.signal };
  let tokens = options.tokens ?? null;
  let storedTokens: Tokens | null = null;
  let refresh: Promise<Tokens> | null = null;
  let isRefused = false;

  function refuseSession(): never {
    isRefused = true;
    if (!controller.signal.aborted) onSignInRequired();
    throw new ApiError('sign_in_required');
  }

  async function readTokens() {
    if (tokens) return tokens;
    const json = await secureStorage.getItem(storageKey).catch((cause: unknown) => {
      throw new ApiError('secure_storage_unavailable', { cause });
    });
    // A concurrent request may have read, or even refreshed, the tokens in the meantime.
    if (!tokens && json) tokens = storedTokens = JSON.parse(json) as Tokens;
    return tokens;
  }

  /** A failed write leaves the tokens in memory, and the next request writes them again. */
  async function storeTokens(newTokens: Tokens) {
    if (newTokens === storedTokens || controller.signal.aborted) return;
    try {
      await secureStorage.setItem(storageKey, JSON.stringify(newTokens));
      storedTokens = newTokens;
    } catch {
      storedTokens = null;
    }
  }

  async function requestNewTokens({ refreshToken }: Tokens) {
    try {
      const response = await sendApiCall(transport, (client) =>
        client.POST('/api/v1/auth/refresh', { body: { refreshToken } }),
      );
      if (!response.accessToken || !response.refreshToken) throw new ApiError('captive_portal');
      tokens = { accessToken: response.accessToken, refreshToken: response.refreshToken };
      await storeTokens(tokens);
      return tokens;
    } catch (error) {
      if (isUnauthorized(error)) refuseSession();
      throw error;
    } finally {
      refresh = null;
    }
  }

  function refreshTokens(expiredTokens: Tokens) {
    if (isRefused) refuseSession();
    if (tokens && tokens !== expiredTokens) return tokens;
    return (refresh ??= requestNewTokens(expiredTokens));
  }

  async function runAuthorized<Result>(send: (options: TransportOptions) => Promise<Result>) {
    let sentTokens = (isRefused ? null : await readTokens()) ?? refuseSession();
    await storeTokens(sentTokens);
    for (let renewalCount = 0; ; renewalCount += 1) {
      try {
        return await send({ ...transport, accessToken: sentTokens.accessToken });
      } catch (error) {
        if (!isUnauthorized(error)) throw error;
      }
      // The server has just accepted the refresh token, so a sign-in would change nothing.
      if (renewalCount === MAX_RENEWAL_COUNT) throw new ApiError('renewed_token_refused');
      sentTokens = await refreshTokens(sentTokens);
    }
  }

  return {
    request: (call) => runAuthorized((authorized) => sendApiCall(authorized, call)),
    runAuthorized,
    close: () => controller.abort(),
    async revoke() {
      controller.abort();
      const refreshToken = (await readTokens().catch(() => null))?.refreshToken;
      // Signing out has to work offline and on a locked phone, so neither step may fail it.
      await secureStorage.deleteItem(storageKey).catch(() => undefined);
      if (!refreshToken) return;
      sendApiCall({ network, serverUrl }, (client) =>
        client.POST('/api/v1/auth/sign-out', { body: { refreshToken } }),
      ).catch(() => undefined);
    },
  };
}
