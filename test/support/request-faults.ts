import type { ErrorCode } from '@/api/generated/schema';

import { createErrorResponse } from '../../dev/fake-api/state';
import type { Interceptor } from './fake-deployment';

export const anyRequest = /./;
export const mutationRequests = /POST .*\/mutations$/;
export const photoUploads = /PUT .*\/photos\//;

export function answerWithError(
  status: number,
  code: ErrorCode = 'internal_error',
  headers?: Record<string, string>,
): Interceptor {
  return () => createErrorResponse(status, code, headers);
}

export const answerNever: Interceptor = () => new Promise<never>(() => undefined);

export const dropConnection: Interceptor = () => Promise.reject(new Error('Connection reset'));

export const answerWithLoginPage: Interceptor = () =>
  new Response('<html>Accept the terms</html>', { headers: { 'content-type': 'text/html' } });

/** The server handles the request, and its response never arrives. */
export const loseResponse: Interceptor = async (request, next) => {
  await next(request);
  throw new Error('Connection reset');
};

/** Applies `interceptor` to the first `count` requests and lets the later ones through. */
export function limitTo(count: number, interceptor: Interceptor): Interceptor {
  let remainingCount = count;
  return (request, next) => (remainingCount-- > 0 ? interceptor(request, next) : next(request));
}

/** Holds requests before the server sees them, until `release` lets those held so far through. */
export function createGate(): { hold: Interceptor; release(): void; countHeld(): number } {
  const waiters: (() => void)[] = [];
  return {
    hold: (request, next) =>
      new Promise<void>((resolve) => waiters.push(resolve)).then(() => next(request)),
    release: () => waiters.splice(0).forEach((resolve) => resolve()),
    countHeld: () => waiters.length,
  };
}
