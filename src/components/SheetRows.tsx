import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme';

/** Extends rows to the edges of a `BottomSheet`, because they have their own padding. */
export function SheetRows({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.rows}>{children}</View>;
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -SPACING.lg },
});
