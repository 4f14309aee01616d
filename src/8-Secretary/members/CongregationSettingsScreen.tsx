import { useState, type ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FailureNotice } from '../../components/FailureNotice';
import { FormScreen } from '../../components/FormScreen';
import { ListGroup } from '../../components/ListGroup';
import { StepperField } from '../../components/form/StepperField';
import { TextField } from '../../components/form/TextField';
import { useDiscardGuard } from '../../components/form/useDiscardGuard';
import { showSuccessToast } from '../../components/toast';
import { getDeadlineDate, getNextDueMonth } from '../../domain/deadlines';
import { getChangedFields } from '../../domain/edits';
import { MAX_DEADLINE_DAY, MAX_LABEL_LENGTH } from '../../domain/limits';
import type { Congregation } from '../../domain/records';
import { useFormatters } from '../../i18n/formatters';
import { useCongregationDate, useProfile } from '../../state/hooks';
import { useUpdateCongregationMutation } from '../../state/memberEndpoints';
import { CongregationCodeCard } from './CongregationCodeCard';
import { TimeZoneField } from './TimeZoneField';

type CongregationValues = Pick<Congregation, 'name' | 'deadlineDay' | 'timezone'>;

export function CongregationSettingsScreen(): ReactElement {
  const { t } = useTranslation(['members', 'common']);
  const { formatDate, formatMonth } = useFormatters();
  const { congregation } = useProfile();
  const { name, deadlineDay, timezone } = congregation;
  const [initial] = useState({ name, deadlineDay, timezone });
  const { control, formState, handleSubmit } = useForm({ defaultValues: initial });
  const { discardSheet, closeForm } = useDiscardGuard(formState.isDirty);
  const [updateCongregation, { error: saveError }] = useUpdateCongregationMutation();

  const chosenDay = useWatch({ control, name: 'deadlineDay' });
  const dueMonth = getNextDueMonth(congregation, useCongregationDate());
  const dueDate = getDeadlineDate(dueMonth, { ...congregation, deadlineDay: chosenDay });

  async function saveCongregation(values: CongregationValues): Promise<void> {
    const { error } = await updateCongregation(getChangedFields({ initial, edited: values }));
    if (error) {
      return;
    }
    showSuccessToast(t('form.saved'));
    closeForm();
  }

  return (
    <FormScreen
      title={t('common:labels.congregation')}
      backButton="back"
      footer={
        <>
          <FailureNotice failure={saveError} />
          <Button
            label={t('common:actions.save')}
            isBusy={formState.isSubmitting}
            onPress={handleSubmit(saveCongregation)}
          />
        </>
      }
    >
      <CongregationCodeCard />
      <TextField
        control={control}
        name="name"
        rules={{ validate: text => text.trim() !== '' || t('form.nameRequired') }}
        label={t('congregation.name')}
        maxLength={MAX_LABEL_LENGTH}
        autoCapitalize="words"
        autoComplete="off"
        enterKeyHint="done"
      />
      <ListGroup>
        <StepperField
          control={control}
          name="deadlineDay"
          label={t('congregation.deadlineDay')}
          hint={t('congregation.deadlineExample', {
            month: formatMonth(dueMonth),
            date: formatDate(dueDate, 'dayMonth'),
          })}
          min={1}
          max={MAX_DEADLINE_DAY}
        />
      </ListGroup>
      <Controller
        control={control}
        name="timezone"
        render={({ field }) => <TimeZoneField value={field.value} onChange={field.onChange} />}
      />
      {discardSheet}
    </FormScreen>
  );
}
