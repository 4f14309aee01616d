import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../components/AppText';
import { Card } from '../components/Card';
import { Divider } from '../components/Divider';
import { MonthBarChart } from '../components/MonthBarChart';
import { SplitRow } from '../components/SplitRow';
import { Statistic, StatisticRow } from '../components/Statistic';
import { getMonthOfDate } from '../domain/calendar';
import { MINUTES_PER_HOUR } from '../domain/duration';
import type { RecentMonths } from '../domain/history';
import { capitalizeText, useFormatters } from '../i18n/formatters';
import { useToday } from '../state/hooks';

export function HoursChartCard({ recentMonths }: { recentMonths: RecentMonths }): ReactElement {
  const { t } = useTranslation(['history', 'common']);
  const { formatHours, formatMonth, formatNumber } = useFormatters();
  const [selectedMonth, setSelectedMonth] = useState(getMonthOfDate(useToday()));
  const { months, totalMinutes, averageMinutes, returnVisits } = recentMonths;
  const selected = months.find(({ month }) => month === selectedMonth);

  return (
    <Card>
      <SplitRow>
        <AppText role="heading" variant="bodyStrong">
          {t('common:titles.lastTwelveMonths')}
        </AppText>
        {selected && (
          <AppText variant="secondary" color="textMuted">
            {`${capitalizeText(formatMonth(selected.month, 'monthShort'))} · `}
            <AppText variant="secondaryStrong" color="accent">
              {formatHours(selected.countedMinutes / MINUTES_PER_HOUR)}
            </AppText>
            {selected.goalHours !== null && ` · ${t('recent.goal', { hours: selected.goalHours })}`}
          </AppText>
        )}
      </SplitRow>
      <MonthBarChart
        label={t('recent.chartLabel')}
        bars={months.map(({ month, countedMinutes }) => ({
          month,
          value: countedMinutes / MINUTES_PER_HOUR,
        }))}
        goal={selected?.goalHours}
        selectedMonth={selectedMonth}
        onSelect={setSelectedMonth}
        formatValue={formatHours}
      />
      <Divider />
      <StatisticRow>
        <Statistic
          label={t('common:figures.hours')}
          value={formatNumber(totalMinutes / MINUTES_PER_HOUR)}
        />
        <Statistic
          label={t('statistics.average')}
          value={averageMinutes === null ? '–' : formatNumber(averageMinutes / MINUTES_PER_HOUR, 1)}
        />
        <Statistic label={t('common:figures.returnVisits')} value={formatNumber(returnVisits)} />
      </StatisticRow>
    </Card>
  );
}
