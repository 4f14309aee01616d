import { AxiosError } from 'axios';
import { AppError } from '../domain/errors';
import type { Schemas } from './schemas';

type ErrorBody = Schemas['ErrorResponse'] & Partial<Schemas['ValidationErrorResponse']>;

/** A 4xx response from Sheaf's server, as opposed to an outage or a proxy's error page. */
export class ApiError extends AppError {
  readonly fieldErrors: Schemas['FieldError'][];

  constructor(
    readonly status: number,
    body: ErrorBody,
    retryAfterSeconds?: number,
  ) {
    super(body.code, body.message, retryAfterSeconds);
    this.fieldErrors = body.fieldErrors ?? [];
  }

  /** Whether the session was refused, so that every other request would be too. */
  isSessionRefusal(): boolean {
    return this.status === 401 || this.code === 'not_a_member';
  }

  /** Whether this request's content was refused, so that repeating it cannot help. */
  isContentRefusal(): boolean {
    return !this.isSessionRefusal() && this.status !== 429;
  }
}

export function convertAxiosError({ code, message, response }: AxiosError): AppError {
  if (!response) {
    return new AppError(code === AxiosError.ETIMEDOUT ? 'timeout' : 'no_connection', message);
  }
  const body = response.data as Partial<ErrorBody> | null;
  if (response.status >= 500 || typeof body?.code !== 'string') {
    return new AppError('server_error', message);
  }
  const retryAfterSeconds = Number(response.headers['retry-after']) || undefined;
  return new ApiError(response.status, body as ErrorBody, retryAfterSeconds);
}
