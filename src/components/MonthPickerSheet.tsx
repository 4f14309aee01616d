import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { createMonth, getYear, listMonths, MONTHS_PER_YEAR } from '../domain/calendar';
import { MAX_MONTH, MIN_MONTH } from '../domain/limits';
import type { Month } from '../domain/records';
import { capitalizeText, useFormatters } from '../i18n/formatters';
import { RADIUS, TOUCH_TARGET } from '../theme';
import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { Chip } from './Chip';
import { ChipRow } from './ChipRow';
import { YearSwitcher } from './YearSwitcher';
import { useChangeAnnouncement } from './useChangeAnnouncement';

export interface MonthChoiceProps {
  value: Month;
  maxMonth?: Month;
  onChange(month: Month): void;
}

interface MonthPickerSheetProps extends MonthChoiceProps {
  isVisible: boolean;
  title?: string;
  onClose(): void;
}

export function MonthPickerSheet({
  isVisible,
  title,
  onClose,
  onChange,
  ...gridProps
}: MonthPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet isVisible={isVisible} title={title ?? t('monthPicker.title')} onClose={onClose}>
      <MonthGrid
        {...gridProps}
        onChange={month => {
          onClose();
          onChange(month);
        }}
      />
    </BottomSheet>
  );
}

function MonthGrid({ value, maxMonth = MAX_MONTH, onChange }: MonthChoiceProps): ReactElement {
  const { formatMonth } = useFormatters();
  const [year, setYear] = useState(getYear(value));
  useChangeAnnouncement(String(year));
  return (
    <>
      <YearSwitcher
        value={year}
        minYear={getYear(MIN_MONTH)}
        maxYear={getYear(maxMonth)}
        onChange={setYear}
      >
        <AppText variant="title" isCentered>
          {year}
        </AppText>
      </YearSwitcher>
      <ChipRow role="radiogroup" aria-label={String(year)}>
        {listMonths(createMonth(year, 1), createMonth(year, MONTHS_PER_YEAR)).map(month => (
          <Chip
            key={month}
            label={capitalizeText(formatMonth(month, 'monthShort'))}
            aria-label={formatMonth(month, 'monthYear')}
            isSelected={month === value}
            isDisabled={month < MIN_MONTH || month > maxMonth}
            onPress={() => onChange(month)}
            style={styles.month}
          />
        ))}
      </ChipRow>
    </>
  );
}

const styles = StyleSheet.create({
  month: { flexBasis: '30%', flexGrow: 1, minHeight: TOUCH_TARGET, borderRadius: RADIUS.control },
});
