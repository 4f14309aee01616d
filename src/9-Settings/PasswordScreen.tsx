import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { FormScreen } from '../components/FormScreen';
import { Notice } from '../components/Notice';
import { PasswordField } from '../components/form/PasswordField';
import { useDiscardGuard } from '../components/form/useDiscardGuard';
import { showFailureToast, showSuccessToast } from '../components/toast';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '../domain/credentials';
import { toFailure } from '../domain/errors';
import { getErrorMessage } from '../i18n/getErrorMessage';
import type { ScreenProps } from '../navigation/routes';
import { setPassword } from '../state/accountThunks';
import { useAppDispatch, useAppSelector, useProfile } from '../state/hooks';
import { requestSignInLink } from '../state/signInThunks';

export function PasswordScreen({ navigation }: ScreenProps<'Password'>): ReactElement {
  const { t } = useTranslation(['settings', 'errors']);
  const dispatch = useAppDispatch();
  const { member, congregation } = useProfile();
  const canResetPassword = useAppSelector(state => state.signIn.canResetPassword);
  const needsCurrentPassword = member.hasPassword && !canResetPassword;
  const { control, formState, handleSubmit, setError, setFocus } = useForm({
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const { discardSheet, closeForm } = useDiscardGuard(formState.isDirty);
  const formError = formState.errors.root?.message;
  const lengthMessage = t('password.tooShort', { minLength: MIN_PASSWORD_LENGTH });

  const savePassword = handleSubmit(async passwords => {
    try {
      await dispatch(
        setPassword(needsCurrentPassword ? passwords : { newPassword: passwords.newPassword }),
      );
      showSuccessToast(t('password.saved'));
      closeForm();
    } catch (error) {
      const field = toFailure(error).code === 'wrong_password' ? 'currentPassword' : 'root';
      setError(field, { message: getErrorMessage(error) });
    }
  });

  function requestLink(): Promise<void> {
    const request = { congregationCode: congregation.code, email: member.email ?? '' };
    return dispatch(requestSignInLink(request)).then(
      () => navigation.navigate('SignInCode', request),
      showFailureToast,
    );
  }

  return (
    <FormScreen
      title={member.hasPassword ? t('password.change') : t('password.set')}
      footer={
        <>
          <AppText variant="secondary" color="textMuted" isCentered>
            {t('password.otherPhones')}
          </AppText>
          <Button
            label={t('password.submit')}
            isBusy={formState.isSubmitting}
            onPress={savePassword}
          />
        </>
      }
    >
      {formError !== undefined && <Notice tone="danger" message={formError} />}
      {needsCurrentPassword && (
        <PasswordField
          control={control}
          name="currentPassword"
          label={t('password.current')}
          rules={{ required: t('errors:current_password_required') }}
          maxLength={MAX_PASSWORD_LENGTH}
          onNext={() => setFocus('newPassword')}
        />
      )}
      <PasswordField
        control={control}
        name="newPassword"
        label={t('password.new')}
        hint={lengthMessage}
        rules={{
          required: lengthMessage,
          minLength: { value: MIN_PASSWORD_LENGTH, message: lengthMessage },
        }}
        maxLength={MAX_PASSWORD_LENGTH}
        autoComplete="new-password"
        enterKeyHint="done"
      />
      {needsCurrentPassword && (
        <Button variant="flat" isCompact label={t('password.forgot')} onPress={requestLink} />
      )}
      {discardSheet}
    </FormScreen>
  );
}
