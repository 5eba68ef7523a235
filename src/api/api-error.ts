import type { ErrorCode } from './generated/schema';

/** Failures for which the server sent no code of its own. */
export type ClientErrorCode =
  | 'no_connection'
  /** Something other than our server answered, such as a Wi-Fi login page. */
  | 'captive_portal'
  | 'timeout'
  /** The refresh token is missing or was refused. */
  | 'sign_in_required'
  /** The session is valid, but one request met a 401 with every access token that it was given. */
  | 'renewed_token_refused'
  /** The tokens could not be read, as happens before a phone's first unlock. */
  | 'secure_storage_unavailable'
  /** The account signed out while the request was in flight. */
  | 'cancelled'
  | 'invalid_server_url'
  | 'insecure_server_url';

export type ApiErrorCode = ErrorCode | ClientErrorCode;

interface ApiErrorDetails {
  status?: number;
  retryAfterMs?: number;
  cause?: unknown;
}

/** Screens choose their text from `code`. The message is for logs and holds no submitted value. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;
  /** Null when no response of our server arrived. */
  readonly status: number | null;
  readonly retryAfterMs: number | null;

  constructor(code: ApiErrorCode, { status, retryAfterMs, cause }: ApiErrorDetails = {}) {
    super(status ? `Request failed with ${status} ${code}` : `Request failed: ${code}`, { cause });
    this.name = 'ApiError';
    this.code = code;
    this.status = status ?? null;
    this.retryAfterMs = retryAfterMs ?? null;
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}
