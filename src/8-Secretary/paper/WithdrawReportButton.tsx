import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { showSuccessToast } from '../../components/toast';
import { useConfirmedMutation } from '../../components/useConfirmedMutation';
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
  const [withdrawReport] = useWithdrawReportMutation();
  const name = member.displayName;
  const { openSheet, sheetProps } = useConfirmedMutation(
    () => withdrawReport({ memberId: member.id, month }),
    () => {
      showSuccessToast(t('paper.withdraw.done', { name }));
      onWithdrawn();
    },
  );

  return (
    <>
      <Button
        variant="flat"
        color="danger"
        icon="trash-outline"
        label={t('paper.withdraw.action')}
        onPress={openSheet}
      />
      <ConfirmationSheet
        {...sheetProps}
        isDestructive
        icon="trash-outline"
        title={t('paper.withdraw.title')}
        message={t('paper.withdraw.message', { name })}
        confirmLabel={t('paper.withdraw.confirm')}
        cancelLabel={t('paper.withdraw.cancel')}
      />
    </>
  );
}
