import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet, type ConfirmationSheetProps } from '../ConfirmationSheet';

export function DiscardSheet(
  props: Pick<ConfirmationSheetProps, 'isVisible' | 'onConfirm' | 'onCancel'>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmationSheet
      {...props}
      isDestructive
      icon="create-outline"
      title={t('discard.title')}
      message={t('discard.message')}
      cancelLabel={t('discard.cancel')}
      confirmLabel={t('discard.confirm')}
    />
  );
}
