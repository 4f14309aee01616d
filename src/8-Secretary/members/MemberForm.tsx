import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FailureNotice } from '../../components/FailureNotice';
import { FormScreen } from '../../components/FormScreen';
import { FieldFrame } from '../../components/form/FieldFrame';
import { MonthField } from '../../components/form/MonthField';
import { TextField } from '../../components/form/TextField';
import { useDiscardGuard } from '../../components/form/useDiscardGuard';
import { showSuccessToast } from '../../components/toast';
import { getMonthOfDate } from '../../domain/calendar';
import { EMAIL_PATTERN, MAX_EMAIL_LENGTH } from '../../domain/credentials';
import { getNextDueMonth } from '../../domain/deadlines';
import { MAX_LABEL_LENGTH } from '../../domain/limits';
import type { AdminMember } from '../../domain/records';
import { useCongregationDate, useProfile } from '../../state/hooks';
import { useCreateMemberMutation, useUpdateMemberMutation } from '../../state/memberEndpoints';
import { GroupField } from './GroupField';
import { RoleFields } from './RoleFields';
import {
  buildCreateRequest,
  buildUpdateRequest,
  getInitialValues,
  type MemberFormValues,
} from './memberFormValues';
import { showInvitationResult } from './showInvitationResult';

interface MemberFormProps {
  /** Undefined for a new member. */
  member?: AdminMember;
  groupNames: string[];
}

export function MemberForm({ member, groupNames }: MemberFormProps): ReactElement {
  const { t } = useTranslation(['members', 'common']);
  const { congregation, member: secretary } = useProfile();
  const today = useCongregationDate();
  const [initialValues] = useState(() =>
    getInitialValues(member, getMonthOfDate(today), getNextDueMonth(congregation, today)),
  );
  const form = useForm({ defaultValues: initialValues });
  const { control, formState } = form;
  const { discardSheet, closeForm } = useDiscardGuard(formState.isDirty);
  const [createMember, creation] = useCreateMemberMutation();
  const [updateMember, update] = useUpdateMemberMutation();
  const saveError = creation.error ?? update.error;
  const hasEmail = useWatch({ control, name: 'email', compute: email => email.trim() !== '' });
  const createLabel = hasEmail ? t('form.invite') : t('form.add');

  async function saveMember(values: MemberFormValues): Promise<void> {
    const { data: savedMember } = await (member
      ? updateMember({ id: member.id, ...buildUpdateRequest(values, initialValues) })
      : createMember(buildCreateRequest(values)));
    if (!savedMember) {
      return;
    }
    if (savedMember.email && savedMember.email !== member?.email) {
      showInvitationResult(savedMember);
    } else {
      showSuccessToast(
        member ? t('form.saved') : t('form.added', { name: savedMember.displayName }),
      );
    }
    closeForm();
  }

  return (
    <FormScreen
      title={member ? t('edit') : t('add')}
      footer={
        <>
          <FailureNotice failure={saveError} />
          <Button
            label={member ? t('common:actions.save') : createLabel}
            isBusy={formState.isSubmitting}
            onPress={form.handleSubmit(saveMember)}
          />
        </>
      }
    >
      <TextField
        control={control}
        name="displayName"
        rules={{ validate: name => name.trim() !== '' || t('form.nameRequired') }}
        label={t('fields.name')}
        maxLength={MAX_LABEL_LENGTH}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        onNext={() => form.setFocus(member?.accessStatus === 'joined' ? 'groupName' : 'email')}
      />
      {member?.accessStatus === 'joined' ? (
        <FieldFrame label={t('common:labels.email')} hint={t('form.emailLockedHint')}>
          <AppText selectable>{member.email}</AppText>
        </FieldFrame>
      ) : (
        <TextField
          control={control}
          name="email"
          rules={{
            validate: email =>
              email.trim() === '' || EMAIL_PATTERN.test(email) || t('common:form.emailInvalid'),
          }}
          label={t('common:labels.email')}
          hint={member?.email ? t('form.emailChangeHint') : t('form.emailHint')}
          maxLength={MAX_EMAIL_LENGTH}
          inputMode="email"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          onNext={() => form.setFocus('groupName')}
        />
      )}
      <GroupField form={form} groupNames={groupNames} />
      <RoleFields
        form={form}
        initialValues={initialValues}
        isNewMember={!member}
        isSelf={member?.id === secretary.id}
      />
      <MonthField
        control={control}
        name="firstReportMonth"
        label={t('fields.firstReportMonth')}
        hint={t('form.firstReportHint')}
      />
      {discardSheet}
    </FormScreen>
  );
}
