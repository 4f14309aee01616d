import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PeriodSwitcher } from './PeriodSwitcher';

interface YearSwitcherProps {
  value: number;
  minYear: number;
  maxYear: number;
  onChange(year: number): void;
  /** The name of the year. */
  children: ReactNode;
}

export function YearSwitcher({
  value,
  minYear,
  maxYear,
  onChange,
  children,
}: YearSwitcherProps): ReactElement {
  const { t } = useTranslation();
  return (
    <PeriodSwitcher
      previous={{
        label: t('monthPicker.previousYear'),
        isDisabled: value <= minYear,
        onPress: () => onChange(value - 1),
      }}
      next={{
        label: t('monthPicker.nextYear'),
        isDisabled: value >= maxYear,
        onPress: () => onChange(value + 1),
      }}
    >
      {children}
    </PeriodSwitcher>
  );
}
