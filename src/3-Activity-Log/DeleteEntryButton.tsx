import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../components/IconButton';
import { showFailureToast, showUndoToast } from '../components/toast';
import { useDeleteLogEntryMutation, useSaveLogEntryMutation } from '../state/logEntryEndpoints';

interface DeleteEntryButtonProps {
  entryId: string;
  onDeleted(): void;
}

export function DeleteEntryButton({ entryId, onDeleted }: DeleteEntryButtonProps): ReactElement {
  const { t } = useTranslation('log');
  const [deleteLogEntry, { isLoading }] = useDeleteLogEntryMutation();
  const [saveLogEntry] = useSaveLogEntryMutation();

  async function deleteEntry(): Promise<void> {
    const deletedEntry = await deleteLogEntry(entryId).unwrap();
    onDeleted();
    if (deletedEntry) {
      showUndoToast(t('deleted'), () =>
        saveLogEntry(deletedEntry).unwrap().catch(showFailureToast),
      );
    }
  }

  return (
    <IconButton
      icon="trash-outline"
      color="textMuted"
      label={t('delete')}
      isDisabled={isLoading}
      onPress={() => deleteEntry().catch(showFailureToast)}
    />
  );
}
