import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Stepper } from '../components/Stepper';
import { FieldRow } from '../components/form/FieldRow';
import { countUnloggedVisits, type DayTotals } from '../domain/logEntries';
import type { LogEntryValues } from './logEntryValues';

interface ReturnVisitsFieldProps {
  control: Control<LogEntryValues>;
  dayTotals: DayTotals;
  isToday: boolean;
}

export function ReturnVisitsField({
  control,
  dayTotals,
  isToday,
}: ReturnVisitsFieldProps): ReactElement {
  const { t } = useTranslation(['log', 'common']);
  const { field } = useController({ control, name: 'returnVisits', rules: { deps: 'duration' } });
  const count = dayTotals.visitCount;
  const hint = isToday ? t('visitsToday', { count }) : t('visitsThatDay', { count });
  return (
    <FieldRow label={t('common:figures.returnVisits')} hint={count > 0 ? hint : undefined}>
      <Stepper
        label={t('common:figures.returnVisits')}
        value={field.value ?? countUnloggedVisits(dayTotals)}
        onChange={field.onChange}
      />
    </FieldRow>
  );
}
