import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../components/Banner';
import type { Report } from '../domain/records';
import type { ReportValues } from '../domain/reports';

const FIGURE_NAMES = ['participated', 'hours', 'creditHours', 'returnVisits', 'studies'] as const;

interface EarlierFiguresBannerProps {
  form: UseFormReturn<ReportValues>;
  report: Report;
}

/** After Unsubmit or a refusal the form follows the log again. This restores what was typed. */
export function EarlierFiguresBanner({
  form,
  report,
}: EarlierFiguresBannerProps): ReactElement | null {
  const { t } = useTranslation('report');
  const values = useWatch({ control: form.control });
  if (FIGURE_NAMES.every(name => (values[name] ?? 0) === report[name])) {
    return null;
  }

  function restoreFigures(): void {
    for (const name of FIGURE_NAMES) {
      form.setValue(name, report[name], { shouldDirty: true });
    }
    form.clearErrors();
  }

  return (
    <Banner
      icon="arrow-undo-outline"
      tone="accent"
      title={t('earlierFigures.title')}
      action={{ label: t('earlierFigures.restore'), onPress: restoreFigures }}
    />
  );
}
