import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { FailureNotice } from '../components/FailureNotice';
import { ListGroup } from '../components/ListGroup';
import { SheetRows } from '../components/SheetRows';
import { FormSheet } from '../components/form/FormSheet';
import { StepperField } from '../components/form/StepperField';
import { showSuccessToast } from '../components/toast';
import { MAX_HOURS_PER_MONTH } from '../domain/limits';
import type { MonthSummary } from '../domain/monthSummary';
import type { Month } from '../domain/records';
import { capitalizeText, useFormatters } from '../i18n/formatters';
import { useUpdateMonthSettingsMutation } from '../state/monthEndpoints';

type HoursByMonth = Record<Month, number | null>;

interface PriorHoursSheetProps {
  months: MonthSummary[];
  onClose(): void;
}

export function PriorHoursSheet({ months, onClose }: PriorHoursSheetProps): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const { formatMonth } = useFormatters();
  const [updateMonthSettings, { error }] = useUpdateMonthSettingsMutation();
  const { control, handleSubmit, formState } = useForm<HoursByMonth>({
    defaultValues: Object.fromEntries(months.map(({ month, priorHours }) => [month, priorHours])),
  });
  const { isDirty, dirtyFields } = formState;

  async function saveHours(hoursByMonth: HoursByMonth): Promise<void> {
    const changes = months
      .filter(({ month }) => dirtyFields[month])
      // 0 removes the typed-in hours, so that the month's own log counts again.
      .map(({ month }) => ({ month, priorHours: hoursByMonth[month] || null }));
    const result = await updateMonthSettings(changes);
    if (!result.error) {
      onClose();
      showSuccessToast(t('priorHours.saved'));
    }
  }

  return (
    <FormSheet
      isVisible
      title={t('priorHours.title')}
      isDirty={isDirty}
      onClose={onClose}
      footer={
        <>
          <FailureNotice failure={error} />
          <Button label={t('common:actions.save')} onPress={handleSubmit(saveHours)} />
        </>
      }
    >
      <AppText color="textMuted">{t('priorHours.explanation')}</AppText>
      <SheetRows>
        <ListGroup>
          {months.map(({ month }) => (
            <StepperField
              key={month}
              control={control}
              name={month}
              label={capitalizeText(formatMonth(month))}
              max={MAX_HOURS_PER_MONTH}
            />
          ))}
        </ListGroup>
      </SheetRows>
    </FormSheet>
  );
}
