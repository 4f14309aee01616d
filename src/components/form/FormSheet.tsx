import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { BottomSheet, type BottomSheetProps } from '../BottomSheet';
import { useDiscardSheet } from './useDiscardSheet';
import { useUnsavedChanges } from './useUnsavedChanges';

interface FormSheetProps extends BottomSheetProps {
  isDirty: boolean;
}

/**
 * A bottom sheet that asks before it closes with unsaved changes. The question replaces `children`,
 * so the caller must hold the form's state.
 */
export function FormSheet({ isDirty, onClose, ...sheetProps }: FormSheetProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const discardSheetProps = useDiscardSheet({
    isVisible: sheetProps.isVisible,
    onCancel: () => setIsConfirming(false),
    onConfirm() {
      setIsConfirming(false);
      onClose();
    },
  });

  function requestConfirmation(): void {
    Keyboard.dismiss();
    setIsConfirming(true);
  }

  // A notification's link can remove the screen under the sheet.
  useUnsavedChanges(isDirty, requestConfirmation);

  // Both share one modal: when two nested ones unmount together, iOS dismisses only the inner one.
  return isConfirming ? (
    <BottomSheet {...discardSheetProps} />
  ) : (
    <BottomSheet {...sheetProps} onClose={isDirty ? requestConfirmation : onClose} />
  );
}
