/** Why an operation failed, as plain data that the store can hold and a screen can translate. */
export interface Failure {
  /** An error code of the API, or one of the app's own. */
  code: string;
  retryAfterSeconds?: number;
}

export class AppError extends Error implements Failure {
  constructor(
    readonly code: string,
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
