import type { Schemas } from '../api/schemas';

type AppErrorCode =
  | 'contact_deleted'
  | 'database_too_new'
  | 'database_unreadable'
  | 'deadline_passed'
  | 'erase_failed'
  | 'key_missing'
  | 'keystore_unavailable'
  | 'month_locked'
  | 'no_connection'
  | 'server_error'
  | 'signed_out'
  | 'storage_failed'
  | 'timeout'
  | 'topic_limit_exceeded'
  | 'unknown'
  | 'visit_deleted';

export type LogEntryErrorCode = 'entry_empty' | 'minutes_invalid' | 'daily_limit_exceeded';

export type ReportErrorCode =
  'participation_required' | 'hours_required' | 'figures_without_participation';

/** Each code has a message in `errors.json`. */
export type FailureCode = Schemas['ErrorCode'] | AppErrorCode | LogEntryErrorCode | ReportErrorCode;

/** Why an operation failed, as plain data that the store can hold and a screen can translate. */
export interface Failure {
  code: FailureCode;
  retryAfterSeconds?: number;
}

export class AppError extends Error implements Failure {
  constructor(
    readonly code: FailureCode,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }
}

export function toFailure(error: unknown): Failure {
  if (error instanceof AppError) {
    return { code: error.code, retryAfterSeconds: error.retryAfterSeconds };
  }
  // Any other error is a programming fault, so its stack trace is worth keeping.
  console.error(error);
  return { code: 'unknown' };
}
