import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { PersonHeading } from '../../components/PersonHeading';
import { useMemberRows } from '../../components/records/useMemberRows';
import type { AdminMember } from '../../domain/records';
import { capitalizeText, useFormatters } from '../../i18n/formatters';
import { useProfile } from '../../state/hooks';
import { AccessBanner } from './AccessBanner';
import { getMemberStatus, MemberBadge } from './MemberBadge';
import { RemovalActions } from './RemovalActions';
import { RoleHistory } from './RoleHistory';

export function MemberDetails({ member }: { member: AdminMember }): ReactElement {
  const { t } = useTranslation(['members', 'common']);
  const { formatMonth } = useFormatters();
  const navigation = useNavigation();
  const isSelf = useProfile().member.id === member.id;
  const status = getMemberStatus(member, isSelf);
  const memberRows = useMemberRows(member);

  return (
    <>
      <PersonHeading
        name={member.displayName}
        details={member.email}
        badge={status && <MemberBadge status={status} />}
      />
      <AccessBanner member={member} />
      <ListGroup>
        {memberRows}
        <ListRow
          icon="calendar-outline"
          title={t('fields.firstReportMonth')}
          value={capitalizeText(formatMonth(member.firstReportMonth, 'monthYear'))}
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
