import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from '../components/ConfirmationSheet';
import { showFailureToast } from '../components/toast';
import { isUnsent } from '../domain/syncedRecords';
import { describeUnsentRecords } from '../i18n/describeUnsentRecords';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import { signOut } from '../state/sessionThunks';
import { useListUnsyncedChangesQuery } from '../state/syncEndpoints';

export function SignOutSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation(['settings', 'sync']);
  const dispatch = useAppDispatch();
  // An ended session can mean a restored backup, which lacks records that had synced.
  const hasSession = useAppSelector(state => state.session.token !== null);
  const { data: records = [], error, isLoading } = useListUnsyncedChangesQuery();
  const unsentRecords = records.filter(isUnsent);
  const hasUnsentRecords = unsentRecords.length > 0;

  return (
    <ConfirmationSheet
      isVisible={!isLoading}
      isDestructive
      icon={hasUnsentRecords ? 'cloud-offline-outline' : 'log-out-outline'}
      title={
        hasUnsentRecords
          ? t('sync:unsent.title', { count: unsentRecords.length })
          : t('signOut.title')
      }
      message={
        hasUnsentRecords
          ? t('signOut.unsentMessage', { changes: describeUnsentRecords(unsentRecords) })
          : t(hasSession ? 'signOut.message' : 'signOut.expiredMessage')
      }
      cancelLabel={t('signOut.cancel')}
      confirmLabel={t('signOut.confirm')}
      failure={error}
      onConfirm={() => dispatch(signOut()).catch(showFailureToast)}
      onCancel={onClose}
    />
  );
}
