import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MonthSummary } from '../../domain/monthSummary';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { useDismissConflictMutation } from '../../state/syncEndpoints';
import { Notice } from '../Notice';
import { showFailureToast } from '../toast';

/** Says why the server did not apply this phone's report or Unsubmit. */
export function ReportSyncNotice({ summary }: { summary: MonthSummary }): ReactElement | null {
  const { t } = useTranslation(['report', 'common']);
  const [dismissConflict] = useDismissConflictMutation();
  const report = summary.submittedReport ?? summary.draftReport;
  const isPastDeadline = summary.daysLeft < 0;

  if (report?.syncState === 'rejected') {
    const reason = getErrorMessage({ code: report.rejectionCode });
    return <Notice tone="danger" message={t('sync.rejected', { reason })} />;
  }
  if (report?.syncState !== 'conflict') {
    return null;
  }
  const keptMessage = isPastDeadline ? t('sync.keptAfterDeadline') : t('sync.replaced');
  return (
    <Notice
      tone="warning"
      message={report.status === 'draft' ? t('sync.unsubmittedElsewhere') : keptMessage}
      action={{
        label: t('common:actions.dismiss'),
        onPress: () =>
          dismissConflict({ type: 'reports', key: report.month }).unwrap().catch(showFailureToast),
      }}
    />
  );
}
