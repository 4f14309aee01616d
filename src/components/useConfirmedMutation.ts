import { useState } from 'react';
import { Keyboard } from 'react-native';
import type { ConfirmationSheetProps } from './ConfirmationSheet';

interface ConfirmedMutation {
  openSheet(): void;
  sheetProps: Pick<
    ConfirmationSheetProps,
    'isVisible' | 'isBusy' | 'failure' | 'onConfirm' | 'onCancel'
  >;
}

/** The state of a `ConfirmationSheet` that calls `runMutation`, and stays open if that fails. */
export function useConfirmedMutation(
  runMutation: () => Promise<{ error?: unknown }>,
  onSuccess: () => void,
): ConfirmedMutation {
  const [isVisible, setIsVisible] = useState(false);
  const [isBusy, setIsBusy] = useState(false);
  const [failure, setFailure] = useState<unknown>();

  function openSheet(): void {
    Keyboard.dismiss();
    setFailure(undefined);
    setIsVisible(true);
  }

  function closeSheet(): void {
    setIsVisible(false);
  }

  async function confirmMutation(): Promise<void> {
    setFailure(undefined);
    setIsBusy(true);
    const { error } = await runMutation();
    setIsBusy(false);
    if (error) {
      setFailure(error);
    } else {
      closeSheet();
      onSuccess();
    }
  }

  return {
    openSheet,
    sheetProps: { isVisible, isBusy, failure, onConfirm: confirmMutation, onCancel: closeSheet },
  };
}
