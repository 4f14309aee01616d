import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING, type ColorName } from '../theme';
import { AppText } from './AppText';
import { estimateMinTextWidth, estimateTextWidth, LARGE_FONT_SCALE } from './textMetrics';

const MIN_WIDTH = 56;

interface StatisticProps {
  value: string;
  label: string;
  color?: ColorName;
}

/** A figure over its label, or before it when text is large. It belongs in a `StatisticRow`. */
export function Statistic({ value, label, color }: StatisticProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  // A narrow row wraps the label between words, and never breaks the figure.
  const minWidth = Math.max(
    MIN_WIDTH,
    estimateTextWidth(value, 'statistic'),
    estimateMinTextWidth(label, 'secondary'),
  );
  const columnStyle = { flexBasis: minWidth * fontScale, flexGrow: label.length };
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={fontScale < LARGE_FONT_SCALE ? columnStyle : styles.line}
    >
      <AppText variant="statistic" color={color}>
        {value}
      </AppText>
      <AppText variant="secondary" color="textMuted" style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

/** Columns of figures, which wrap when they don't fit. */
export function StatisticRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  line: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.md,
  },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
