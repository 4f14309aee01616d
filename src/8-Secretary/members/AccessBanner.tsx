import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { showFailureToast, showSuccessToast } from '../../components/toast';
import type { AdminMember } from '../../domain/records';
import { useResendInvitationMutation, useUpdateMemberMutation } from '../../state/memberEndpoints';
import { isAwaitingSignIn } from './memberFilters';
import { showInvitationResult } from './showInvitationResult';

/** Says why a member is not using the app, and offers the action that gives them access. */
export function AccessBanner({ member }: { member: AdminMember }): ReactElement | null {
  const { t } = useTranslation('members');
  const [updateMember, { isLoading: isRestoring }] = useUpdateMemberMutation();
  const [resendInvitation, { isLoading: isResending }] = useResendInvitationMutation();

  async function restoreMember(): Promise<void> {
    const { error } = await updateMember({ id: member.id, active: true });
    if (error) {
      showFailureToast(error);
    } else {
      showSuccessToast(t('removal.restored', { name: member.displayName }));
    }
  }

  async function inviteMember(): Promise<void> {
    const { data, error } = await resendInvitation(member.id);
    if (data) {
      showInvitationResult(data);
    } else {
      showFailureToast(error);
    }
  }

  if (!member.active) {
    return (
      <Banner
        icon="lock-closed-outline"
        tone="neutral"
        title={t('removal.removedTitle')}
        message={t('removal.removedMessage')}
        action={{ label: t('removal.restore'), onPress: restoreMember, isBusy: isRestoring }}
        actionVariant="outline"
      />
    );
  }
  if (!isAwaitingSignIn(member)) {
    return null;
  }
  const isSent = member.accessStatus === 'invited';
  return (
    <Banner
      icon={isSent ? 'mail-outline' : 'mail-unread-outline'}
      tone={isSent ? 'warning' : 'danger'}
      title={isSent ? t('invitation.invitedTitle') : t('invitation.unsentTitle')}
      message={isSent ? t('invitation.invitedMessage') : t('invitation.unsentMessage')}
      action={{ label: t('invitation.resend'), onPress: inviteMember, isBusy: isResending }}
      actionVariant="outline"
    />
  );
}
