import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/schemas';
import { Button } from '../../components/Button';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { Notice } from '../../components/Notice';
import { showFailureToast, showSuccessToast } from '../../components/toast';
import { useFormatters } from '../../i18n/formatters';
import { useCloseMonthMutation } from '../../state/adminReportEndpoints';

export function CloseMonthButton({
  overview,
}: {
  overview: Schemas['AdminReportsResponse'];
}): ReactElement {
  const { t } = useTranslation('secretary');
  const { formatMonth } = useFormatters();
  const [closeMonth, { isLoading }] = useCloseMonthMutation();
  // The totals that were on screen when the sheet opened. A report can arrive behind the sheet.
  const [expectedTotals, setExpectedTotals] = useState<Schemas['Totals'] | null>(null);
  const { month, totals, missingMembers } = overview;

  async function confirmClosing(): Promise<void> {
    const { error } = await closeMonth({ month, expectedTotals });
    setExpectedTotals(null);
    if (error) {
      showFailureToast(error);
    } else {
      showSuccessToast(t('totals.close.done'));
    }
  }

  return (
    <>
      <Button label={t('totals.close.action')} onPress={() => setExpectedTotals(totals)} />
      <ConfirmationSheet
        isVisible={expectedTotals !== null}
        icon="lock-closed-outline"
        title={t('totals.close.title', { month: formatMonth(month, 'monthYear') })}
        message={t('totals.close.message')}
        confirmLabel={t('totals.close.confirm')}
        isBusy={isLoading}
        onConfirm={confirmClosing}
        onCancel={() => setExpectedTotals(null)}
      >
        {missingMembers.length > 0 && (
          <Notice
            tone="warning"
            message={t('totals.close.stillMissing', { count: missingMembers.length })}
          />
        )}
      </ConfirmationSheet>
    </>
  );
}
