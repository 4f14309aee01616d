import { useState, type ReactElement } from 'react';
import { useController, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getLocalDate } from '../../domain/calendar';
import { MAX_DATE, MIN_DATE } from '../../domain/limits';
import type { CalendarDate } from '../../domain/records';
import { capitalize, useFormatters } from '../../i18n/formatters';
import { useServices } from '../../platform/ServicesContext';
import { PickerBox } from './PickerBox';
import type { FieldProps } from './fieldProps';

interface DateFieldProps<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
> extends FieldProps<Values, Name> {
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
  placeholder?: string;
  /** Adds a button that sets the value to null. */
  isClearable?: boolean;
}

/** The value is a `CalendarDate` or null. */
export function DateField<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  rules,
  label,
  hint,
  minimumDate = MIN_DATE,
  maximumDate = MAX_DATE,
  placeholder,
  isClearable = false,
}: DateFieldProps<Values, Name>): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { DatePicker, clock } = useServices();
  const { field, fieldState } = useController({ control, name, rules });
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  return (
    <>
      <PickerBox
        label={label}
        hint={hint}
        errorMessage={fieldState.error?.message}
        icon="calendar-outline"
        valueText={field.value ? capitalize(formatDate(field.value, 'full')) : null}
        placeholder={placeholder ?? t('form.chooseDate')}
        onPress={() => setIsPickerVisible(true)}
        onClear={isClearable ? () => field.onChange(null) : undefined}
      />
      <DatePicker
        isVisible={isPickerVisible}
        mode="date"
        value={field.value ?? getLocalDate(clock.getNow(), clock.getTimeZone())}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        onConfirm={date => {
          setIsPickerVisible(false);
          field.onChange(date);
        }}
        onCancel={() => setIsPickerVisible(false)}
      />
    </>
  );
}
