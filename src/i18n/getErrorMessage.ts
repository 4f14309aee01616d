import type { Failure } from '../domain/errors';
import { i18n } from '.';

/** Translates a `Failure`, an `AppError` or any other caught value. */
export function getErrorMessage(failure: unknown): string {
  const { code = 'unknown', retryAfterSeconds }: Partial<Failure> = failure ?? {};
  if (retryAfterSeconds) {
    return i18n.t('errors:rateLimitedFor', { count: Math.ceil(retryAfterSeconds / 60) });
  }
  // A newer server can respond with a code that this release has no text for.
  return i18n.t([`errors:${code}`, 'errors:unknown']);
}
