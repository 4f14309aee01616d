import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { Button } from '../components/Button';
import { FailureNotice } from '../components/FailureNotice';
import { FieldFrame } from '../components/form/FieldFrame';
import { FormSheet } from '../components/form/FormSheet';
import { showSuccessToast } from '../components/toast';
import { getRemainingNextVisit, type VisitFields } from '../domain/contacts';
import type { CalendarDate } from '../domain/records';
import { useToday } from '../state/hooks';
import { useAddVisitMutation } from '../state/visitEndpoints';
import { NextVisitChips } from './NextVisitChips';
import { trimVisitFields, VisitFormFields } from './VisitFormFields';

interface AddVisitSheetProps {
  contactId: string;
  /** The contact's current `nextVisitAt`. */
  plannedDate: CalendarDate | null;
  onClose(): void;
}

export function AddVisitSheet({
  contactId,
  plannedDate,
  onClose,
}: AddVisitSheetProps): ReactElement {
  const { t } = useTranslation('visits');
  const today = useToday();
  const [id] = useState(() => createUuid());
  const [addVisit, { error }] = useAddVisitMutation();
  const form = useForm<VisitFields>({ defaultValues: { date: today, topic: '', note: '' } });
  const date = useWatch({ control: form.control, name: 'date' });
  // Undefined until the member chooses; until then the next visit follows from the visit's date.
  const [nextVisitAt, setNextVisitAt] = useState<CalendarDate | null>();
  const hasChosenNextVisit = nextVisitAt !== undefined;

  async function saveVisit(values: VisitFields): Promise<void> {
    const result = await addVisit({ id, contactId, nextVisitAt, ...trimVisitFields(values) });
    if (!result.error) {
      onClose();
      showSuccessToast(t('visit.saved'));
    }
  }

  return (
    <FormSheet
      isVisible
      title={t('visit.add')}
      isDirty={form.formState.isDirty || hasChosenNextVisit}
      onClose={onClose}
      footer={
        <>
          <FailureNotice failure={error} />
          <Button label={t('visit.save')} onPress={form.handleSubmit(saveVisit)} />
        </>
      }
    >
      <VisitFormFields form={form} />
      <FieldFrame label={t('nextVisit.title')}>
        <NextVisitChips
          value={hasChosenNextVisit ? nextVisitAt : getRemainingNextVisit(plannedDate, date)}
          onChange={setNextVisitAt}
        />
      </FieldFrame>
    </FormSheet>
  );
}
