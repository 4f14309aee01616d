import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ReportErrorCode } from '../../domain/errors';
import { MAX_HOURS_PER_MONTH } from '../../domain/limits';
import type { ReportingRole } from '../../domain/records';
import { validateReport, type ReportValues } from '../../domain/reports';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { ListGroup } from '../ListGroup';
import { ChoiceField } from '../form/ChoiceField';
import { StepperField } from '../form/StepperField';

const ERROR_FIELDS: Record<ReportErrorCode, keyof ReportValues> = {
  participation_required: 'participated',
  figures_without_participation: 'participated',
  hours_required: 'hours',
};

const FIGURE_RULES = { deps: 'participated' } as const;

interface ReportFigureFieldsProps {
  control: Control<ReportValues>;
  reportingRole: ReportingRole;
  participationLabel: string;
  /** Offers the credit field to a member who is not a regular. */
  hasLoggedCredit?: boolean;
  hints?: Partial<Record<keyof ReportValues, string>>;
}

/** The fields and rules that a member's own report and a paper report share. */
export function ReportFigureFields({
  control,
  reportingRole,
  participationLabel,
  hasLoggedCredit = false,
  hints,
}: ReportFigureFieldsProps): ReactElement {
  const { t } = useTranslation(['report', 'common']);
  const creditHours = useWatch({ control, name: 'creditHours' });
  const offersCredit = reportingRole === 'regular' || hasLoggedCredit || creditHours > 0;

  function validateField(name: keyof ReportValues, values: ReportValues): string | undefined {
    const code = validateReport(values, reportingRole);
    return code && ERROR_FIELDS[code] === name ? getErrorMessage({ code }) : undefined;
  }

  return (
    <ListGroup>
      <ChoiceField
        control={control}
        name="participated"
        label={participationLabel}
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
        label={t('common:figures.hours')}
        hint={hints?.hours}
        max={MAX_HOURS_PER_MONTH}
        rules={{ ...FIGURE_RULES, validate: (_hours, values) => validateField('hours', values) }}
      />
      {offersCredit && (
        <StepperField
          control={control}
          name="creditHours"
          label={t('fields.creditHours')}
          hint={hints?.creditHours}
          max={MAX_HOURS_PER_MONTH}
          rules={FIGURE_RULES}
        />
      )}
      <StepperField
        control={control}
        name="returnVisits"
        label={t('common:figures.returnVisits')}
        hint={hints?.returnVisits}
        rules={FIGURE_RULES}
      />
      <StepperField
        control={control}
        name="studies"
        label={t('fields.studies')}
        hint={hints?.studies}
        rules={FIGURE_RULES}
      />
    </ListGroup>
  );
}
