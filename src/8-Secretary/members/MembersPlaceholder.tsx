import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { Skeleton } from '../../components/Skeleton';
import { getErrorMessage } from '../../i18n/getErrorMessage';

interface MembersPlaceholderProps {
  error?: unknown;
  isFetching: boolean;
  refetch(): unknown;
}

/** Shown while the member query has no result, or none that holds the requested member. */
export function MembersPlaceholder({
  error,
  isFetching,
  refetch,
}: MembersPlaceholderProps): ReactElement {
  const { t } = useTranslation('members');
  if (error) {
    return (
      <ErrorState message={getErrorMessage(error)} onRetry={refetch} isRetrying={isFetching} />
    );
  }
  if (isFetching) {
    return <Skeleton />;
  }
  return (
    <EmptyState
      icon="person-outline"
      title={t('detail.missingTitle')}
      message={t('detail.missingMessage')}
    />
  );
}
