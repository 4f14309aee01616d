import { useTranslation } from 'react-i18next';
import type { IconName } from '../components/Icon';
import { useFormatters } from '../i18n/formatters';
import { getErrorMessage } from '../i18n/getErrorMessage';
import { useAppSelector } from '../state/hooks';
import type { Tone } from '../theme';

interface SyncSummary {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

/** The headline of the sync status screen. */
export function useSyncSummary(unsentCount: number): SyncSummary {
  const { t } = useTranslation('sync');
  const { formatInstant } = useFormatters();
  const { isOnline, isSyncing, failure, lastSyncedAt } = useAppSelector(state => state.sync);
  const timeZone = useAppSelector(state => state.clock.timeZone);
  const message = lastSyncedAt
    ? t('summary.lastSynced', { time: formatInstant(lastSyncedAt, timeZone, 'dateTime') })
    : t('summary.neverSynced');

  if (!isOnline) {
    return {
      icon: 'cloud-offline-outline',
      tone: 'neutral',
      title: t('summary.offline'),
      message: t('summary.offlineMessage'),
    };
  }
  if (isSyncing) {
    return { icon: 'sync', tone: 'accent', title: t('summary.syncing'), message };
  }
  if (failure) {
    return {
      icon: 'cloud-offline-outline',
      tone: 'warning',
      title: t('summary.failed'),
      message: getErrorMessage(failure),
    };
  }
  if (unsentCount > 0) {
    const title = t('unsent.title', { count: unsentCount });
    return { icon: 'cloud-upload-outline', tone: 'warning', title, message };
  }
  return { icon: 'cloud-done-outline', tone: 'success', title: t('summary.synced'), message };
}
