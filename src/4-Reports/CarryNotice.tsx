import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Notice } from '../components/Notice';
import { addMonths } from '../domain/calendar';
import { getCarry } from '../domain/carry';
import type { MonthSummary } from '../domain/monthSummary';
import type { ReportValues } from '../domain/reports';
import { useFormatters } from '../i18n/formatters';

interface CarryNoticeProps {
  control: Control<ReportValues>;
  summary: MonthSummary;
}

/** What the hours in the form would carry into the next month. */
export function CarryNotice({ control, summary }: CarryNoticeProps): ReactElement | null {
  const { t } = useTranslation('report');
  const { formatDuration, formatMonth } = useFormatters();
  const hours = useWatch({ control, name: 'hours' }) ?? 0;
  const carry = getCarry(summary.totalMinutes, { hours, prefilledHours: summary.prefilledHours });
  if (carry === 0) {
    return null;
  }
  const month = formatMonth(addMonths(summary.month, 1));
  return (
    <Notice
      icon="return-down-forward"
      message={t('carry', { duration: formatDuration(carry), month })}
    />
  );
}
