import type { ReactElement } from 'react';
import { getErrorMessage } from '../i18n/getErrorMessage';
import { Notice } from './Notice';

/** Shows why an action failed. It renders nothing while `failure` is null or undefined. */
export function FailureNotice({ failure }: { failure: unknown }): ReactElement | null {
  return failure ? <Notice tone="danger" message={getErrorMessage(failure)} /> : null;
}
