import { useTranslation } from 'react-i18next';

export function useDaysLeftText(daysLeft: number): string {
  const { t } = useTranslation('home');
  if (daysLeft < 0) {
    return t('report.overdue');
  }
  return daysLeft === 0 ? t('report.lastDay') : t('report.daysLeft', { count: daysLeft });
}
