import createClient from 'openapi-fetch';

import type { ErrorBody, paths } from '@/api/generated/schema';

import { ApiError } from './errors';

const REQUEST_TIMEOUT_MS = 60_000;

/** The session is an HttpOnly cookie, which the browser adds to requests to its own origin. */
export const client = createClient<paths>({
  fetch: (request) =>
    fetch(request, {
      signal: AbortSignal.any([request.signal, AbortSignal.timeout(REQUEST_TIMEOUT_MS)]),
    }),
});

interface ClientResult<Data> {
  data?: Data;
  error?: unknown;
  response: Response;
}

function isErrorBody(body: unknown): body is ErrorBody {
  return typeof body === 'object' && body !== null && 'code' in body && 'detail' in body;
}

/** Returns the body of a successful response, and throws an `ApiError` for anything else. */
export async function readResponse<Data>(request: Promise<ClientResult<Data>>): Promise<Data> {
  const { data, error, response } = await request.catch((cause: unknown) => {
    throw new ApiError('unreachable', 'The request failed or its body is not JSON', { cause });
  });
  if (response.ok) return data as Data;
  if (isErrorBody(error)) throw new ApiError(error.code, error.detail);
  throw new ApiError('unreachable', `A proxy answered with status ${response.status}`);
}
