import type { ReactElement } from 'react';
import { useController, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/formatters';
import { TextBox, type TextBoxProps } from '../TextBox';
import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './fieldProps';

export type TextFieldProps<Values extends FieldValues, Name extends FieldPath<Values>> = FieldProps<
  Values,
  Name
> &
  Omit<TextBoxProps, 'value' | 'onChangeText' | 'onBlur' | 'ref'>;

/** `maxLength` is a validation rule here, because the input's own limit truncates pasted text. */
export function TextField<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  rules,
  label,
  hint,
  maxLength,
  ...inputProps
}: TextFieldProps<Values, Name>): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const lengthRule = maxLength && {
    value: maxLength,
    message: t('form.tooLong', { maxLength: formatNumber(maxLength) }),
  };
  const { field, fieldState } = useController({
    control,
    name,
    rules: { maxLength: lengthRule, ...rules },
  });
  return (
    <FieldFrame label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <TextBox
        ref={field.ref}
        aria-label={label}
        value={field.value ?? ''}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        isInvalid={fieldState.invalid}
        {...inputProps}
      />
    </FieldFrame>
  );
}
