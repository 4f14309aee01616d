import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { PeriodSwitcher } from '../../components/PeriodSwitcher';
import { getMonthOfDate, getYear } from '../../domain/calendar';
import { MIN_DATE } from '../../domain/limits';
import { getServiceYear } from '../../domain/serviceYear';
import { useFormatters } from '../../i18n/formatters';
import { useCongregationDate } from '../../state/hooks';

interface ServiceYearSwitcherProps {
  value: number;
  onChange(serviceYear: number): void;
}

export function ServiceYearSwitcher({ value, onChange }: ServiceYearSwitcherProps): ReactElement {
  const { t } = useTranslation();
  const { formatServiceYear } = useFormatters();
  const currentServiceYear = getServiceYear(getMonthOfDate(useCongregationDate()));
  const serviceYear = formatServiceYear(value);
  return (
    <PeriodSwitcher
      previous={{
        label: t('monthPicker.previousYear'),
        isDisabled: value <= getYear(MIN_DATE),
        onPress: () => onChange(value - 1),
      }}
      next={{
        label: t('monthPicker.nextYear'),
        isDisabled: value >= currentServiceYear,
        onPress: () => onChange(value + 1),
      }}
    >
      <AppText
        variant="title"
        isCentered
        role="heading"
        aria-label={t('titles.serviceYear', { serviceYear })}
      >
        {serviceYear}
      </AppText>
    </PeriodSwitcher>
  );
}
