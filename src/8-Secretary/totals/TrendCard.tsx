import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ChoiceChips } from '../../components/ChoiceChips';
import { MonthBarChart } from '../../components/MonthBarChart';
import { SectionHeader } from '../../components/SectionHeader';
import { Statistic, StatisticRow } from '../../components/Statistic';
import { capitalizeText, joinDetails, useFormatters } from '../../i18n/formatters';
import { useGetReportTrendQuery, type ReportFilter } from '../../state/adminReportEndpoints';
import { QueryStatus } from '../QueryStatus';
import { ROLE_FIGURES, sumFigure, type Figure } from './figures';

const FIGURES: Figure[] = [...ROLE_FIGURES, 'activeMemberCount'];

export function TrendCard({ filter }: { filter: ReportFilter }): ReactElement {
  const { t } = useTranslation(['secretary', 'common']);
  const { formatMonth, formatNumber } = useFormatters();
  const query = useGetReportTrendQuery(filter);
  const [figure, setFigure] = useState<Figure>('hours');
  const [selectedMonth, setSelectedMonth] = useState(filter.month);

  if (!query.currentData) {
    return <QueryStatus query={query} hasSummary rowCount={0} />;
  }
  const bars = query.currentData.map(({ month, totals }) => ({
    month,
    value: sumFigure(totals, figure),
  }));
  const selectedValue = bars.find(bar => bar.month === selectedMonth)?.value ?? 0;
  return (
    <>
      <SectionHeader title={t('common:titles.lastTwelveMonths')} />
      <ChoiceChips<Figure>
        label={t('totals.trendFigure')}
        layout="scroll"
        options={FIGURES.map(value => ({ value, label: t(`figures.${value}`) }))}
        value={figure}
        onChange={setFigure}
      />
      <Card>
        <StatisticRow>
          <Statistic
            value={formatNumber(selectedValue)}
            label={joinDetails([
              t(`figures.${figure}`),
              capitalizeText(formatMonth(selectedMonth, 'monthYear')),
            ])}
          />
        </StatisticRow>
        <MonthBarChart
          label={t('common:titles.lastTwelveMonths')}
          bars={bars}
          selectedMonth={selectedMonth}
          onSelect={setSelectedMonth}
          formatValue={formatNumber}
        />
      </Card>
    </>
  );
}
