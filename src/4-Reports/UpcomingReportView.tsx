import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../components/AppText';
import { Card } from '../components/Card';
import { Divider } from '../components/Divider';
import { EmptyState } from '../components/EmptyState';
import { Statistic, StatisticRow } from '../components/Statistic';
import { getOpeningDate } from '../domain/deadlines';
import type { MonthSummary } from '../domain/monthSummary';
import { useFormatters } from '../i18n/formatters';
import { ReportLayout } from './ReportLayout';
import { useLoggedTimeText } from './useLoggedTimeText';

/** The draft of a month whose report has not opened yet. */
export function UpcomingReportView({ summary }: { summary: MonthSummary }): ReactElement {
  const { t } = useTranslation(['report', 'common']);
  const { formatDate, formatNumber } = useFormatters();
  const loggedTimeText = useLoggedTimeText(summary);
  const date = formatDate(getOpeningDate(summary.month), 'dayMonth');

  return (
    <ReportLayout summary={summary}>
      <Card>
        <StatisticRow>
          <Statistic
            label={t('common:figures.hours')}
            value={formatNumber(summary.prefilledHours)}
          />
          <Statistic
            label={t('common:figures.returnVisits')}
            value={formatNumber(summary.returnVisits)}
          />
          <Statistic label={t('fields.studies')} value={formatNumber(summary.studyCount)} />
        </StatisticRow>
        <Divider />
        <AppText variant="secondary" color="textMuted">
          {loggedTimeText}
        </AppText>
      </Card>
      <EmptyState
        icon="document-text-outline"
        title={t('upcoming.title', { date })}
        message={t('upcoming.message')}
      />
    </ReportLayout>
  );
}
