import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import type { AdminMember } from '../../domain/records';
import { capitalize, useFormatters } from '../../i18n/formatters';
import { useProfile } from '../../state/hooks';
import { SPACING } from '../../theme';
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
      <View style={styles.header}>
        <Avatar name={member.displayName} size={76} />
        <View style={styles.identity}>
          <AppText role="heading" variant="headline" isCentered>
            {member.displayName}
          </AppText>
          {member.email !== null && (
            <AppText color="textMuted" isCentered selectable>
              {member.email}
            </AppText>
          )}
        </View>
        {status && <MemberBadge status={status} />}
      </View>
      <AccessBanner member={member} />
      <ListGroup>
        <ListRow
          icon="person-outline"
          title={t('common:labels.role')}
          value={t(`common:roles.${member.role}`)}
        />
        {member.role === 'secretary' && (
          <ListRow
            icon="send-outline"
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

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: SPACING.sm, paddingBottom: SPACING.sm },
  identity: { alignSelf: 'stretch' },
});
