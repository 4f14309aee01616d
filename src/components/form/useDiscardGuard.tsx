import { useNavigation, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { BottomSheet } from '../BottomSheet';
import { useDiscardSheet } from './useDiscardSheet';
import { useUnsavedChanges } from './useUnsavedChanges';

interface DiscardGuard {
  /** Render this anywhere in the screen. */
  discardSheet: ReactElement;
  /** Call this after a save and before navigating away, so that leaving asks nothing. */
  disableGuard(): void;
  /** Goes back without asking. It does nothing if the form was left while its save was pending. */
  closeForm(): void;
}

/** Asks before a screen with unsaved changes is left by its header, a swipe or Android Back. */
export function useDiscardGuard(isDirty: boolean): DiscardGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  // A ref, because the screen navigates before it renders again.
  const isDisabled = useRef(false);

  useUnsavedChanges(isDirty, ({ data: { action } }) => {
    if (isDisabled.current) {
      navigation.dispatch(action);
    } else {
      Keyboard.dismiss();
      setBlockedAction(action);
    }
  });

  const discardSheetProps = useDiscardSheet({
    isVisible: blockedAction !== null,
    onCancel: () => setBlockedAction(null),
    onConfirm() {
      setBlockedAction(null);
      if (blockedAction) {
        navigation.dispatch(blockedAction);
      }
    },
  });

  function disableGuard(): void {
    isDisabled.current = true;
  }

  function closeForm(): void {
    disableGuard();
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return { discardSheet: <BottomSheet {...discardSheetProps} />, disableGuard, closeForm };
}
