import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../components/FormScreen';
import { LocalErrorState } from '../components/LocalErrorState';
import { FirstSyncProgress } from '../components/records/FirstSyncProgress';
import type { ScreenProps } from '../navigation/routes';
import { useMonthSummary } from '../state/monthSummaryHooks';
import { useIsFirstSyncPending } from '../state/useIsFirstSyncPending';
import { ReportForm } from './ReportForm';
import { SubmittedReportView } from './SubmittedReportView';
import { UpcomingReportView } from './UpcomingReportView';

export function ReportScreen({ route }: ScreenProps<'Report'>): ReactElement {
  const { month, participated } = route.params;
  const { t } = useTranslation();
  const { data: summary, error, refetch } = useMonthSummary(month);
  const isFirstSyncPending = useIsFirstSyncPending();

  // A notification can open this screen while the prefill would come from part of the log.
  if (isFirstSyncPending) {
    return (
      <FormScreen title={t('titles.monthlyReport')}>
        <FirstSyncProgress />
      </FormScreen>
    );
  }
  if (!summary) {
    return (
      <FormScreen title={t('titles.monthlyReport')}>
        {error ? <LocalErrorState failure={error} onRetry={refetch} /> : null}
      </FormScreen>
    );
  }
  if (summary.submittedReport) {
    return <SubmittedReportView summary={summary} report={summary.submittedReport} />;
  }
  if (summary.reportState === 'not_open') {
    return <UpcomingReportView summary={summary} />;
  }
  return <ReportForm summary={summary} initialAnswer={participated} />;
}
