import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { createThemedStyles, RADIUS, SPACING, stateStyles, TOUCH_TARGET } from '../theme';
import { AppText } from './AppText';
import type { Option, OptionValue } from './options';

const TRACK_PADDING = 3;

interface SegmentedControlProps<Value extends OptionValue> {
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends OptionValue>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={String(option.value)}
            role="tab"
            aria-selected={isSelected}
            hitSlop={{ top: TRACK_PADDING, bottom: TRACK_PADDING }}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [
              styles.segment,
              isSelected && styles.selected,
              pressed && stateStyles.pressed,
            ]}
          >
            <AppText variant="action" color={isSelected ? 'text' : 'textMuted'} isCentered>
              {option.label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    padding: TRACK_PADDING,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  segment: {
    flex: 1,
    justifyContent: 'center',
    padding: SPACING.xs,
    borderRadius: RADIUS.control - 2,
  },
  selected: { backgroundColor: colors.surfaceRaised },
}));
