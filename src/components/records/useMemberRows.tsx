import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AdminMember, Member } from '../../domain/records';
import { useFormatters } from '../../i18n/formatters';
import { ListRow } from '../ListRow';

/** A member's role, goal and group. They are an array, so that a `ListGroup` can divide them. */
export function useMemberRows(member: Member | AdminMember): ReactNode[] {
  const { t } = useTranslation();
  const { formatHours } = useFormatters();
  const { role, reportingRole, monthlyGoalHours, groupName } = member;
  return [
    <ListRow
      key="role"
      icon="person-outline"
      title={t('labels.role')}
      value={t(`roles.${role}`)}
    />,
    role === 'secretary' && (
      <ListRow
        key="reportingRole"
        icon="document-text-outline"
        title={t('labels.reportingRole')}
        value={t(`roles.${reportingRole}`)}
      />
    ),
    monthlyGoalHours ? (
      <ListRow
        key="goal"
        icon="flag-outline"
        title={t('labels.goal')}
        value={formatHours(monthlyGoalHours)}
      />
    ) : null,
    groupName !== null && (
      <ListRow key="group" icon="people-outline" title={t('labels.group')} value={groupName} />
    ),
  ];
}
