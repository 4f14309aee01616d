import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { FailureNotice } from '../components/FailureNotice';
import { FormSheet } from '../components/form/FormSheet';
import { showFailureToast, showSuccessToast, showUndoToast } from '../components/toast';
import type { VisitFields } from '../domain/contacts';
import type { Visit } from '../domain/records';
import {
  useDeleteVisitMutation,
  useEditVisitMutation,
  useRestoreVisitMutation,
} from '../state/visitEndpoints';
import { trimVisitFields, VisitFormFields } from './VisitFormFields';

interface EditVisitSheetProps {
  /** The visit as it was when the sheet opened. */
  visit: Visit;
  onClose(): void;
}

export function EditVisitSheet({ visit, onClose }: EditVisitSheetProps): ReactElement {
  const { t } = useTranslation('visits');
  const [editVisit, { error }] = useEditVisitMutation();
  const [deleteVisit] = useDeleteVisitMutation();
  const [restoreVisit] = useRestoreVisitMutation();
  const initial = trimVisitFields(visit);
  const form = useForm<VisitFields>({ defaultValues: { ...initial, note: initial.note ?? '' } });

  async function saveVisit(values: VisitFields): Promise<void> {
    const result = await editVisit({ id: visit.id, initial, edited: trimVisitFields(values) });
    if (!result.error) {
      onClose();
      showSuccessToast(t('visit.saved'));
    }
  }

  async function deleteWithUndo(): Promise<void> {
    const result = await deleteVisit(visit.id);
    if (result.data) {
      onClose();
      showUndoToast(t('visit.deleted'), () =>
        restoreVisit(result.data).unwrap().catch(showFailureToast),
      );
    } else {
      showFailureToast(result.error);
    }
  }

  return (
    <FormSheet
      isVisible
      title={t('visit.edit')}
      isDirty={form.formState.isDirty}
      onClose={onClose}
      footer={
        <>
          <FailureNotice failure={error} />
          <Button label={t('visit.save')} onPress={form.handleSubmit(saveVisit)} />
        </>
      }
    >
      <VisitFormFields form={form} />
      <Button
        label={t('visit.delete')}
        icon="trash-outline"
        variant="flat"
        color="danger"
        onPress={deleteWithUndo}
      />
    </FormSheet>
  );
}
