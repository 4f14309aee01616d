import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { ErrorState } from '../components/ErrorState';
import { Skeleton } from '../components/Skeleton';
import { useFormatters } from '../i18n/formatters';
import { getErrorMessage } from '../i18n/getErrorMessage';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import { requestSync } from '../state/syncThunks';
import { useLogAction } from './useLogAction';

/** Replaces Home's figures while the phone holds only part of the member's records. */
export function FirstSyncProgress(): ReactElement {
  const { t } = useTranslation('home');
  const { formatNumber } = useFormatters();
  const dispatch = useAppDispatch();
  const logAction = useLogAction();
  const { isOnline, isSyncing, failure, pulledRecordCount } = useAppSelector(state => state.sync);

  if (!isSyncing && (failure || !isOnline)) {
    return (
      <>
        <ErrorState
          title={t('firstSync.failedTitle')}
          message={isOnline ? getErrorMessage(failure) : t('firstSync.offline')}
          onRetry={() => dispatch(requestSync())}
        />
        <Button {...logAction} variant="outline" />
      </>
    );
  }
  const progress = t('firstSync.progress', {
    count: pulledRecordCount,
    recordCount: formatNumber(pulledRecordCount),
  });
  return (
    <>
      <Banner
        icon="cloud-download-outline"
        tone="accent"
        title={t('firstSync.title')}
        message={pulledRecordCount > 0 ? progress : t('firstSync.starting')}
      />
      <Skeleton hasSummary rowCount={2} />
    </>
  );
}
