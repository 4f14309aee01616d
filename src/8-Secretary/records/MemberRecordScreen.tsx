import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/schemas';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ListGroup } from '../../components/ListGroup';
import { PersonHeading } from '../../components/PersonHeading';
import { ScreenScroll } from '../../components/ScreenScroll';
import { StackScreen } from '../../components/StackScreen';
import { Statistic, StatisticRow } from '../../components/Statistic';
import { usePullToRefresh } from '../../components/usePullToRefresh';
import { getLatestOpenMonth } from '../../domain/deadlines';
import { getServiceYear } from '../../domain/serviceYear';
import { joinDetails, useFormatters } from '../../i18n/formatters';
import type { ScreenProps } from '../../navigation/routes';
import { useGetMemberRecordQuery } from '../../state/adminReportEndpoints';
import { useCongregationDate } from '../../state/hooks';
import { QueryStatus } from '../QueryStatus';
import { useCsvExport } from '../useCsvExport';
import { RecordRow } from './RecordRow';
import { ServiceYearSwitcher } from './ServiceYearSwitcher';

export function MemberRecordScreen({ route }: ScreenProps<'MemberRecord'>): ReactElement {
  const { memberId } = route.params;
  const { t } = useTranslation(['secretary', 'common']);
  const { formatServiceYear } = useFormatters();
  const latestMonth = getLatestOpenMonth(useCongregationDate());
  const [serviceYear, setServiceYear] = useState(getServiceYear(latestMonth));
  const query = useGetMemberRecordQuery({ memberId, serviceYear });
  const refreshProps = usePullToRefresh(query.refetch);
  const { exportCsv, isExporting } = useCsvExport();
  const record = query.currentData;

  function exportRecord(name: string): void {
    exportCsv(
      { url: `/admin/members/${memberId}/record.csv`, params: { serviceYear } },
      t('record.fileName', { serviceYear: formatServiceYear(serviceYear), name }),
    );
  }

  return (
    <StackScreen
      title={t('common:titles.memberRecord')}
      actions={
        record && (
          <IconButton
            icon="share-outline"
            label={t('record.export')}
            isDisabled={isExporting}
            onPress={() => exportRecord(record.displayName)}
          />
        )
      }
    >
      <ScreenScroll {...refreshProps}>
        {query.data && (
          <PersonHeading name={query.data.displayName} details={query.data.groupName} />
        )}
        <Card>
          <ServiceYearSwitcher value={serviceYear} onChange={setServiceYear} />
          {record && <RecordTotals totals={record.totals} />}
        </Card>
        <QueryStatus query={query} />
        {record && (
          <ListGroup>
            {record.months.map(row => (
              <RecordRow
                key={row.month}
                record={record}
                row={row}
                isOpen={row.month <= latestMonth}
              />
            ))}
          </ListGroup>
        )}
      </ScreenScroll>
    </StackScreen>
  );
}

function RecordTotals({ totals }: { totals: Schemas['RecordTotals'] }): ReactElement {
  const { t } = useTranslation('secretary');
  const { formatHours, formatNumber } = useFormatters();
  const { assistantMonthCount, creditHours } = totals;
  const details = joinDetails([
    assistantMonthCount > 0 && t('record.assistantMonths', { count: assistantMonthCount }),
    creditHours > 0 && t('summary.creditHours', { hours: formatHours(creditHours) }),
  ]);
  return (
    <>
      <StatisticRow>
        <Statistic
          value={formatNumber(totals.participatedMonthCount)}
          label={t('record.monthsParticipated')}
        />
        <Statistic value={formatNumber(totals.hours)} label={t('figures.hours')} />
        <Statistic value={formatNumber(totals.studies)} label={t('figures.studies')} />
      </StatisticRow>
      {Boolean(details) && (
        <AppText variant="secondary" color="textMuted">
          {details}
        </AppText>
      )}
    </>
  );
}
