import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { showSuccessToast } from '../../components/toast';
import type { AdminMember } from '../../domain/records';
import {
  useRemoveMemberMutation,
  useRequestMemberDeletionMutation,
} from '../../state/memberEndpoints';

const DANGER_ROW_PROPS = { titleColor: 'danger', iconColor: 'danger', hasChevron: false } as const;

interface RemovalActionsProps {
  member: AdminMember;
  isSelf: boolean;
}

export function RemovalActions({ member, isSelf }: RemovalActionsProps): ReactElement {
  const { t } = useTranslation('members');
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<'removal' | 'deletion' | null>(null);
  const [removeMember, removal] = useRemoveMemberMutation();
  const [requestDeletion, deletion] = useRequestMemberDeletionMutation();
  const name = member.displayName;

  function closeSheet(): void {
    setOpenSheet(null);
    removal.reset();
    deletion.reset();
  }

  async function confirmRemoval(): Promise<void> {
    const { error } = await removeMember(member.id);
    if (!error) {
      closeSheet();
      showSuccessToast(t('removal.done', { name }));
    }
  }

  async function confirmDeletion(): Promise<void> {
    const { error } = await requestDeletion(member.id);
    if (!error) {
      closeSheet();
      showSuccessToast(t('deletion.done'));
      navigation.goBack();
    }
  }

  return (
    <>
      <ListGroup>
        {member.active && (
          <ListRow
            {...DANGER_ROW_PROPS}
            icon="person-remove-outline"
            title={t('removal.action')}
            onPress={() => setOpenSheet('removal')}
          />
        )}
        {(!member.active || member.accessStatus === 'paper') && (
          <ListRow
            {...DANGER_ROW_PROPS}
            icon="trash-outline"
            title={t('deletion.action')}
            onPress={() => setOpenSheet('deletion')}
          />
        )}
      </ListGroup>
      <ConfirmationSheet
        isDestructive
        isVisible={openSheet === 'removal'}
        icon="person-remove-outline"
        title={t('removal.title', { name })}
        message={isSelf ? t('removal.selfMessage') : t('removal.message')}
        confirmLabel={t('removal.confirm')}
        cancelLabel={t('removal.cancel')}
        isBusy={removal.isLoading}
        failure={removal.error}
        onConfirm={confirmRemoval}
        onCancel={closeSheet}
      />
      <ConfirmationSheet
        isDestructive
        isVisible={openSheet === 'deletion'}
        icon="trash-outline"
        title={t('deletion.title', { name })}
        message={t('deletion.message')}
        confirmLabel={t('deletion.confirm')}
        cancelLabel={t('deletion.cancel')}
        isBusy={deletion.isLoading}
        failure={deletion.error}
        onConfirm={confirmDeletion}
        onCancel={closeSheet}
      />
    </>
  );
}
