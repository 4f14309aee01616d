import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { Notice } from '../components/Notice';
import { showFailureToast } from '../components/toast';
import type { Report, Stored } from '../domain/records';
import { getErrorMessage } from '../i18n/getErrorMessage';
import { useDismissConflictMutation } from '../state/syncEndpoints';

interface ReportSyncNoticeProps {
  report: Stored<Report>;
  isPastDeadline: boolean;
}

/** Says why the server did not apply this phone's report or Unsubmit. */
export function ReportSyncNotice({
  report,
  isPastDeadline,
}: ReportSyncNoticeProps): ReactElement | null {
  const { t } = useTranslation('report');
  const [dismissConflict] = useDismissConflictMutation();

  if (report.syncState === 'rejected') {
    const reason = getErrorMessage({ code: report.rejectionCode });
    return <Notice tone="danger" message={t('sync.rejected', { reason })} />;
  }
  if (report.syncState !== 'conflict') {
    return null;
  }
  const keptMessage = isPastDeadline ? t('sync.keptAfterDeadline') : t('sync.replaced');
  return (
    <>
      <Notice
        tone="warning"
        message={report.status === 'draft' ? t('sync.unsubmittedElsewhere') : keptMessage}
      />
      <Button
        label={t('sync.dismiss')}
        variant="flat"
        isCompact
        onPress={() =>
          dismissConflict({ type: 'reports', key: report.month }).unwrap().catch(showFailureToast)
        }
      />
    </>
  );
}
