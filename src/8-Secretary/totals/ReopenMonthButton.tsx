import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { showSuccessToast } from '../../components/toast';
import { useConfirmedMutation } from '../../components/useConfirmedMutation';
import type { Month } from '../../domain/records';
import { useFormatters } from '../../i18n/formatters';
import { useReopenMonthMutation } from '../../state/adminReportEndpoints';

export function ReopenMonthButton({ month }: { month: Month }): ReactElement {
  const { t } = useTranslation('secretary');
  const { formatMonth } = useFormatters();
  const [reopenMonth] = useReopenMonthMutation();
  const { openSheet, sheetProps } = useConfirmedMutation(
    () => reopenMonth(month),
    () => showSuccessToast(t('totals.reopen.done')),
  );

  return (
    <>
      <Button
        variant="outline"
        icon="lock-open-outline"
        label={t('totals.reopen.action')}
        onPress={openSheet}
      />
      <ConfirmationSheet
        {...sheetProps}
        isDestructive
        icon="lock-open-outline"
        title={t('totals.reopen.title', { month: formatMonth(month, 'monthYear') })}
        message={t('totals.reopen.message')}
        confirmLabel={t('totals.reopen.confirm')}
        cancelLabel={t('totals.reopen.cancel')}
      />
    </>
  );
}
