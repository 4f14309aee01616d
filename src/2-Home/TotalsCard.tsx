import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../components/Card';
import { Statistic, StatisticRow } from '../components/Statistic';
import { MINUTES_PER_HOUR } from '../domain/duration';
import type { MonthSummary } from '../domain/monthSummary';
import { useFormatters } from '../i18n/formatters';
import { CarryText } from './CarryText';

interface TotalsCardProps {
  summary: MonthSummary;
  children: ReactNode;
}

/** The month of a publisher without a goal. */
export function TotalsCard({ summary, children }: TotalsCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatHours, formatNumber } = useFormatters();
  return (
    <Card>
      <StatisticRow>
        <Statistic
          label={t('figures.hours')}
          value={formatHours(summary.totalMinutes / MINUTES_PER_HOUR)}
        />
        <Statistic label={t('figures.returnVisits')} value={formatNumber(summary.returnVisits)} />
        <Statistic label={t('figures.studies')} value={formatNumber(summary.studyCount)} />
      </StatisticRow>
      <CarryText summary={summary} />
      {children}
    </Card>
  );
}
