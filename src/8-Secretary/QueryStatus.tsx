import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../components/Banner';
import { ErrorState } from '../components/ErrorState';
import { Skeleton } from '../components/Skeleton';
import { getErrorMessage } from '../i18n/getErrorMessage';

interface QueryStatusProps {
  query: { currentData?: unknown; error?: unknown; isFetching: boolean; refetch(): unknown };
  hasSummary?: boolean;
  rowCount?: number;
}

/** A server query's skeleton, its failure, or a warning that its data is out of date. */
export function QueryStatus({ query, ...skeletonProps }: QueryStatusProps): ReactElement | null {
  const { t } = useTranslation(['secretary', 'common']);
  const { currentData, error, isFetching, refetch } = query;
  if (!error) {
    return currentData ? null : <Skeleton {...skeletonProps} />;
  }
  if (!currentData) {
    return (
      <ErrorState message={getErrorMessage(error)} onRetry={refetch} isRetrying={isFetching} />
    );
  }
  return (
    <Banner
      icon="cloud-offline-outline"
      tone="warning"
      title={t('outdated')}
      message={getErrorMessage(error)}
      action={{ label: t('common:actions.retry'), onPress: refetch, isBusy: isFetching }}
    />
  );
}
