import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { SPACING, stateStyles } from '../../theme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { useBoxStyles } from '../TextBox';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';

interface PickerBoxProps extends Omit<FieldFrameProps, 'children'> {
  icon: IconName;
  valueText: string;
  onPress(): void;
}

/** A labelled field that shows a value and opens a picker for it. */
export function PickerBox({
  icon,
  valueText,
  onPress,
  label,
  hint,
  errorMessage,
}: PickerBoxProps): ReactElement {
  const { t } = useTranslation();
  const boxStyles = useBoxStyles();
  return (
    <FieldFrame label={label} hint={hint} errorMessage={errorMessage}>
      <View style={[boxStyles.box, Boolean(errorMessage) && boxStyles.invalid]}>
        <Pressable
          role="button"
          aria-label={t('form.labelWithValue', { label, value: valueText })}
          onPress={() => {
            Keyboard.dismiss();
            onPress();
          }}
          style={({ pressed }) => [styles.button, pressed && stateStyles.pressed]}
        >
          <Icon name={icon} size={20} />
          <AppText style={styles.text}>{valueText}</AppText>
        </Pressable>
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
