import type { ReactElement } from 'react';
import { useController, type FieldPath, type FieldValues } from 'react-hook-form';
import { MAX_DATE, MIN_DATE } from '../../domain/limits';
import type { CalendarDate } from '../../domain/records';
import { capitalizeText, useFormatters } from '../../i18n/formatters';
import { useDatePicker } from '../useDatePicker';
import { PickerBox } from './PickerBox';
import type { FieldProps } from './fieldProps';

interface DateFieldProps<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
> extends FieldProps<Values, Name> {
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
}

/** The value is a `CalendarDate`. */
export function DateField<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  rules,
  label,
  hint,
  minimumDate = MIN_DATE,
  maximumDate = MAX_DATE,
}: DateFieldProps<Values, Name>): ReactElement {
  const { formatDate } = useFormatters();
  const { field, fieldState } = useController({ control, name, rules });
  const { picker, openPicker } = useDatePicker({
    mode: 'date',
    value: field.value,
    minimumDate,
    maximumDate,
    onConfirm: field.onChange,
  });
  return (
    <>
      <PickerBox
        label={label}
        hint={hint}
        errorMessage={fieldState.error?.message}
        icon="calendar-outline"
        valueText={capitalizeText(formatDate(field.value, 'full'))}
        onPress={openPicker}
      />
      {picker}
    </>
  );
}
