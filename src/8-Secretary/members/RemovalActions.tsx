import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { showSuccessToast } from '../../components/toast';
import { useConfirmedMutation } from '../../components/useConfirmedMutation';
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
  const [removeMember] = useRemoveMemberMutation();
  const [requestDeletion] = useRequestMemberDeletionMutation();
  const name = member.displayName;
  const removal = useConfirmedMutation(
    () => removeMember(member.id),
    () => showSuccessToast(t('removal.done', { name })),
  );
  const deletion = useConfirmedMutation(
    () => requestDeletion(member.id),
    () => {
      showSuccessToast(t('deletion.done'));
      navigation.goBack();
    },
  );

  return (
    <>
      <ListGroup>
        {member.active && (
          <ListRow
            {...DANGER_ROW_PROPS}
            icon="person-remove-outline"
            title={t('removal.action')}
            onPress={removal.openSheet}
          />
        )}
        {(!member.active || member.accessStatus === 'paper') && (
          <ListRow
            {...DANGER_ROW_PROPS}
            icon="trash-outline"
            title={t('deletion.action')}
            onPress={deletion.openSheet}
          />
        )}
      </ListGroup>
      <ConfirmationSheet
        isDestructive
        {...removal.sheetProps}
        icon="person-remove-outline"
        title={t('removal.title', { name })}
        message={isSelf ? t('removal.selfMessage') : t('removal.message')}
        confirmLabel={t('removal.confirm')}
        cancelLabel={t('removal.cancel')}
      />
      <ConfirmationSheet
        isDestructive
        {...deletion.sheetProps}
        icon="trash-outline"
        title={t('deletion.title', { name })}
        message={t('deletion.message')}
        confirmLabel={t('deletion.confirm')}
        cancelLabel={t('deletion.cancel')}
      />
    </>
  );
}
