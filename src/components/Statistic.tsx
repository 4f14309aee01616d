import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING, type ColorName } from '../theme';
import { AppText } from './AppText';
import { estimateMinTextWidth, estimateTextWidth } from './textMetrics';

const MIN_WIDTH = 56;

interface StatisticProps {
  value: string;
  label: string;
  color?: ColorName;
}

/** A figure over its label. It belongs in a `StatisticRow`. */
export function Statistic({ value, label, color }: StatisticProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  // A narrow row wraps the label between words, and never breaks the figure.
  const minWidth = Math.max(
    MIN_WIDTH,
    estimateTextWidth(value, 'statistic'),
    estimateMinTextWidth(label, 'secondary'),
  );
  const layout = { flexBasis: fontScale > 1 ? undefined : minWidth, flexGrow: label.length };
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={[styles.statistic, layout]}
    >
      <AppText variant="statistic" color={color}>
        {value}
      </AppText>
      <AppText variant="secondary" color="textMuted">
        {label}
      </AppText>
    </View>
  );
}

/** Columns of figures, which wrap when the text is large. */
export function StatisticRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  statistic: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
