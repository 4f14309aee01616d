import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import type { AdminMember } from '../../domain/records';
import type { Tone } from '../../theme';

const STATUS_TONES = {
  self: 'accent',
  paper: 'neutral',
  invited: 'warning',
  invitation_unsent: 'danger',
  removed: 'neutral',
} satisfies Record<string, Tone>;

type MemberStatus = keyof typeof STATUS_TONES;

/** Null for the ordinary case: another member who uses the app. */
export function getMemberStatus(member: AdminMember, isSelf: boolean): MemberStatus | null {
  if (!member.active) {
    return 'removed';
  }
  if (member.accessStatus !== 'joined') {
    return member.accessStatus;
  }
  return isSelf ? 'self' : null;
}

export function MemberBadge({ status }: { status: MemberStatus }): ReactElement {
  const { t } = useTranslation('members');
  return <Badge label={t(`status.${status}`)} tone={STATUS_TONES[status]} />;
}
