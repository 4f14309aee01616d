import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/schemas';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { MonthSwitcher } from '../../components/MonthSwitcher';
import { ProgressBar } from '../../components/ProgressBar';
import { Statistic, StatisticRow } from '../../components/Statistic';
import { getMonthOfDate } from '../../domain/calendar';
import { countDaysLeft, getDeadlineDate } from '../../domain/deadlines';
import type { Month } from '../../domain/records';
import { useFormatters } from '../../i18n/formatters';
import type { ReportFilter } from '../../state/adminReportEndpoints';
import { useCongregationDate, useProfile } from '../../state/hooks';
import { TotalsTable } from '../totals/TotalsTable';

interface MonthCardProps {
  filter: ReportFilter;
  /** Without it the card holds only the month switcher. */
  overview?: Schemas['AdminReportsResponse'];
  onMonthChange(month: Month): void;
}

export function MonthCard({ filter, overview, onMonthChange }: MonthCardProps): ReactElement {
  const { t } = useTranslation('secretary');
  const navigation = useNavigation();
  const currentMonth = getMonthOfDate(useCongregationDate());
  return (
    <ListGroup>
      <Card>
        <MonthSwitcher value={filter.month} maxMonth={currentMonth} onChange={onMonthChange} />
        {overview && (
          <>
            <MonthProgress overview={overview} />
            <TotalsTable
              totals={overview.totals}
              figures={['participantCount', 'hours', 'studies']}
            />
          </>
        )}
      </Card>
      {overview && (
        <ListRow
          icon="stats-chart-outline"
          title={t('reports.openTotals')}
          trailing={
            overview.closure && <Badge tone="success" icon="checkmark" label={t('reports.sent')} />
          }
          hasChevron
          onPress={() => navigation.navigate('Totals', filter)}
        />
      )}
    </ListGroup>
  );
}

function MonthProgress({ overview }: { overview: Schemas['AdminReportsResponse'] }): ReactElement {
  const { t } = useTranslation('secretary');
  const { formatDate, formatNumber } = useFormatters();
  const { congregation } = useProfile();
  const daysLeft = countDaysLeft(overview.month, congregation, useCongregationDate());
  const receivedCount = overview.receivedReports.length;
  const missingCount = overview.missingMembers.length;
  const expectedCount = receivedCount + missingCount;
  return (
    <>
      <StatisticRow>
        <Statistic
          value={formatNumber(receivedCount)}
          label={t('reports.received')}
          color="success"
        />
        <Statistic
          value={formatNumber(missingCount)}
          label={t('reports.missing')}
          color={missingCount > 0 ? 'warning' : 'text'}
        />
        {daysLeft > 0 ? (
          <Statistic
            value={formatNumber(daysLeft)}
            label={t('reports.daysLeft', { count: daysLeft })}
          />
        ) : (
          <Statistic
            value={formatDate(getDeadlineDate(overview.month, congregation), 'dayMonthShort')}
            label={daysLeft === 0 ? t('reports.dueToday') : t('reports.wasDue')}
          />
        )}
      </StatisticRow>
      <ProgressBar
        ratio={receivedCount / Math.max(expectedCount, 1)}
        label={t('reports.progress', { receivedCount, expectedCount })}
      />
    </>
  );
}
