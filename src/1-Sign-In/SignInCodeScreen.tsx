import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../api/schemas';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { FormScreen } from '../components/FormScreen';
import { TextField } from '../components/form/TextField';
import { showFailureToast, showSuccessToast } from '../components/toast';
import { SIGN_IN_CODE_PATTERN } from '../domain/credentials';
import type { ScreenProps } from '../navigation/routes';
import { useAppDispatch } from '../state/hooks';
import { requestSignInLink } from '../state/signInThunks';
import { SignInFailure } from './SignInFailure';
import { CODE_INPUT_PROPS, createPatternRules } from './inputs';
import { useSignIn } from './useSignIn';

/** Accepts a mailed link's token as typed text, for someone who reads mail on another device. */
export function SignInCodeScreen({ route }: ScreenProps<'SignInCode'>): ReactElement {
  const linkRequest = route.params;
  const { t } = useTranslation('signIn');
  const dispatch = useAppDispatch();
  const { signIn, isRunning, failure, warningSheet } = useSignIn();
  const { control, handleSubmit } = useForm({ defaultValues: { token: '' } });
  const submitCode = handleSubmit(signIn);

  function resendLink(request: Schemas['MagicLinkRequest']): Promise<void> {
    return dispatch(requestSignInLink(request)).then(
      () => showSuccessToast(t('code.resent')),
      showFailureToast,
    );
  }

  return (
    <FormScreen
      backButton="back"
      footer={
        <>
          {failure && <SignInFailure failure={failure} />}
          <Button label={t('code.submit')} isBusy={isRunning} onPress={submitCode} />
        </>
      }
    >
      <View>
        <EmptyState
          icon="mail-open-outline"
          title={linkRequest ? t('code.sentTitle') : t('code.title')}
          message={
            linkRequest ? t('code.sentMessage', { email: linkRequest.email }) : t('code.message')
          }
        />
      </View>
      <TextField
        control={control}
        name="token"
        label={t('code.label')}
        placeholder={t('code.placeholder')}
        rules={createPatternRules(SIGN_IN_CODE_PATTERN, t('code.invalid'))}
        {...CODE_INPUT_PROPS}
        autoComplete="one-time-code"
        enterKeyHint="go"
        onSubmitEditing={() => submitCode()}
      />
      {linkRequest && (
        <Button
          variant="flat"
          isCompact
          label={t('code.resend')}
          onPress={() => resendLink(linkRequest)}
        />
      )}
      {warningSheet}
    </FormScreen>
  );
}
