import { useTranslation } from 'react-i18next';
import type { MonthSummary } from '../domain/monthSummary';
import { useFormatters } from '../i18n/formatters';

/** Says where the prefilled hours come from. */
export function useLoggedTimeText({
  totalMinutes,
  carriedInMinutes,
  deductedMinutes,
}: MonthSummary): string {
  const { t } = useTranslation('report');
  const { formatDuration } = useFormatters();
  const total = formatDuration(totalMinutes);
  if (carriedInMinutes > 0) {
    return t('hints.timeWithCarry', { total, carry: formatDuration(carriedInMinutes) });
  }
  if (deductedMinutes > 0) {
    return t('hints.timeWithDeduction', { total, deduction: formatDuration(deductedMinutes) });
  }
  return totalMinutes > 0 ? t('hints.time', { total }) : t('hints.noTime');
}
