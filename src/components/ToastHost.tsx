import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { CONTROL_HEIGHT, createThemedStyles, FLOATING_SHADOW, RADIUS, SPACING } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { moveToastToTopHost, type ToastProps } from './toast';
import { useToastClearance } from './toastClearance';
import { ANIMATION_DURATION_MS } from './useAnimatedNumber';
import { useReducedMotion } from './useReducedMotion';

// Clears the bottom bar and a form's pinned button.
const BOTTOM_OFFSET = 80;

function ToastCard({
  type,
  position,
  text1,
  isVisible,
  hide,
  props: { onUndo },
}: ToastConfigParams<ToastProps>): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  // The library reads `bottomOffset` once, but the screen can change under a visible toast.
  const clearance = useToastClearance();
  // The library only makes a hidden toast transparent, where screen readers would still find it.
  if (!isVisible) {
    return null;
  }
  return (
    <View
      role="status"
      style={[
        styles.card,
        position === 'bottom' && { marginBottom: clearance },
        !onUndo && styles.nonInteractive,
      ]}
    >
      {type === 'error' ? (
        <Icon name="alert-circle" color="danger" />
      ) : (
        <Icon name="checkmark-circle" color="success" />
      )}
      <View style={styles.body}>
        <AppText style={styles.message}>{text1}</AppText>
        {onUndo && (
          <Button
            variant="flat"
            isCompact
            label={t('actions.undo')}
            onPress={() => {
              hide();
              onUndo();
            }}
          />
        )}
      </View>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: params => <ToastCard {...params} />,
  error: params => <ToastCard {...params} />,
};

/** Draws toasts. The app has one, and so has each sheet, because a modal covers the app's. */
export function ToastHost({ position = 'bottom' }: { position?: 'top' | 'bottom' }): ReactElement {
  const insets = useSafeAreaInsets();
  const isReducedMotion = useReducedMotion();
  useEffect(() => moveToastToTopHost, []);
  return (
    <Toast
      config={TOAST_CONFIG}
      position={position}
      topOffset={insets.top + SPACING.md}
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
      keyboardOffset={BOTTOM_OFFSET}
      animationConfig={{ type: 'timing', duration: isReducedMotion ? 0 : ANIMATION_DURATION_MS }}
    />
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  card: {
    minHeight: CONTROL_HEIGHT,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    backgroundColor: isDark ? colors.surfaceRaised : colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
  nonInteractive: { pointerEvents: 'none' },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
  },
  message: { flexGrow: 1, flexShrink: 1, paddingVertical: SPACING.md },
}));
