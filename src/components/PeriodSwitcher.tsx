import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme';
import type { Action } from './Button';
import { IconButton } from './IconButton';

interface PeriodSwitcherProps {
  previous: Action;
  next: Action;
  /** The name of the current period. */
  children: ReactNode;
}

/** Previous and next arrows around the name of a month or a year. */
export function PeriodSwitcher({ previous, next, children }: PeriodSwitcherProps): ReactElement {
  return (
    <View style={styles.row}>
      <IconButton {...previous} icon="chevron-back" />
      <View style={styles.period}>{children}</View>
      <IconButton {...next} icon="chevron-forward" />
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margins align the arrows, not their touch targets, with the parent's padding.
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -SPACING.md,
    marginVertical: -SPACING.sm,
  },
  period: { flex: 1 },
});
