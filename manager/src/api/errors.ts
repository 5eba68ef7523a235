import type { ErrorCode } from '@/api/generated/schema';
import auth from '@/translations/en/auth.json';

/** `unreachable`: no answer, or one that did not come from the API. */
export type ApiErrorCode = ErrorCode | 'unreachable';

export class ApiError extends Error {
  readonly code: ApiErrorCode;

  constructor(code: ApiErrorCode, detail: string, options?: ErrorOptions) {
    super(`${code}: ${detail}`, options);
    this.name = 'ApiError';
    this.code = code;
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

const errorMessages: Partial<Record<ApiErrorCode, string>> = {
  ...auth.errors,
  unreachable: 'The server did not answer. Check the connection and try again.',
  database_unavailable: 'The server cannot reach its database. Tell the person who runs it.',
  storage_full: "The server's disk is full. Tell the person who runs it.",
  not_authenticated: 'Your session has ended. Sign in again.',
  invalid_origin: 'The server does not accept this web address. Tell the person who runs it.',
  not_approved_member: 'You are no longer a member of this team.',
  admin_required: 'Only a team admin can do this.',
  last_admin: 'A team needs at least one admin. Make someone else an admin first.',
  invalid_membership_change: 'Another admin has already decided this.',
  membership_not_found: 'This person is no longer in the list.',
  incident_not_found: 'This incident does not belong to your team.',
  not_record_author: 'Only its author or a team admin can do this.',
  record_not_found: 'This record has been deleted.',
  record_deleted: 'This record has been deleted.',
};

/** Returns what to tell the user about `error`; never its technical message. */
export function describeError(error: Error): string {
  return (error instanceof ApiError && errorMessages[error.code]) || auth.errors.unexpected;
}
