import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { showSuccessToast } from '../../components/toast';
import type { Month } from '../../domain/records';
import { useWithdrawReportMutation } from '../../state/adminReportEndpoints';

interface WithdrawReportButtonProps {
  member: { id: string; displayName: string };
  month: Month;
  onWithdrawn(): void;
}

export function WithdrawReportButton({
  member,
  month,
  onWithdrawn,
}: WithdrawReportButtonProps): ReactElement {
  const { t } = useTranslation('secretary');
  const [withdrawReport, { isLoading, error, reset }] = useWithdrawReportMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const name = member.displayName;

  function closeSheet(): void {
    setIsConfirming(false);
    reset();
  }

  async function confirmWithdrawal(): Promise<void> {
    const result = await withdrawReport({ memberId: member.id, month });
    if (!result.error) {
      closeSheet();
      showSuccessToast(t('paper.withdraw.done', { name }));
      onWithdrawn();
    }
  }

  return (
    <>
      <Button
        variant="flat"
        color="danger"
        icon="trash-outline"
        label={t('paper.withdraw.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        isVisible={isConfirming}
        isDestructive
        icon="trash-outline"
        title={t('paper.withdraw.title')}
        message={t('paper.withdraw.message', { name })}
        confirmLabel={t('paper.withdraw.confirm')}
        cancelLabel={t('paper.withdraw.cancel')}
        isBusy={isLoading}
        failure={error}
        onConfirm={confirmWithdrawal}
        onCancel={closeSheet}
      />
    </>
  );
}
