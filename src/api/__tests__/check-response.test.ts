import type { ApiError } from '@/api/api-error';
import { checkResponse } from '@/api/check-response';

function captureError(status: number, body: string, headers: Record<string, string> = {}) {
  try {
    checkResponse({ status, body, headers });
    return null;
  } catch (error) {
    return error as ApiError;
  }
}

it("takes the code from the server's error body", () => {
  const error = captureError(409, '{"code":"email_taken","detail":"taken"}');

  expect(error).toMatchObject({ code: 'email_taken', status: 409 });
});

it.each([200, 302, 401, 403, 404, 511])('takes HTML with status %i for a login page', (status) => {
  expect(captureError(status, '<html></html>')).toMatchObject({
    code: 'captive_portal',
    status: null,
  });
});

it.each([
  [413, 'request_too_large'],
  [429, 'too_many_attempts'],
  [502, 'internal_error'],
])("takes a proxy's own %i for %s", (status, code) => {
  expect(captureError(status, '<html></html>')).toMatchObject({ code, status });
});

it.each([
  ['seconds', { 'retry-after': '45' }, 45_000],
  [
    'a date',
    { 'retry-after': 'Sun, 10 Jan 2027 12:02:00 GMT', date: 'Sun, 10 Jan 2027 12:00:00 GMT' },
    120_000,
  ],
  ['nothing', {}, 30_000],
  ['zero', { 'retry-after': '0' }, 1000],
  ['a year', { 'retry-after': '31536000' }, 3_600_000],
])('reads Retry-After given as %s', (_description, headers, expectedMs) => {
  expect(captureError(429, '', headers)?.retryAfterMs).toBe(expectedMs);
});
