import type { ReactElement } from 'react';
import { useController, type FieldPath, type FieldValues } from 'react-hook-form';
import { useFormatters } from '../../i18n/formatters';
import { useDatePicker } from '../useDatePicker';
import { PickerBox } from './PickerBox';
import type { FieldProps } from './fieldProps';

/** The value is a time of day as `HH:mm`. */
export function TimeField<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  rules,
  label,
  hint,
}: FieldProps<Values, Name>): ReactElement {
  const { formatTime } = useFormatters();
  const { field, fieldState } = useController({ control, name, rules });
  const { picker, openPicker } = useDatePicker({
    mode: 'time',
    value: field.value,
    onConfirm: field.onChange,
  });
  return (
    <>
      <PickerBox
        label={label}
        hint={hint}
        errorMessage={fieldState.error?.message}
        icon="time-outline"
        valueText={formatTime(field.value)}
        onPress={openPicker}
      />
      {picker}
    </>
  );
}
