import { useTranslation } from 'react-i18next';
import type { ReportFigures } from '../../domain/reports';
import { useFormatters } from '../../i18n/formatters';

interface ReportFigureLine {
  label: string;
  value: string;
}

/** A report's figures as translated text, in the order of the form. */
export function useReportFigureLines(figures: ReportFigures): ReportFigureLine[] {
  const { t } = useTranslation(['report', 'common']);
  const { formatNumber } = useFormatters();
  if (!figures.participated) {
    return [{ label: t('fields.participated'), value: t('answers.no') }];
  }
  const creditLine = { label: t('fields.creditHours'), value: formatNumber(figures.creditHours) };
  return [
    { label: t('fields.participated'), value: t('answers.yes') },
    { label: t('common:figures.hours'), value: formatNumber(figures.hours) },
    ...(figures.creditHours > 0 ? [creditLine] : []),
    { label: t('common:figures.returnVisits'), value: formatNumber(figures.returnVisits) },
    { label: t('fields.studies'), value: formatNumber(figures.studies) },
  ];
}
