import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from '../components/ConfirmationSheet';
import { Divider } from '../components/Divider';
import { ReportFigureList } from '../components/records/ReportFigureList';
import { showSuccessToast } from '../components/toast';
import { getReportFigures, type ReportSubmission } from '../domain/reports';
import { useFormatters } from '../i18n/formatters';
import { useSubmitReportMutation } from '../state/reportEndpoints';

interface SubmitConfirmationSheetProps {
  submission: ReportSubmission;
  isLate: boolean;
  onClose(): void;
}

export function SubmitConfirmationSheet({
  submission,
  isLate,
  onClose,
}: SubmitConfirmationSheetProps): ReactElement {
  const { t } = useTranslation('report');
  const { formatDate, formatMonth } = useFormatters();
  const [submitReport, { error, isLoading }] = useSubmitReportMutation();
  const { summary, values } = submission;
  const month = formatMonth(summary.month);

  async function confirmSubmission(): Promise<void> {
    const result = await submitReport(submission);
    if (!result.error) {
      onClose();
      showSuccessToast(t('confirmation.done'));
    }
  }

  return (
    <ConfirmationSheet
      isVisible
      icon="paper-plane-outline"
      title={t('confirmation.title', { month })}
      message={
        isLate
          ? t('confirmation.lateMessage')
          : t('confirmation.message', { date: formatDate(summary.deadlineDate, 'dayMonth') })
      }
      confirmLabel={t('confirmation.confirm')}
      cancelLabel={t('confirmation.cancel')}
      isBusy={isLoading}
      failure={error}
      onConfirm={confirmSubmission}
      onCancel={onClose}
    >
      <Divider />
      <ReportFigureList figures={getReportFigures(values)} />
    </ConfirmationSheet>
  );
}
