import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { SPACING, stateStyles } from '../../theme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { useBoxStyles } from '../TextBox';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';

interface PickerBoxProps extends Omit<FieldFrameProps, 'children'> {
  icon: IconName;
  /** The chosen value as text, or null to show `placeholder`. */
  valueText: string | null;
  placeholder?: string;
  onPress(): void;
  /** Adds a clear button while there is a value. */
  onClear?(): void;
}

/** A labelled field that shows a value and opens a picker for it. */
export function PickerBox({
  icon,
  valueText,
  placeholder,
  onPress,
  onClear,
  label,
  hint,
  errorMessage,
}: PickerBoxProps): ReactElement {
  const { t } = useTranslation();
  const boxStyles = useBoxStyles();
  const text = valueText ?? placeholder;
  return (
    <FieldFrame label={label} hint={hint} errorMessage={errorMessage}>
      <View style={[boxStyles.box, Boolean(errorMessage) && boxStyles.invalid]}>
        <Pressable
          role="button"
          aria-label={t('form.labelWithValue', { label, value: text })}
          onPress={() => {
            Keyboard.dismiss();
            onPress();
          }}
          style={({ pressed }) => [styles.button, pressed && stateStyles.pressed]}
        >
          <Icon name={icon} size={20} />
          <AppText color={valueText === null ? 'textMuted' : 'text'} style={styles.text}>
            {text}
          </AppText>
        </Pressable>
        {onClear && valueText !== null && (
          <IconButton
            icon="close-circle"
            color="textMuted"
            label={t('form.clear', { label })}
            onPress={onClear}
          />
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
});
