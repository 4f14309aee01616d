import { useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { isSectionName } from '../navigation/sections';
import { createThemedStyles, FLOATING_SHADOW, SPACING, stateStyles } from '../theme';
import { Icon } from './Icon';
import { useRaisedToasts } from './toastClearance';

export const ADD_BUTTON_SIZE = 56;

interface AddButtonProps {
  /** Read by screen readers. */
  label: string;
  onPress(): void;
}

/** Floats over the bottom right corner. Give the list under it `hasAddButton`. */
export function AddButton({ label, onPress }: AddButtonProps): ReactElement {
  const styles = useStyles();
  // Without the bottom bar under it, the button is below the toasts already.
  useRaisedToasts(isSectionName(useRoute().name) ? ADD_BUTTON_SIZE + SPACING.sm : 0);
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.button, pressed && stateStyles.pressed]}
    >
      <Icon name="add" size={30} color="onAccent" />
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.lg,
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 16,
    backgroundColor: colors.accent,
    boxShadow: FLOATING_SHADOW,
  },
}));
