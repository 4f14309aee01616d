import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/schemas';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DateField } from '../../components/form/DateField';
import { getDeadlineDate, getOpeningDate } from '../../domain/deadlines';
import type { Month } from '../../domain/records';
import { REPORTING_ROLES } from '../../domain/roles';
import { useCongregationDate, useProfile } from '../../state/hooks';

/** What the server derives for a member's own report, and the secretary states for a paper one. */
export type ReportDetails = Pick<Schemas['PaperReportRequest'], 'reportingRole' | 'handedInOn'>;

interface ReportDetailFieldsProps {
  control: Control<ReportDetails>;
  month: Month;
}

export function ReportDetailFields({ control, month }: ReportDetailFieldsProps): ReactElement {
  const { t } = useTranslation(['secretary', 'common']);
  const { congregation } = useProfile();
  const today = useCongregationDate();
  const handedInOn = useWatch({ control, name: 'handedInOn' });
  return (
    <>
      <ChoiceField
        control={control}
        name="reportingRole"
        label={t('paper.role')}
        layout="fill"
        options={REPORTING_ROLES.map(value => ({ value, label: t(`common:roles.${value}`) }))}
      />
      <DateField
        control={control}
        name="handedInOn"
        label={t('paper.handedInOn')}
        hint={handedInOn > getDeadlineDate(month, congregation) ? t('paper.late') : undefined}
        minimumDate={getOpeningDate(month)}
        maximumDate={today}
      />
    </>
  );
}
