import { useContext, useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, useWindowDimensions, View } from 'react-native';
import { MAX_COUNT } from '../domain/limits';
import { createThemedStyles, textStyles, TOUCH_TARGET, useTheme } from '../theme';
import { IconButton } from './IconButton';
import { FocusedInputContext } from './KeyboardScrollView';

// Three digits fit at a font scale of 1.
const INPUT_WIDTH = 56;
const MAX_INPUT_FONT_SCALE = 1.4;

export interface StepperProps {
  /** Names the number and both buttons for screen readers. */
  label: string;
  /** Null shows an empty field. */
  value: number | null;
  onChange(value: number): void;
  min?: number;
  max?: number;
  isDisabled?: boolean;
  ref?: Ref<TextInput>;
}

/** A whole number that can be stepped or typed. */
export function Stepper({
  label,
  value,
  onChange,
  min = 0,
  max = MAX_COUNT,
  isDisabled = false,
  ref,
}: StepperProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const { fontScale } = useWindowDimensions();
  const focusedInput = useContext(FocusedInputContext);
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
        isDisabled={isDisabled || currentValue <= min}
        onPress={() => changeValue(currentValue - 1)}
      />
      <TextInput
        ref={ref}
        aria-label={label}
        value={incompleteText ?? String(value ?? '')}
        placeholder="–"
        placeholderTextColor={colors.textMuted}
        onChangeText={changeText}
        onFocus={event => {
          focusedInput.current = event.currentTarget;
        }}
        onBlur={() => {
          focusedInput.current = null;
          setIncompleteText(null);
        }}
        readOnly={isDisabled}
        inputMode="numeric"
        enterKeyHint="done"
        keyboardAppearance={isDark ? 'dark' : 'light'}
        selectTextOnFocus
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
        isDisabled={isDisabled || currentValue >= max}
        onPress={() => changeValue(currentValue + 1)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  input: { minHeight: TOUCH_TARGET, padding: 0, textAlign: 'center', color: colors.text },
}));
