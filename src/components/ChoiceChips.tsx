import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../theme';
import { Chip } from './Chip';
import { ChipRow } from './ChipRow';
import type { Option, OptionValue } from './options';

interface ChoiceChipsProps<Value extends OptionValue> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  /** Also called when the selected chip is pressed again. */
  onChange(value: Value): void;
  /** `fill` stretches the chips across the row. */
  layout?: 'wrap' | 'fill' | 'scroll';
}

export function ChoiceChips<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
  layout = 'wrap',
}: ChoiceChipsProps<Value>): ReactElement {
  return (
    <ChipRow role="radiogroup" aria-label={label} isScrollable={layout === 'scroll'}>
      {options.map(option => (
        <Chip
          key={String(option.value)}
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          style={layout === 'fill' && styles.fill}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});
