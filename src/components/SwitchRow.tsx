import type { ReactElement } from 'react';
import { Animated, View } from 'react-native';
import { createThemedStyles, RADIUS } from '../theme';
import { ListRow, type ListRowProps } from './ListRow';
import { useAnimatedNumber } from './useAnimatedNumber';

const TRACK_WIDTH = 50;
const TRACK_PADDING = 3;
const THUMB_SIZE = 24;

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch, which makes a larger target than the platform's control. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const translateX = useAnimatedNumber(value ? TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING : 0);
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.checkedTrack]}>
          <Animated.View
            style={[styles.thumb, value && styles.checkedThumb, { transform: [{ translateX }] }]}
          />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
  checkedTrack: { backgroundColor: colors.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.textMuted,
  },
  checkedThumb: { backgroundColor: colors.onPrimary },
}));
