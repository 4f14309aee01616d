import { useState, type ReactElement } from 'react';
import { useController, type FieldPath, type FieldValues } from 'react-hook-form';
import { useFormatters } from '../../i18n/formatters';
import { useServices } from '../../platform/ServicesContext';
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
  const { DatePicker } = useServices();
  const { field, fieldState } = useController({ control, name, rules });
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  return (
    <>
      <PickerBox
        label={label}
        hint={hint}
        errorMessage={fieldState.error?.message}
        icon="time-outline"
        valueText={formatTime(field.value)}
        onPress={() => setIsPickerVisible(true)}
      />
      <DatePicker
        isVisible={isPickerVisible}
        mode="time"
        value={field.value}
        onConfirm={time => {
          setIsPickerVisible(false);
          field.onChange(time);
        }}
        onCancel={() => setIsPickerVisible(false)}
      />
    </>
  );
}
