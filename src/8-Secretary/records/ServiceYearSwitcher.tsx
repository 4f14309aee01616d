import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { YearSwitcher } from '../../components/YearSwitcher';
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
    <YearSwitcher
      value={value}
      minYear={getYear(MIN_DATE)}
      maxYear={currentServiceYear}
      onChange={onChange}
    >
      <AppText
        variant="title"
        isCentered
        role="heading"
        aria-label={t('titles.serviceYear', { serviceYear })}
      >
        {serviceYear}
      </AppText>
    </YearSwitcher>
  );
}
