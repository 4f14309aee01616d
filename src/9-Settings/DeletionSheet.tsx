import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from '../components/ConfirmationSheet';
import { showSuccessToast } from '../components/toast';
import { useAsyncTask } from '../components/useAsyncTask';
import { requestDeletion } from '../state/accountThunks';
import { useAppDispatch } from '../state/hooks';

export function DeletionSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const { runTask, isRunning, failure } = useAsyncTask();

  async function deleteData(): Promise<void> {
    await dispatch(requestDeletion());
    showSuccessToast(t('deletion.requested'));
  }

  return (
    <ConfirmationSheet
      isVisible
      isDestructive
      icon="trash-outline"
      title={t('deletion.title')}
      message={t('deletion.message')}
      cancelLabel={t('deletion.cancel')}
      confirmLabel={t('deletion.confirm')}
      isBusy={isRunning}
      failure={failure}
      onConfirm={() => runTask(deleteData)}
      onCancel={onClose}
    />
  );
}
