import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from '../components/ConfirmationSheet';
import { IconButton } from '../components/IconButton';
import { Notice } from '../components/Notice';
import { showSuccessToast } from '../components/toast';
import { useConfirmedMutation } from '../components/useConfirmedMutation';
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
  const [deleteContact] = useDeleteContactMutation();
  const { openSheet, sheetProps } = useConfirmedMutation(
    () => deleteContact(contact.id),
    () => {
      navigation.goBack();
      showSuccessToast(t('deletion.done'));
    },
  );

  return (
    <>
      <IconButton
        icon="trash-outline"
        color="textMuted"
        label={t('common:actions.delete')}
        onPress={openSheet}
      />
      <ConfirmationSheet
        {...sheetProps}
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
      >
        {contact.status === 'study' && visitCount > 0 && (
          <Notice tone="warning" message={t('deletion.studyWarning')} />
        )}
      </ConfirmationSheet>
    </>
  );
}
