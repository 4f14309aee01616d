import { useContext, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, TextInput, type TextInputProps } from 'react-native';
import { useTheme } from '../theme';
import { FocusedInputContext } from './KeyboardScrollView';

interface NumberInputProps extends Omit<TextInputProps, 'onFocus'> {
  value: string;
  ref?: Ref<TextInput>;
}

/** An unframed input with the number pad. Focusing it selects its text, so typing replaces that. */
export function NumberInput({ value, onBlur, ...inputProps }: NumberInputProps): ReactElement {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const focusedInput = useContext(FocusedInputContext);
  // Android's `selectTextOnFocus` selects again at the next layout, which the first digit can
  // cause. The second digit would then replace the first.
  const isAndroid = Platform.OS === 'android';

  return (
    <TextInput
      value={value}
      inputMode="numeric"
      enterKeyHint="done"
      inputAccessoryViewButtonLabel={t('actions.done')}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      placeholderTextColor={colors.textMuted}
      selectTextOnFocus={!isAndroid}
      onFocus={({ currentTarget }) => {
        focusedInput.current = currentTarget;
        if (isAndroid) {
          (currentTarget as TextInput).setSelection(0, value.length);
        }
      }}
      onBlur={event => {
        focusedInput.current = null;
        onBlur?.(event);
      }}
      {...inputProps}
    />
  );
}
