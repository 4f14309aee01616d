import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, RADIUS, SPACING, type ColorName } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { KeyboardScrollView } from './KeyboardScrollView';
import { ToastHost } from './ToastHost';
import { useAnimatedNumber } from './useAnimatedNumber';
import { useChangeAnnouncement } from './useChangeAnnouncement';

const SLIDE_DISTANCE = 160;

export interface BottomSheetProps {
  isVisible: boolean;
  title: string;
  /** Called for the close button, a tap outside the sheet and Android Back. */
  onClose(): void;
  icon?: IconName;
  iconColor?: ColorName;
  /** False when the footer has its own way to cancel. */
  hasCloseButton?: boolean;
  /** False when `children` is a list that scrolls and pads itself. */
  isScrollable?: boolean;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

/**
 * A modal sheet whose content is mounted only while it is visible.
 * iOS cannot present two sibling modals, so a sheet with a second step replaces its own content.
 */
export function BottomSheet({ isVisible, ...sheetProps }: BottomSheetProps): ReactElement | null {
  return isVisible ? <SheetModal {...sheetProps} /> : null;
}

function SheetModal({
  title,
  onClose,
  icon,
  iconColor,
  hasCloseButton = true,
  isScrollable = true,
  footer,
  children,
}: Omit<BottomSheetProps, 'isVisible'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useChangeAnnouncement(title);
  const progress = useAnimatedNumber(1, 0);
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [SLIDE_DISTANCE, 0] });

  const header = (
    <View style={styles.header}>
      <View style={styles.heading}>
        {icon && <Icon name={icon} size={34} color={iconColor} />}
        <AppText role="heading" variant="headline">
          {title}
        </AppText>
      </View>
      {hasCloseButton && (
        <View style={styles.closeButton}>
          <IconButton icon="close" color="textMuted" label={t('actions.close')} onPress={onClose} />
        </View>
      )}
    </View>
  );

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, { opacity: progress }]} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.fill}
      >
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={() => onClose()}
          style={[styles.fill, { minHeight: insets.top + SPACING.xl }]}
        />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { paddingBottom: insets.bottom, transform: [{ translateY }] }]}
        >
          {isScrollable ? (
            <KeyboardScrollView alwaysBounceVertical={false}>
              {header}
              <View style={styles.content}>{children}</View>
            </KeyboardScrollView>
          ) : (
            <>
              {header}
              {children}
            </>
          )}
          {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
      <ToastHost position="top" />
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  backdrop: { backgroundColor: colors.backdrop },
  sheet: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xl,
    paddingBottom: SPACING.md,
  },
  heading: { flex: 1, gap: SPACING.sm },
  closeButton: { marginVertical: -SPACING.sm, marginRight: -SPACING.md },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
}));
