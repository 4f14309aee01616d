import { useRef, type ReactElement } from 'react';
import {
  ActivityIndicator,
  Pressable,
  useWindowDimensions,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {
  CONTROL_HEIGHT,
  createThemedStyles,
  RADIUS,
  SPACING,
  stateStyles,
  TOUCH_TARGET,
  useTheme,
} from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { LARGE_FONT_SCALE } from './textMetrics';

/** A labelled command that a component shows as a button. */
export interface Action {
  label: string;
  /** If it returns a promise, further presses are ignored until that settles. */
  onPress(): unknown;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers. */
  'aria-label'?: string;
}

interface ButtonProps extends Action {
  variant?: 'raised' | 'outline' | 'flat';
  /** The colour of an outline or flat button. */
  color?: 'accent' | 'danger' | 'textMuted';
  /** For a button inside a row or a header. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'raised',
  color = 'accent',
  isBusy = false,
  isDisabled = false,
  isCompact = false,
  style,
  'aria-label': ariaLabel = label,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const contentColor = variant === 'raised' ? 'onPrimary' : color;
  // A second tap can arrive before the render that sets `isBusy`.
  const isPressPending = useRef(false);

  function handlePress(): void {
    if (isPressPending.current) {
      return;
    }
    const result = onPress();
    if (result instanceof Promise) {
      isPressPending.current = true;
      result.finally(() => {
        isPressPending.current = false;
      });
    }
  }

  return (
    <Pressable
      role="button"
      aria-label={ariaLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.button,
        variant === 'raised' && styles.raised,
        variant === 'outline' && [styles.outline, { borderColor: colors[color] }],
        isCompact && styles.compact,
        isCompact && variant === 'flat' && styles.unpadded,
        pressed && stateStyles.pressed,
        isDisabled && stateStyles.disabled,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
      {icon && !isBusy && fontScale < LARGE_FONT_SCALE && (
        <Icon name={icon} size={20} color={contentColor} />
      )}
      <AppText
        variant={isCompact ? 'action' : 'button'}
        color={contentColor}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    minHeight: CONTROL_HEIGHT,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  raised: { backgroundColor: colors.primary },
  outline: { borderWidth: 1 },
  compact: { minHeight: TOUCH_TARGET },
  unpadded: { paddingHorizontal: 0 },
  label: { flexShrink: 1 },
}));
