import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View, type TextInput } from 'react-native';
import { MAX_COUNT } from '../domain/limits';
import { createThemedStyles, textStyles, TOUCH_TARGET } from '../theme';
import { IconButton } from './IconButton';
import { NumberInput } from './NumberInput';

// Three digits fit at a font scale of 1.
const INPUT_WIDTH = 52;
const MAX_INPUT_FONT_SCALE = 1.4;

export interface StepperProps {
  /** Names the number and both buttons for screen readers. */
  label: string;
  /** Null shows an empty field. */
  value: number | null;
  onChange(value: number): void;
  min?: number;
  max?: number;
  ref?: Ref<TextInput>;
}

/** A whole number that can be stepped or typed. */
export function Stepper({
  label,
  value,
  onChange,
  min = 0,
  max = MAX_COUNT,
  ref,
}: StepperProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  // Text that is empty or below `min` stays visible, because more digits may follow.
  const [incompleteText, setIncompleteText] = useState<string | null>(null);
  const currentValue = value ?? min;

  function changeValue(nextValue: number): void {
    setIncompleteText(null);
    onChange(Math.min(Math.max(nextValue, min), max));
  }

  function changeText(text: string): void {
    if (!/^\d*$/.test(text)) {
      return;
    }
    changeValue(Number(text));
    if (text === '' || Number(text) < min) {
      setIncompleteText(text);
    }
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        label={t('form.decrease', { label })}
        isFilled
        isDisabled={currentValue <= min}
        onPress={() => changeValue(currentValue - 1)}
      />
      <NumberInput
        ref={ref}
        aria-label={label}
        value={incompleteText ?? String(value ?? '')}
        placeholder="0"
        onChangeText={changeText}
        onBlur={() => setIncompleteText(null)}
        maxFontSizeMultiplier={MAX_INPUT_FONT_SCALE}
        style={[
          textStyles.statistic,
          styles.input,
          { width: INPUT_WIDTH * Math.min(fontScale, MAX_INPUT_FONT_SCALE) },
        ]}
      />
      <IconButton
        icon="add"
        label={t('form.increase', { label })}
        isFilled
        isDisabled={currentValue >= max}
        onPress={() => changeValue(currentValue + 1)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  input: { minHeight: TOUCH_TARGET, padding: 0, textAlign: 'center', color: colors.text },
}));
