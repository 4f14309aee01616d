import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING, type ColorName } from '../theme';
import { AppText } from './AppText';

const MIN_WIDTH = 68;
const VALUE_CHARACTER_WIDTH = 14;
const LABEL_CHARACTER_WIDTH = 7.7;

interface StatisticProps {
  value: string;
  label: string;
  color?: ColorName;
}

/** A figure over its label. It belongs in a `StatisticRow`. */
export function Statistic({ value, label, color }: StatisticProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  // A long figure or word, such as "123.75 h" or "Rückbesuche", widens its column instead of breaking.
  const wordWidths = label.split(' ').map(word => word.length * LABEL_CHARACTER_WIDTH);
  const width = Math.max(MIN_WIDTH, value.length * VALUE_CHARACTER_WIDTH, ...wordWidths);
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={[styles.statistic, { flexBasis: width * fontScale }]}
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
  statistic: { flexGrow: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
