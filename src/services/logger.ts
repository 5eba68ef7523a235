import type { LogAdapter } from '@/adapters/log';
import { ApiError } from '@/api/api-error';

export interface Logger {
  /** `event` is fixed text. Of `error`, only its kind and code are written. */
  logFailure(event: string, error: unknown): void;
}

// The message of any other error may quote an answer or a token, as SQLite's and JSON's do.
function describeError(error: unknown): string {
  if (error instanceof ApiError) return error.message;
  return error instanceof Error ? error.name : typeof error;
}

export function createLogger(log: LogAdapter): Logger {
  return { logFailure: (event, error) => log.writeLine(`${event}: ${describeError(error)}`) };
}
