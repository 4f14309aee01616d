import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  getToneBackground,
  getToneColorName,
  RADIUS,
  SPACING,
  useTheme,
  type Tone,
} from '../theme';
import { AppText } from './AppText';
import { Button, type Action } from './Button';
import { Icon, type IconName } from './Icon';
import { LARGE_FONT_SCALE } from './textMetrics';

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
  action?: Action;
}

/** One tinted sentence: a hint, a warning or the reason that a form failed. */
export function Notice({
  title,
  message,
  tone = 'accent',
  icon = DEFAULT_ICONS[tone],
  action,
}: NoticeProps): ReactElement {
  const theme = useTheme();
  const { fontScale } = useWindowDimensions();
  const color = getToneColorName(tone);
  const backgroundColor = getToneBackground(theme, tone);
  const isAlert = tone === 'danger';

  useEffect(() => {
    if (isAlert) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [isAlert, message]);

  return (
    <View style={[styles.notice, { backgroundColor }]}>
      <View accessible role={isAlert ? 'alert' : 'note'} style={styles.content}>
        {fontScale < LARGE_FONT_SCALE && <Icon name={icon} color={color} />}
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
      {action && <Button {...action} variant="flat" isCompact style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACING.lg, borderRadius: RADIUS.card },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
  action: { alignSelf: 'flex-end', marginTop: -SPACING.lg },
});
