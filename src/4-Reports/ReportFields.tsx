import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ReportFigureFields } from '../components/records/ReportFigureFields';
import type { MonthSummary } from '../domain/monthSummary';
import type { ReportValues } from '../domain/reports';
import { useFormatters } from '../i18n/formatters';
import { useListStudyNamesQuery } from '../state/monthEndpoints';
import { useLoggedTimeText } from './useLoggedTimeText';

interface ReportFieldsProps {
  control: Control<ReportValues>;
  summary: MonthSummary;
}

export function ReportFields({ control, summary }: ReportFieldsProps): ReactElement {
  const { t } = useTranslation(['report', 'common']);
  const { formatList } = useFormatters();
  const { data: studyNames = [] } = useListStudyNamesQuery(summary.month);
  const loggedTimeText = useLoggedTimeText(summary);
  return (
    <ReportFigureFields
      control={control}
      reportingRole={summary.reportingRole}
      participationLabel={t('fields.participated')}
      hasLoggedCredit={summary.creditMinutes > 0}
      hints={{
        hours: loggedTimeText,
        creditHours: t('common:figures.creditHint'),
        returnVisits: t('hints.returnVisits', { count: summary.returnVisits }),
        studies: summary.studyCount > 0 ? formatList(studyNames) : t('hints.noStudies'),
      }}
    />
  );
}
