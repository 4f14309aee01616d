import type { ReactElement } from 'react';
import { Pressable, View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, RADIUS, SPACING, stateStyles, TOUCH_TARGET } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const CHIP_HEIGHT = 36;
export const CHIP_HIT_SLOP = (TOUCH_TARGET - CHIP_HEIGHT) / 2;

interface ChipProps {
  label: string;
  icon?: IconName;
  trailingIcon?: IconName;
  isSelected?: boolean;
  isDisabled?: boolean;
  /** Defaults to `radio` for a chip with `isSelected`, and to `button` otherwise. */
  role?: 'button' | 'radio';
  'aria-label'?: string;
  /** Without it the chip is plain text. */
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  icon,
  trailingIcon,
  isSelected,
  isDisabled = false,
  role = isSelected === undefined ? 'button' : 'radio',
  'aria-label': ariaLabel = label,
  onPress,
  style,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'text';
  const chipStyle = [styles.chip, isSelected && styles.selected, style];
  const content = (
    <>
      {icon && <Icon name={icon} size={16} color={color} />}
      <AppText variant="secondaryStrong" color={color} style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
    </>
  );

  if (!onPress) {
    return <View style={chipStyle}>{content}</View>;
  }
  return (
    <Pressable
      role={role}
      aria-label={ariaLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={isDisabled}
      hitSlop={{ top: CHIP_HIT_SLOP, bottom: CHIP_HIT_SLOP }}
      onPress={() => onPress()}
      style={({ pressed }) => [
        chipStyle,
        pressed && stateStyles.pressed,
        isDisabled && stateStyles.disabled,
      ]}
    >
      {content}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    minHeight: CHIP_HEIGHT,
    minWidth: TOUCH_TARGET,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.sheet,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
  label: { flexShrink: 1 },
}));
