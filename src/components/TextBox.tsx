import { useContext, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { CONTROL_HEIGHT, createThemedStyles, FONTS, RADIUS, SPACING, useTheme } from '../theme';
import { MAX_FONT_SCALE } from './AppText';
import { Icon, type IconName } from './Icon';
import { FocusedInputContext } from './KeyboardScrollView';

export interface TextBoxProps extends TextInputProps {
  icon?: IconName;
  /** An icon button at the end of the box. */
  trailing?: ReactNode;
  isInvalid?: boolean;
  ref?: Ref<TextInput>;
}

/** A bordered text input. Forms use `TextField`, which adds the label and the error. */
export function TextBox({
  icon,
  trailing,
  isInvalid = false,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextBoxProps): ReactElement {
  const boxStyles = useBoxStyles();
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const focusedInput = useContext(FocusedInputContext);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        boxStyles.box,
        icon && styles.boxWithIcon,
        isFocused && styles.focused,
        isInvalid && boxStyles.invalid,
      ]}
    >
      {icon && <Icon name={icon} size={20} color="textMuted" />}
      <TextInput
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.accent}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onFocus={event => {
          focusedInput.current = event.currentTarget;
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          focusedInput.current = null;
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          icon && styles.inputAfterIcon,
          inputProps.multiline && styles.multiline,
          style,
        ]}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

/** The frame that text inputs and picker fields share. */
export const useBoxStyles = createThemedStyles(({ colors }) => ({
  box: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.danger },
}));

const useStyles = createThemedStyles(({ colors }) => ({
  boxWithIcon: { paddingLeft: 14 },
  focused: { borderColor: colors.accent },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    fontFamily: FONTS.regular,
    fontSize: 16,
    color: colors.text,
  },
  inputAfterIcon: { paddingLeft: 10 },
  multiline: { minHeight: 96, maxHeight: 200, textAlignVertical: 'top' },
}));
