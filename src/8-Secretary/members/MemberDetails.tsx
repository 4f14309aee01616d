import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { PersonHeading } from '../../components/PersonHeading';
import type { AdminMember } from '../../domain/records';
import { capitalize, useFormatters } from '../../i18n/formatters';
import { useProfile } from '../../state/hooks';
import { AccessBanner } from './AccessBanner';
import { getMemberStatus, MemberBadge } from './MemberBadge';
import { RemovalActions } from './RemovalActions';
import { RoleHistory } from './RoleHistory';

export function MemberDetails({ member }: { member: AdminMember }): ReactElement {
  const { t } = useTranslation(['members', 'common']);
  const { formatHours, formatMonth } = useFormatters();
  const navigation = useNavigation();
  const isSelf = useProfile().member.id === member.id;
  const status = getMemberStatus(member, isSelf);

  return (
    <>
      <PersonHeading
        name={member.displayName}
        details={member.email}
        badge={status && <MemberBadge status={status} />}
      />
      <AccessBanner member={member} />
      <ListGroup>
        <ListRow
          icon="person-outline"
          title={t('common:labels.role')}
          value={t(`common:roles.${member.role}`)}
        />
        {member.role === 'secretary' && (
          <ListRow
            icon="document-text-outline"
            title={t('common:labels.reportingRole')}
            value={t(`common:roles.${member.reportingRole}`)}
          />
        )}
        {member.monthlyGoalHours ? (
          <ListRow
            icon="flag-outline"
            title={t('common:labels.goal')}
            value={formatHours(member.monthlyGoalHours)}
          />
        ) : null}
        {member.groupName !== null && (
          <ListRow
            icon="people-outline"
            title={t('common:labels.group')}
            value={member.groupName}
          />
        )}
        <ListRow
          icon="calendar-outline"
          title={t('fields.firstReportMonth')}
          value={capitalize(formatMonth(member.firstReportMonth, 'monthYear'))}
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon="reader-outline"
          title={t('common:titles.memberRecord')}
          subtitle={t('detail.recordHint')}
          onPress={() => navigation.navigate('MemberRecord', { memberId: member.id })}
        />
      </ListGroup>
      <RoleHistory periods={member.roleHistory} />
      <RemovalActions member={member} isSelf={isSelf} />
    </>
  );
}
