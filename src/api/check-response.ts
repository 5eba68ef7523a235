import type { HttpResponse } from '@/adapters/network';
import { MINUTE_MS, SECOND_MS } from '@/lib/time';

import { ApiError } from './api-error';
import type { ErrorBody, ErrorCode } from './generated/schema';

const DEFAULT_RETRY_AFTER_MS = 30 * SECOND_MS;
const MAX_RETRY_AFTER_MS = 60 * MINUTE_MS;

function parseRetryAfterMs({ headers }: HttpResponse): number {
  const value = headers['retry-after'] ?? '';
  // A date is measured against the response's own date, because the phone's clock may be wrong.
  const delayMs = /^\d+$/.test(value)
    ? Number(value) * SECOND_MS
    : Date.parse(value) - Date.parse(headers.date ?? '');
  if (Number.isNaN(delayMs)) return DEFAULT_RETRY_AFTER_MS;
  return Math.min(Math.max(delayMs, SECOND_MS), MAX_RETRY_AFTER_MS);
}

function readErrorCode({ body }: HttpResponse): ErrorCode | null {
  try {
    const { code, detail } = JSON.parse(body) as Partial<ErrorBody>;
    return typeof code === 'string' && typeof detail === 'string' ? code : null;
  } catch {
    return null;
  }
}

/** The statuses that a proxy in front of our server sends with a body of its own. */
function inferProxyErrorCode(status: number): ErrorCode | null {
  if (status === 413) return 'request_too_large';
  if (status === 429) return 'too_many_attempts';
  // 511 is the status that a captive portal is meant to use.
  return status >= 500 && status !== 511 ? 'internal_error' : null;
}

/** Throws an `ApiError` unless `response` is a success that came from our server. */
export function checkResponse(response: HttpResponse): void {
  const { status, headers } = response;
  if (status >= 200 && status < 300) {
    if (status === 204 || headers['content-type']?.startsWith('application/json')) return;
    throw new ApiError('captive_portal');
  }
  const code = readErrorCode(response) ?? inferProxyErrorCode(status);
  if (!code) throw new ApiError('captive_portal');
  const retryAfterMs = status === 429 ? parseRetryAfterMs(response) : undefined;
  throw new ApiError(code, { status, retryAfterMs });
}
