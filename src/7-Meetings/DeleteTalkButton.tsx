import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from '../components/ConfirmationSheet';
import { IconButton } from '../components/IconButton';
import { showSuccessToast } from '../components/toast';
import { useConfirmedMutation } from '../components/useConfirmedMutation';
import type { Talk } from '../domain/records';
import { useDeleteTalkMutation } from '../state/talkEndpoints';

interface DeleteTalkButtonProps {
  talk: Talk;
  onDeleted(): void;
}

export function DeleteTalkButton({ talk, onDeleted }: DeleteTalkButtonProps): ReactElement {
  const { t } = useTranslation('meetings');
  const [deleteTalk] = useDeleteTalkMutation();
  const { openSheet, sheetProps } = useConfirmedMutation(
    () => deleteTalk(talk.id),
    () => {
      showSuccessToast(t('delete.done'));
      onDeleted();
    },
  );

  return (
    <>
      <IconButton
        icon="trash-outline"
        color="textMuted"
        label={t('delete.action')}
        isDisabled={talk.deleted}
        onPress={openSheet}
      />
      <ConfirmationSheet
        {...sheetProps}
        isDestructive
        icon="trash-outline"
        title={t('delete.title')}
        message={t('delete.message', { title: talk.title })}
        cancelLabel={t('delete.cancel')}
        confirmLabel={t('delete.confirm')}
      />
    </>
  );
}
