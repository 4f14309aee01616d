import { showErrorToast, showSuccessToast } from '../../components/toast';
import type { AdminMember } from '../../domain/records';
import { i18n } from '../../i18n';

export function showInvitationResult({ accessStatus, email, displayName }: AdminMember): void {
  if (accessStatus === 'invited') {
    showSuccessToast(i18n.t('members:invitation.sent', { email }));
  } else {
    showErrorToast(i18n.t('members:invitation.failed', { name: displayName }));
  }
}
