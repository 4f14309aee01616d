import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/formatters';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { requestSync } from '../../state/syncThunks';
import { Banner } from '../Banner';
import { Button, type Action } from '../Button';
import { ErrorState } from '../ErrorState';
import { Skeleton } from '../Skeleton';

/** Replaces a screen's content while the phone holds only part of the member's records. */
export function FirstSyncProgress({ fallbackAction }: { fallbackAction?: Action }): ReactElement {
  const { t } = useTranslation('home');
  const { formatNumber } = useFormatters();
  const dispatch = useAppDispatch();
  const { isOnline, isSyncing, failure, pulledRecordCount } = useAppSelector(state => state.sync);

  if (!isSyncing && (failure || !isOnline)) {
    return (
      <>
        <ErrorState
          title={t('firstSync.failedTitle')}
          message={isOnline ? getErrorMessage(failure) : t('firstSync.offline')}
          onRetry={() => dispatch(requestSync())}
        />
        {fallbackAction && <Button {...fallbackAction} variant="outline" />}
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
