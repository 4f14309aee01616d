import type errorMessages from './locales/en/errors.json';
import { i18n } from '.';

/** Translates a `Failure`, an `AppError` or any other caught value. */
export function getErrorMessage(failure: unknown): string {
  const code = failure instanceof Object && 'code' in failure ? failure.code : 'unknown';
  // A newer server can answer with a code that this release has no text for.
  return i18n.t([`errors:${code as keyof typeof errorMessages}`, 'errors:unknown']);
}
