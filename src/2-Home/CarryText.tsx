import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../components/AppText';
import type { MonthSummary } from '../domain/monthSummary';
import { useFormatters } from '../i18n/formatters';

/** Explains why the month's total differs from the sum of its entries. */
export function CarryText({ summary }: { summary: MonthSummary }): ReactElement | null {
  const { t } = useTranslation('home');
  const { formatDuration } = useFormatters();
  const { carriedInMinutes, deductedMinutes } = summary;
  if (carriedInMinutes === 0 && deductedMinutes === 0) {
    return null;
  }
  return (
    <AppText variant="secondary" color="textMuted">
      {carriedInMinutes > 0
        ? t('totals.carriedIn', { duration: formatDuration(carriedInMinutes) })
        : t('totals.deducted', { duration: formatDuration(deductedMinutes) })}
    </AppText>
  );
}
