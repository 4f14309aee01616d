import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import type { AdminMember } from '../../domain/records';
import { joinDetails, useFormatters } from '../../i18n/formatters';
import { getMemberStatus, MemberBadge } from './MemberBadge';

interface MemberRowProps {
  member: AdminMember;
  isSelf: boolean;
}

export const MemberRow = memo(function MemberRowContent({
  member,
  isSelf,
}: MemberRowProps): ReactElement {
  const { t } = useTranslation(['members', 'common']);
  const { formatHours } = useFormatters();
  const navigation = useNavigation();
  const status = getMemberStatus(member, isSelf);
  const details = [
    t(`common:roles.${member.role}`),
    member.monthlyGoalHours && t('goal', { hours: formatHours(member.monthlyGoalHours) }),
    member.groupName,
  ];
  return (
    <ListRow
      leading={<Avatar name={member.displayName} />}
      title={member.displayName}
      subtitle={joinDetails(details)}
      numberOfLines={2}
      trailing={status && <MemberBadge status={status} />}
      onPress={() => navigation.navigate('MemberDetail', { memberId: member.id })}
    />
  );
});
