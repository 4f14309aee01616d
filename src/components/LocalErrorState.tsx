import type { ReactElement } from 'react';
import { getErrorMessage } from '../i18n/getErrorMessage';
import { ErrorState } from './ErrorState';

interface LocalErrorStateProps {
  failure: unknown;
  onRetry(): unknown;
}

/** Replaces content whose query on the local database failed. */
export function LocalErrorState({ failure, onRetry }: LocalErrorStateProps): ReactElement {
  return (
    <ErrorState icon="alert-circle-outline" message={getErrorMessage(failure)} onRetry={onRetry} />
  );
}
