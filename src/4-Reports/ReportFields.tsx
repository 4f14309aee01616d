import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../components/ListGroup';
import { ChoiceField } from '../components/form/ChoiceField';
import { StepperField } from '../components/form/StepperField';
import { MAX_HOURS_PER_MONTH } from '../domain/limits';
import type { MonthSummary } from '../domain/monthSummary';
import { validateReport, type ReportErrorCode, type ReportValues } from '../domain/reports';
import { useFormatters } from '../i18n/formatters';
import { getErrorMessage } from '../i18n/getErrorMessage';
import { useListStudyNamesQuery } from '../state/monthEndpoints';
import { useLoggedTimeText } from './useLoggedTimeText';

const ERROR_FIELDS: Record<ReportErrorCode, keyof ReportValues> = {
  participation_required: 'participated',
  figures_without_participation: 'participated',
  hours_required: 'hours',
};

const FIGURE_RULES = { deps: 'participated' } as const;

interface ReportFieldsProps {
  control: Control<ReportValues>;
  summary: MonthSummary;
}

export function ReportFields({ control, summary }: ReportFieldsProps): ReactElement {
  const { t } = useTranslation('report');
  const { formatList } = useFormatters();
  const { data: studyNames = [] } = useListStudyNamesQuery(summary.month);
  const loggedTimeText = useLoggedTimeText(summary);
  const creditHours = useWatch({ control, name: 'creditHours' });
  const offersCredit =
    summary.reportingRole === 'regular' || summary.creditMinutes > 0 || creditHours > 0;

  function validateField(name: keyof ReportValues, values: ReportValues): string | undefined {
    const code = validateReport(values, summary.reportingRole);
    return code && ERROR_FIELDS[code] === name ? getErrorMessage({ code }) : undefined;
  }

  return (
    <ListGroup>
      <ChoiceField
        control={control}
        name="participated"
        label={t('fields.participated')}
        layout="row"
        options={[
          { value: true, label: t('answers.yes') },
          { value: false, label: t('answers.no') },
        ]}
        rules={{
          deps: 'hours',
          validate: (_answer, values) => validateField('participated', values),
        }}
      />
      <StepperField
        control={control}
        name="hours"
        label={t('fields.hours')}
        hint={loggedTimeText}
        max={MAX_HOURS_PER_MONTH}
        rules={{ ...FIGURE_RULES, validate: (_hours, values) => validateField('hours', values) }}
      />
      {offersCredit && (
        <StepperField
          control={control}
          name="creditHours"
          label={t('fields.creditHours')}
          hint={t('hints.credit')}
          max={MAX_HOURS_PER_MONTH}
          rules={FIGURE_RULES}
        />
      )}
      <StepperField
        control={control}
        name="returnVisits"
        label={t('fields.returnVisits')}
        hint={t('hints.returnVisits', { count: summary.returnVisits })}
        rules={FIGURE_RULES}
      />
      <StepperField
        control={control}
        name="studies"
        label={t('fields.studies')}
        hint={summary.studyCount > 0 ? formatList(studyNames) : t('hints.noStudies')}
        rules={FIGURE_RULES}
      />
    </ListGroup>
  );
}
