import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '../components/ChoiceChips';
import { useDatePicker } from '../components/useDatePicker';
import { addDays } from '../domain/calendar';
import { MIN_DATE } from '../domain/limits';
import type { CalendarDate } from '../domain/records';
import { capitalizeText } from '../i18n/formatters';
import type { LogEntryValues } from './logEntryValues';

const OTHER_DATE = 'other';

interface DateChipsProps {
  control: Control<LogEntryValues>;
  today: CalendarDate;
}

export function DateChips({ control, today }: DateChipsProps): ReactElement {
  const { t } = useTranslation(['log', 'common']);
  const { field } = useController({ control, name: 'date' });
  const { picker, openPicker } = useDatePicker({
    mode: 'date',
    value: field.value,
    minimumDate: MIN_DATE,
    maximumDate: today,
    onConfirm: field.onChange,
  });
  const yesterday = addDays(today, -1);

  return (
    <>
      <ChoiceChips
        label={t('common:labels.date')}
        layout="fill"
        options={[
          { value: today, label: capitalizeText(t('common:relativeDate.today')) },
          { value: yesterday, label: capitalizeText(t('common:relativeDate.yesterday')) },
          { value: OTHER_DATE, label: t('date.other'), icon: 'calendar-outline' },
        ]}
        value={[today, yesterday].includes(field.value) ? field.value : OTHER_DATE}
        onChange={value => (value === OTHER_DATE ? openPicker() : field.onChange(value))}
      />
      {picker}
    </>
  );
}
