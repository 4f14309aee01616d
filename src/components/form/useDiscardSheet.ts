import { useTranslation } from 'react-i18next';
import type { BottomSheetProps } from '../BottomSheet';
import { useConfirmationSheet, type ConfirmationSheetProps } from '../ConfirmationSheet';

/** The props that make a `BottomSheet` ask whether to discard unsaved changes. */
export function useDiscardSheet(
  props: Pick<ConfirmationSheetProps, 'isVisible' | 'onConfirm' | 'onCancel'>,
): BottomSheetProps {
  const { t } = useTranslation();
  return useConfirmationSheet({
    ...props,
    isDestructive: true,
    icon: 'create-outline',
    title: t('discard.title'),
    message: t('discard.message'),
    cancelLabel: t('discard.cancel'),
    confirmLabel: t('discard.confirm'),
  });
}
