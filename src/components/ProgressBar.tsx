import type { ReactElement } from 'react';
import { Animated, View } from 'react-native';
import { createThemedStyles, RADIUS, useTheme, type ColorName } from '../theme';
import { useAnimatedNumber } from './useAnimatedNumber';

interface ProgressBarProps {
  /** From 0 to 1; a larger value fills the bar. */
  ratio: number;
  /** Read by screen readers. */
  label: string;
  /** Draws a tick at this ratio. */
  markerRatio?: number;
  color?: ColorName;
}

function clampRatio(ratio: number): number {
  return Math.min(Math.max(ratio, 0), 1);
}

export function ProgressBar({
  ratio,
  label,
  markerRatio,
  color = 'accent',
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const filledRatio = clampRatio(ratio);
  const width = useAnimatedNumber(filledRatio).interpolate({
    inputRange: [0, 1],
    outputRange: ['0%', '100%'],
  });
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(filledRatio * 100)}
    >
      <View style={styles.track}>
        <Animated.View style={[styles.fill, { backgroundColor: colors[color], width }]} />
      </View>
      {markerRatio !== undefined && (
        <View style={[styles.marker, { left: `${clampRatio(markerRatio) * 100}%` }]} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    height: 8,
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceRaised,
  },
  fill: { flex: 1, borderRadius: RADIUS.pill },
  marker: {
    position: 'absolute',
    top: -3,
    bottom: -3,
    width: 2,
    marginLeft: -1,
    borderRadius: 1,
    backgroundColor: colors.text,
  },
}));
