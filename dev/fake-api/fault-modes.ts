import type { FetchHandler } from '../adapters/network';
import type { DeviceState } from '../device-state';
import { createErrorResponse } from './state';

export type FaultMode = Exclude<DeviceState['apiMode'], 'real' | 'fake'>;

export const SLOW_RESPONSE_DELAY_MS = 4000;

/** Answers `request` as a server with the given fault does. `next` is the server without it. */
export async function applyFault(
  mode: FaultMode,
  request: Request,
  next: FetchHandler,
): Promise<Response> {
  switch (mode) {
    case 'slow':
      await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_DELAY_MS));
      return next(request);
    case 'timeout':
      return new Promise<never>(() => undefined);
    case '401':
      return createErrorResponse(401, 'not_authenticated');
    case '403':
      return request.url.includes('/teams/')
        ? createErrorResponse(403, 'not_approved_member')
        : next(request);
    case '500':
      return createErrorResponse(500, 'internal_error');
  }
}
