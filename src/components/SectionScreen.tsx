import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, TOUCH_TARGET } from '../theme';
import { AppText } from './AppText';
import { Screen } from './Screen';

interface SectionScreenProps {
  title: string;
  subtitle?: string;
  /** Controls beside the title. The last one is an `IconButton`. */
  actions?: ReactNode;
  /** Usually a `ScreenScroll` or a `SectionedList`, and an `AddButton`. */
  children: ReactNode;
}

/** A screen of the bottom bar, with a large title. */
export function SectionScreen({
  title,
  subtitle,
  actions,
  children,
}: SectionScreenProps): ReactElement {
  return (
    <Screen hasBottomInset={false}>
      <View style={styles.header}>
        <View style={styles.titleRow}>
          <AppText role="heading" variant="screenTitle" style={styles.title}>
            {title}
          </AppText>
          <View style={styles.actions}>{actions}</View>
        </View>
        {Boolean(subtitle) && (
          <AppText variant="secondary" color="textMuted" numberOfLines={2}>
            {subtitle}
          </AppText>
        )}
      </View>
      <View style={styles.body}>{children}</View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  titleRow: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  title: { flexShrink: 1 },
  // The negative margin aligns the last icon, not its touch target, with the screen margin.
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: 'auto',
    marginRight: -SPACING.md,
  },
  body: { flex: 1 },
});
