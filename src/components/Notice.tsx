import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import {
  getToneBackground,
  getToneColorName,
  RADIUS,
  SPACING,
  useTheme,
  type Tone,
} from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  accent: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
};

interface NoticeProps {
  title?: string;
  message: string;
  /** Screen readers announce a `danger` notice when it appears. */
  tone?: Tone;
  icon?: IconName;
}

/** One tinted sentence: a hint, a warning or the reason that a form failed. */
export function Notice({
  title,
  message,
  tone = 'accent',
  icon = DEFAULT_ICONS[tone],
}: NoticeProps): ReactElement {
  const theme = useTheme();
  const color = getToneColorName(tone);
  const backgroundColor =
    tone === 'accent' ? theme.colors.accentSurface : getToneBackground(theme, tone);
  const isAlert = tone === 'danger';

  useEffect(() => {
    if (isAlert) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [isAlert, message]);

  return (
    <View accessible role={isAlert ? 'alert' : 'note'} style={[styles.notice, { backgroundColor }]}>
      <Icon name={icon} color={color} />
      <View style={styles.text}>
        {Boolean(title) && (
          <AppText variant="bodyStrong" color={color}>
            {title}
          </AppText>
        )}
        <AppText variant={title ? 'secondary' : 'body'} color={color}>
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
  },
  text: { flex: 1 },
});
