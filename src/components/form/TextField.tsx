import type { ReactElement } from 'react';
import { useController, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useFormatters } from '../../i18n/formatters';
import { TextBox, type TextBoxProps } from '../TextBox';
import { LARGE_FONT_SCALE } from '../textMetrics';
import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './fieldProps';

export interface TextFieldProps<Values extends FieldValues, Name extends FieldPath<Values>>
  extends
    FieldProps<Values, Name>,
    Omit<TextBoxProps, 'value' | 'onChangeText' | 'onBlur' | 'ref'> {
  /** Makes the return key a Next key that calls this and keeps the keyboard open. */
  onNext?(): void;
}

/** `maxLength` is a validation rule here, because the input's own limit truncates pasted text. */
export function TextField<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  rules,
  label,
  hint,
  placeholder,
  maxLength,
  onNext,
  ...inputProps
}: TextFieldProps<Values, Name>): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { fontScale } = useWindowDimensions();
  // A single line's placeholder cannot wrap, so with large text it becomes the hint.
  const isPlaceholderHint = fontScale >= LARGE_FONT_SCALE && !inputProps.multiline;
  const lengthRule = maxLength && {
    value: maxLength,
    message: t('form.tooLong', { maxLength: formatNumber(maxLength) }),
  };
  const { field, fieldState } = useController({
    control,
    name,
    rules: { maxLength: lengthRule, ...rules },
  });
  const nextKeyProps: TextBoxProps = onNext
    ? { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: onNext }
    : {};
  return (
    <FieldFrame
      label={label}
      hint={isPlaceholderHint ? (hint ?? placeholder) : hint}
      errorMessage={fieldState.error?.message}
    >
      <TextBox
        ref={field.ref}
        aria-label={label}
        placeholder={isPlaceholderHint ? undefined : placeholder}
        value={field.value ?? ''}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        isInvalid={fieldState.invalid}
        {...nextKeyProps}
        {...inputProps}
      />
    </FieldFrame>
  );
}
