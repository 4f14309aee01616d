import { useRef, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { Schemas } from '../api/schemas';
import { AppText } from '../components/AppText';
import { Button, type Action } from '../components/Button';
import { Notice } from '../components/Notice';
import { Screen } from '../components/Screen';
import { ScreenScroll } from '../components/ScreenScroll';
import { Wordmark } from '../components/Wordmark';
import type { ScreenProps } from '../navigation/routes';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import { requestSignInLink } from '../state/signInThunks';
import { SPACING } from '../theme';
import { CredentialFields } from './CredentialFields';
import { SignInFailure } from './SignInFailure';
import { useSignIn } from './useSignIn';

type SignInMethod = 'password' | 'link';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation('signIn');
  const dispatch = useAppDispatch();
  // A profile is present when the session has expired and its data is still on the phone.
  const profile = useAppSelector(state => state.session.profile);
  const { signIn, runTask, isRunning, failure, warningSheet } = useSignIn();
  const submittedMethod = useRef<SignInMethod>('password');
  const form = useForm<Schemas['LoginRequest']>({
    defaultValues: {
      congregationCode: profile?.congregation.code ?? '',
      email: profile?.member.email ?? '',
      password: '',
    },
  });

  function requestLink({ congregationCode, email }: Schemas['LoginRequest']): Promise<void> {
    Keyboard.dismiss();
    return runTask(async () => {
      const request = { congregationCode, email: email.trim() };
      await dispatch(requestSignInLink(request));
      navigation.navigate('SignInCode', request);
    });
  }

  function submitForm(method: SignInMethod): Promise<void> {
    submittedMethod.current = method;
    return form.handleSubmit(method === 'password' ? signIn : requestLink)();
  }

  function getSubmitProps(method: SignInMethod): Omit<Action, 'label'> {
    const isBusy = isRunning && submittedMethod.current === method;
    return { onPress: () => submitForm(method), isBusy, isDisabled: isRunning && !isBusy };
  }

  return (
    <Screen>
      <ScreenScroll>
        <View style={styles.wordmark}>
          <Wordmark />
        </View>
        {profile && <Notice title={t('expired.title')} message={t('expired.message')} />}
        <CredentialFields
          form={form}
          isPasswordRequired={() => submittedMethod.current === 'password'}
          onSubmit={() => submitForm('password')}
        />
        <View style={styles.actions}>
          {failure && <SignInFailure failure={failure} />}
          <Button label={t('submit')} {...getSubmitProps('password')} />
          <Button
            variant="outline"
            icon="mail-outline"
            label={t('requestLink')}
            {...getSubmitProps('link')}
          />
          <View>
            <Button
              variant="flat"
              isCompact
              label={t('enterCode')}
              onPress={() => navigation.navigate('SignInCode')}
            />
            {profile && (
              <Button
                variant="flat"
                isCompact
                label={t('expired.manageData')}
                onPress={() => navigation.navigate('LocalData')}
              />
            )}
          </View>
        </View>
        <AppText variant="secondary" color="textMuted" isCentered>
          {t('congregationCode.hint')}
        </AppText>
      </ScreenScroll>
      {warningSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  wordmark: { flexGrow: 1, justifyContent: 'center', paddingVertical: SPACING.md },
  actions: { flexGrow: 1, gap: SPACING.md, paddingTop: SPACING.sm },
});
