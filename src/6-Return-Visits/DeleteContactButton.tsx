import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from '../components/ConfirmationSheet';
import { IconButton } from '../components/IconButton';
import { Notice } from '../components/Notice';
import { showSuccessToast } from '../components/toast';
import type { Contact } from '../domain/records';
import { useDeleteContactMutation } from '../state/contactEndpoints';

interface DeleteContactButtonProps {
  contact: Contact;
  visitCount: number;
}

export function DeleteContactButton({
  contact,
  visitCount,
}: DeleteContactButtonProps): ReactElement {
  const { t } = useTranslation(['visits', 'common']);
  const navigation = useNavigation();
  const [deleteContact, { error, reset }] = useDeleteContactMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  function closeSheet(): void {
    setIsConfirming(false);
    reset();
  }

  async function confirmDeletion(): Promise<void> {
    const result = await deleteContact(contact.id);
    if (!result.error) {
      closeSheet();
      navigation.goBack();
      showSuccessToast(t('deletion.done'));
    }
  }

  return (
    <>
      <IconButton
        icon="trash-outline"
        color="textMuted"
        label={t('common:actions.delete')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        isVisible={isConfirming}
        isDestructive
        icon="trash-outline"
        title={t('deletion.title', { name: contact.label })}
        message={
          visitCount > 0
            ? t('deletion.messageWithVisits', { count: visitCount })
            : t('deletion.message')
        }
        cancelLabel={t('deletion.cancel')}
        confirmLabel={t('deletion.confirm')}
        failure={error}
        onConfirm={confirmDeletion}
        onCancel={closeSheet}
      >
        {contact.status === 'study' && visitCount > 0 && (
          <Notice tone="warning" message={t('deletion.studyWarning')} />
        )}
      </ConfirmationSheet>
    </>
  );
}
