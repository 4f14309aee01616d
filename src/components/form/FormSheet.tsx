import { useState, type ReactElement } from 'react';
import { BottomSheet, type BottomSheetProps } from '../BottomSheet';
import { DiscardSheet } from './DiscardSheet';

interface FormSheetProps extends BottomSheetProps {
  isDirty: boolean;
}

/** A bottom sheet that asks before it closes with unsaved changes. */
export function FormSheet({
  isDirty,
  onClose,
  children,
  ...sheetProps
}: FormSheetProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <BottomSheet {...sheetProps} onClose={isDirty ? () => setIsConfirming(true) : onClose}>
      {children}
      <DiscardSheet
        isVisible={isConfirming}
        onCancel={() => setIsConfirming(false)}
        onConfirm={() => {
          setIsConfirming(false);
          onClose();
        }}
      />
    </BottomSheet>
  );
}
