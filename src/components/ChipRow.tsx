import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { SPACING } from '../theme';
import { CHIP_HIT_SLOP } from './Chip';

interface ChipRowProps extends Pick<ViewProps, 'role' | 'aria-label' | 'children'> {
  /** Scrolls sideways, out to the screen's edges, instead of wrapping. */
  isScrollable?: boolean;
}

export function ChipRow({ isScrollable = false, ...viewProps }: ChipRowProps): ReactElement {
  if (!isScrollable) {
    return <View style={[styles.row, styles.wrapping]} {...viewProps} />;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      <View style={[styles.row, styles.scrollContent]} {...viewProps} />
    </ScrollView>
  );
}

// `hitSlop` ends at the parent's bounds, so the row has padding and an equal negative margin.
const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm, paddingVertical: CHIP_HIT_SLOP },
  wrapping: { flexWrap: 'wrap', maxWidth: '100%', marginVertical: -CHIP_HIT_SLOP },
  scrollView: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -SPACING.lg,
    marginVertical: -CHIP_HIT_SLOP,
  },
  scrollContent: { paddingHorizontal: SPACING.lg },
});
