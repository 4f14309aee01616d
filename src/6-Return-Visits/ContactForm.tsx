import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { ChoiceChips } from '../components/ChoiceChips';
import { Divider } from '../components/Divider';
import { FailureNotice } from '../components/FailureNotice';
import { FormScreen } from '../components/FormScreen';
import { FieldFrame } from '../components/form/FieldFrame';
import { TextField } from '../components/form/TextField';
import { useDiscardGuard } from '../components/form/useDiscardGuard';
import { showSuccessToast } from '../components/toast';
import { BLANK_CONTACT_FIELDS, CONTACT_STATUSES, INACTIVE_STATUSES } from '../domain/contacts';
import { MAX_ADDRESS_LENGTH, MAX_LABEL_LENGTH } from '../domain/limits';
import type { Contact, ContactStatus } from '../domain/records';
import { useCreateContactMutation, useEditContactMutation } from '../state/contactEndpoints';
import { NextVisitChips } from './NextVisitChips';
import { PhotoField } from './PhotoField';
import { TopicsField } from './TopicsField';
import { toContactFields, toContactValues, type ContactValues } from './contactValues';

/** Edits `contact`, or creates one. */
export function ContactForm({ contact }: { contact?: Contact }): ReactElement {
  const { t } = useTranslation(['visits', 'common']);
  const navigation = useNavigation();
  const [id] = useState(() => contact?.id ?? createUuid());
  const createMutation = useCreateContactMutation();
  const editMutation = useEditContactMutation();
  const [saveContact, { error }] = contact ? editMutation : createMutation;

  const initial = contact ?? BLANK_CONTACT_FIELDS;
  const form = useForm<ContactValues>({ defaultValues: toContactValues(initial) });
  const { control, setFocus } = form;
  const { field: nextVisitField } = useController({ control, name: 'nextVisitAt' });
  const { field: statusField } = useController({ control, name: 'status' });
  const { discardSheet, disableGuard } = useDiscardGuard(form.formState.isDirty);

  function changeStatus(status: ContactStatus): void {
    statusField.onChange(status);
    // Otherwise the contact would stay under Due.
    if (INACTIVE_STATUSES.includes(status)) {
      nextVisitField.onChange(null);
    }
  }

  async function submitForm(values: ContactValues): Promise<void> {
    const edited = toContactFields(values);
    const result = await saveContact({ id, initial, edited, photoBase64: values.photoBase64 });
    if (!result.error) {
      disableGuard();
      navigation.dispatch(
        contact ? StackActions.pop() : StackActions.replace('ContactDetail', { contactId: id }),
      );
      showSuccessToast(t('form.saved'));
    }
  }

  return (
    <FormScreen
      title={contact ? t('form.editTitle') : t('form.newTitle')}
      footer={
        <>
          <FailureNotice failure={error} />
          <Button label={t('common:actions.save')} onPress={form.handleSubmit(submitForm)} />
        </>
      }
    >
      <PhotoField control={control} />
      <TextField
        control={control}
        name="label"
        label={t('form.label')}
        placeholder={t('form.labelPlaceholder')}
        rules={{ validate: label => label.trim() !== '' || t('form.labelRequired') }}
        maxLength={MAX_LABEL_LENGTH}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        onNext={() => setFocus('address')}
      />
      <TextField
        control={control}
        name="address"
        label={t('form.address')}
        hint={t('form.private')}
        maxLength={MAX_ADDRESS_LENGTH}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        onNext={() => setFocus('topicText')}
      />
      <TopicsField form={form} />
      <Card>
        <FieldFrame label={t('nextVisit.title')}>
          <NextVisitChips value={nextVisitField.value} onChange={nextVisitField.onChange} />
        </FieldFrame>
        <Divider />
        <FieldFrame label={t('form.status')}>
          <ChoiceChips
            label={t('form.status')}
            options={CONTACT_STATUSES.map(value => ({ value, label: t(`status.${value}`) }))}
            value={statusField.value}
            onChange={changeStatus}
          />
        </FieldFrame>
      </Card>
      {discardSheet}
    </FormScreen>
  );
}
