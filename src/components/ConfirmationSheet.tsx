import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from './AppText';
import { BottomSheet, type BottomSheetProps } from './BottomSheet';
import { Button } from './Button';
import { FailureNotice } from './FailureNotice';
import type { IconName } from './Icon';

export interface ConfirmationSheetProps {
  isVisible: boolean;
  title: string;
  /** Names what happens or what is lost. */
  message?: string;
  icon?: IconName;
  confirmLabel: string;
  cancelLabel?: string;
  /** Makes cancelling the main button, and confirming a flat red one. */
  isDestructive?: boolean;
  isBusy?: boolean;
  /** Why the last attempt failed. */
  failure?: unknown;
  onConfirm(): unknown;
  onCancel(): void;
  children?: ReactNode;
}

export function ConfirmationSheet(props: ConfirmationSheetProps): ReactElement {
  return <BottomSheet {...useConfirmationSheet(props)} />;
}

/** The props that make a `BottomSheet` ask for a confirmation. */
export function useConfirmationSheet({
  isVisible,
  title,
  message,
  icon,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isBusy = false,
  failure,
  onConfirm,
  onCancel,
  children,
}: ConfirmationSheetProps): BottomSheetProps {
  const { t } = useTranslation();
  const confirmAction = { label: confirmLabel, onPress: onConfirm, isBusy };
  const cancelAction = {
    label: cancelLabel ?? t('actions.cancel'),
    onPress: onCancel,
    isDisabled: isBusy,
  };

  function cancelUnlessBusy(): void {
    if (!isBusy) {
      onCancel();
    }
  }

  return {
    isVisible,
    title,
    icon,
    iconColor: isDestructive ? 'warning' : 'accent',
    hasCloseButton: false,
    onClose: cancelUnlessBusy,
    footer: (
      <>
        <Button {...(isDestructive ? cancelAction : confirmAction)} />
        <Button
          {...(isDestructive ? confirmAction : cancelAction)}
          variant="flat"
          color={isDestructive ? 'danger' : 'accent'}
        />
      </>
    ),
    children: (
      <>
        {/* First, because with large text the end of the sheet is out of view. */}
        <FailureNotice failure={failure} />
        {Boolean(message) && <AppText color="textMuted">{message}</AppText>}
        {children}
      </>
    ),
  };
}
