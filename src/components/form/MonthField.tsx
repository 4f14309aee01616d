import { useState, type ReactElement } from 'react';
import { useController, type FieldPath, type FieldValues } from 'react-hook-form';
import { capitalizeText, useFormatters } from '../../i18n/formatters';
import { MonthPickerSheet } from '../MonthPickerSheet';
import { PickerBox } from './PickerBox';
import type { FieldProps } from './fieldProps';

/** The value is a `Month`. */
export function MonthField<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  rules,
  label,
  hint,
}: FieldProps<Values, Name>): ReactElement {
  const { formatMonth } = useFormatters();
  const { field, fieldState } = useController({ control, name, rules });
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  return (
    <>
      <PickerBox
        label={label}
        hint={hint}
        errorMessage={fieldState.error?.message}
        icon="calendar-outline"
        valueText={capitalizeText(formatMonth(field.value, 'monthYear'))}
        onPress={() => setIsPickerVisible(true)}
      />
      <MonthPickerSheet
        isVisible={isPickerVisible}
        title={label}
        value={field.value}
        onChange={field.onChange}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
