import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Chip } from '../components/Chip';
import { ChipRow } from '../components/ChipRow';
import { useDatePicker } from '../components/useDatePicker';
import { addDays } from '../domain/calendar';
import { MAX_DATE } from '../domain/limits';
import type { CalendarDate } from '../domain/records';
import { capitalizeText, useFormatters } from '../i18n/formatters';
import { useToday } from '../state/hooks';

const PRESETS = [
  { name: 'tomorrow', dayCount: 1 },
  { name: 'inOneWeek', dayCount: 7 },
  { name: 'inTwoWeeks', dayCount: 14 },
] as const;

interface NextVisitChipsProps {
  value: CalendarDate | null;
  onChange(value: CalendarDate | null): void;
}

export function NextVisitChips({ value, onChange }: NextVisitChipsProps): ReactElement {
  const { t } = useTranslation('visits');
  const { formatDate } = useFormatters();
  const today = useToday();
  const { picker, openPicker } = useDatePicker({
    mode: 'date',
    value: value !== null && value > today ? value : today,
    minimumDate: today,
    maximumDate: MAX_DATE,
    onConfirm: onChange,
  });

  const presets = PRESETS.map(({ name, dayCount }) => ({ name, date: addDays(today, dayCount) }));
  const isOtherDate = value !== null && presets.every(({ date }) => date !== value);

  return (
    <>
      <ChipRow role="radiogroup" aria-label={t('nextVisit.title')}>
        {presets.map(({ name, date }) => (
          <Chip
            key={name}
            label={t(`nextVisit.${name}`)}
            isSelected={date === value}
            onPress={() => onChange(date)}
          />
        ))}
        <Chip
          icon="calendar-outline"
          label={
            isOtherDate
              ? capitalizeText(formatDate(value, 'weekdayDayMonthShort'))
              : t('nextVisit.otherDate')
          }
          isSelected={isOtherDate}
          onPress={() => {
            Keyboard.dismiss();
            openPicker();
          }}
        />
        <Chip
          label={t('nextVisit.none')}
          isSelected={value === null}
          onPress={() => onChange(null)}
        />
      </ChipRow>
      {picker}
    </>
  );
}
