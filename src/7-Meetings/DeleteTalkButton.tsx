import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ConfirmationSheet } from '../components/ConfirmationSheet';
import { IconButton } from '../components/IconButton';
import { showSuccessToast } from '../components/toast';
import type { Talk } from '../domain/records';
import { useDeleteTalkMutation } from '../state/talkEndpoints';

interface DeleteTalkButtonProps {
  talk: Talk;
  onDeleted(): void;
}

export function DeleteTalkButton({ talk, onDeleted }: DeleteTalkButtonProps): ReactElement {
  const { t } = useTranslation('meetings');
  const [isConfirming, setIsConfirming] = useState(false);
  const [deleteTalk, { error }] = useDeleteTalkMutation();

  function requestConfirmation(): void {
    Keyboard.dismiss();
    setIsConfirming(true);
  }

  async function confirmDeletion(): Promise<void> {
    const result = await deleteTalk(talk.id);
    if (!result.error) {
      setIsConfirming(false);
      showSuccessToast(t('delete.done'));
      onDeleted();
    }
  }

  return (
    <>
      <IconButton
        icon="trash-outline"
        color="textMuted"
        label={t('delete.action')}
        isDisabled={talk.deleted}
        onPress={requestConfirmation}
      />
      <ConfirmationSheet
        isVisible={isConfirming}
        isDestructive
        icon="trash-outline"
        title={t('delete.title')}
        message={t('delete.message', { title: talk.title })}
        cancelLabel={t('delete.cancel')}
        confirmLabel={t('delete.confirm')}
        failure={error}
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
