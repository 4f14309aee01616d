import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { addMonths } from '../../domain/calendar';
import type { RolePeriod } from '../../domain/records';
import { useFormatters } from '../../i18n/formatters';

/** Lists the periods, latest first, if the role or goal has ever changed. */
export function RoleHistory({ periods }: { periods: RolePeriod[] }): ReactElement | null {
  const { t } = useTranslation(['members', 'common']);
  const { formatHours, formatMonth } = useFormatters();
  const [, secondPeriod] = periods;
  if (!secondPeriod) {
    return null;
  }
  // The first period also covers every earlier month, so only its end is meaningful.
  const firstPeriodEnd = addMonths(secondPeriod.fromMonth, -1);
  const rows = periods.map(({ fromMonth, reportingRole, monthlyGoalHours }, index) => (
    <ListRow
      key={fromMonth}
      title={t(`common:roles.${reportingRole}`)}
      subtitle={
        index === 0
          ? t('detail.periodUntil', { month: formatMonth(firstPeriodEnd, 'monthYear') })
          : t('detail.periodFrom', { month: formatMonth(fromMonth, 'monthYear') })
      }
      value={monthlyGoalHours ? t('goal', { hours: formatHours(monthlyGoalHours) }) : undefined}
    />
  ));
  return (
    <>
      <SectionHeader title={t('detail.roleHistory')} />
      <ListGroup>{rows.reverse()}</ListGroup>
    </>
  );
}
