import type { ReactElement, ReactNode } from 'react';
import { Pressable, useWindowDimensions, View, type AccessibilityProps } from 'react-native';
import { createThemedStyles, SPACING, type ColorName } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { estimateMinTextWidth, LARGE_FONT_SCALE } from './textMetrics';

// With less room than this for the title, the trailing content wraps below it.
const MIN_TEXT_WIDTH = 84;
const MIN_LARGE_TEXT_WIDTH = 110;
// A wider word may break, so that a very long name does not push an icon onto its own line.
const MAX_WORD_WIDTH = 150;

export interface ListRowProps extends Pick<
  AccessibilityProps,
  'role' | 'aria-label' | 'aria-checked'
> {
  title: string;
  titleColor?: ColorName;
  /** Text, which may hold nested `AppText`. */
  subtitle?: ReactNode;
  /** Truncates the title and the subtitle, which otherwise wrap. It grows with the font scale. */
  numberOfLines?: number;
  /** Shown under the subtitle, at the width of the text. */
  footer?: ReactNode;
  icon?: IconName;
  iconColor?: ColorName;
  leading?: ReactNode;
  /** Muted text at the end of the row. */
  value?: string;
  /** Accent text at the end of the row that names what `onPress` does. */
  actionLabel?: string;
  /** A badge or an icon. It can be a control only if the row has no `onPress`. */
  trailing?: ReactNode;
  /** By default a pressable row has a chevron, unless it has `trailing` or `actionLabel`. */
  hasChevron?: boolean;
  onPress?(): void;
  /** Runs on touch, in time to prefetch what `onPress` opens. */
  onPressIn?(): void;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  numberOfLines,
  footer,
  icon,
  iconColor,
  leading,
  value,
  actionLabel,
  trailing,
  onPress,
  onPressIn,
  hasChevron = Boolean(onPress) && !trailing && !actionLabel,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const isLargeText = fontScale >= LARGE_FONT_SCALE;
  const minTextWidth = Math.max(
    isLargeText ? MIN_LARGE_TEXT_WIDTH : MIN_TEXT_WIDTH,
    Math.min(estimateMinTextWidth(title, 'bodyStrong'), MAX_WORD_WIDTH),
  );
  const lineCount = numberOfLines && Math.ceil(numberOfLines * fontScale);

  const content = (
    <>
      {icon && !isLargeText && <Icon name={icon} color={iconColor} />}
      {leading}
      <View style={styles.body}>
        <View style={[styles.text, { flexBasis: minTextWidth * fontScale }]}>
          <AppText variant="bodyStrong" color={titleColor} numberOfLines={lineCount}>
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText variant="secondary" color="textMuted" numberOfLines={lineCount}>
              {subtitle}
            </AppText>
          )}
          {footer}
        </View>
        {Boolean(value) && (
          <AppText
            variant={hasChevron ? 'body' : 'secondary'}
            color="textMuted"
            style={styles.value}
          >
            {value}
          </AppText>
        )}
        {trailing}
        {Boolean(actionLabel) && (
          <AppText variant="action" color="accent">
            {actionLabel}
          </AppText>
        )}
      </View>
      {hasChevron && <Icon name="chevron-forward" size={18} color="textMuted" />}
    </>
  );

  if (!onPress) {
    return (
      // VoiceOver ignores the label of a view that is not `accessible`.
      <View
        accessible={Boolean(accessibilityProps['aria-label'])}
        style={styles.row}
        role="group"
        {...accessibilityProps}
      >
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      onPressIn={onPressIn}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      {...accessibilityProps}
    >
      {content}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  pressed: { backgroundColor: colors.surfaceRaised },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  text: { flexGrow: 1, flexShrink: 1, gap: 1 },
  value: { flexShrink: 1 },
}));
