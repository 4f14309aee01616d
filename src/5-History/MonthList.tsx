import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/EmptyState';
import { SectionedList } from '../components/SectionedList';
import { useSyncRefresh } from '../components/records/useSyncRefresh';
import { addMonths, getMonthOfDate } from '../domain/calendar';
import { groupBy } from '../domain/groupBy';
import { hasRecords } from '../domain/history';
import { summarizeMonths, type MonthSummary, type SummaryInput } from '../domain/monthSummary';
import { getServiceYear } from '../domain/serviceYear';
import { useFormatters } from '../i18n/formatters';
import { EarlierMonthButton } from './EarlierMonthButton';
import { MonthRow } from './MonthRow';
import { RecentMonthsCard } from './RecentMonthsCard';

/** Newest first. Empty for a member who has neither a record nor an overdue report. */
function listHistoryMonths(input: SummaryInput): MonthSummary[] {
  const months = summarizeMonths(input).reverse();
  return months.some(month => hasRecords(month) || month.reportState === 'overdue') ? months : [];
}

export function MonthList({ input }: { input: SummaryInput }): ReactElement {
  const { t } = useTranslation(['history', 'common']);
  const { formatServiceYear } = useFormatters();
  const navigation = useNavigation();
  const refreshProps = useSyncRefresh();
  const months = useMemo(() => listHistoryMonths(input), [input]);
  const monthsByServiceYear = groupBy(months, ({ month }) => getServiceYear(month));
  const currentMonth = getMonthOfDate(input.today);
  const oldestMonth = months.at(-1)?.month ?? currentMonth;

  return (
    <SectionedList
      {...refreshProps}
      initialItemCount={7}
      sections={[...monthsByServiceYear].map(([startYear, data]) => ({
        key: String(startYear),
        title: t('common:titles.serviceYear', { serviceYear: formatServiceYear(startYear) }),
        data,
      }))}
      getItemKey={summary => summary.month}
      renderItem={summary => <MonthRow summary={summary} />}
      header={months.length > 0 && <RecentMonthsCard input={input} />}
      empty={
        <EmptyState
          icon="stats-chart-outline"
          title={t('empty.title')}
          message={t('empty.message')}
          action={{
            label: t('common:titles.logActivity'),
            icon: 'add',
            onPress: () => navigation.navigate('LogEntry'),
          }}
        />
      }
      footer={
        <EarlierMonthButton suggestedMonth={addMonths(oldestMonth, -1)} maxMonth={currentMonth} />
      }
    />
  );
}
