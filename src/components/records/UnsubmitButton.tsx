import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MonthSummary } from '../../domain/monthSummary';
import { canUnsubmit } from '../../domain/reports';
import { useFormatters } from '../../i18n/formatters';
import { useUnsubmitReportMutation } from '../../state/reportEndpoints';
import { Button } from '../Button';
import { ConfirmationSheet } from '../ConfirmationSheet';
import { showFailureToast, showSuccessToast } from '../toast';

/** Unsubmit with its confirmation. It renders nothing without a report or after the deadline. */
export function UnsubmitButton({ summary }: { summary: MonthSummary }): ReactElement | null {
  const { t } = useTranslation('report');
  const { formatDate, formatMonth } = useFormatters();
  const [isConfirming, setIsConfirming] = useState(false);
  const [unsubmitReport, { isLoading }] = useUnsubmitReportMutation();
  if (!canUnsubmit(summary)) {
    return null;
  }
  const month = formatMonth(summary.month);

  async function confirmUnsubmit(): Promise<void> {
    const { error } = await unsubmitReport(summary.month);
    setIsConfirming(false);
    if (error) {
      showFailureToast(error);
    } else {
      showSuccessToast(t('unsubmit.done', { month }));
    }
  }

  return (
    <>
      <Button
        variant="outline"
        icon="lock-open-outline"
        label={t('unsubmit.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        isVisible={isConfirming}
        icon="lock-open-outline"
        title={t('unsubmit.title', { month })}
        message={t('unsubmit.message', { date: formatDate(summary.deadlineDate, 'dayMonth') })}
        confirmLabel={t('unsubmit.confirm')}
        cancelLabel={t('unsubmit.cancel')}
        isBusy={isLoading}
        onConfirm={confirmUnsubmit}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
