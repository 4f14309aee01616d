import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../api/schemas';
import { PasswordField } from '../components/form/PasswordField';
import { TextField } from '../components/form/TextField';
import {
  CONGREGATION_CODE_PATTERN,
  EMAIL_PATTERN,
  MAX_EMAIL_LENGTH,
  MAX_PASSWORD_LENGTH,
} from '../domain/credentials';
import { CODE_INPUT_PROPS, createPatternRules } from './inputs';

interface CredentialFieldsProps {
  form: UseFormReturn<Schemas['LoginRequest']>;
  /** Read at validation time, because the form's two buttons need different fields. */
  isPasswordRequired(): boolean;
  onSubmit(): void;
}

export function CredentialFields({
  form: { control, setFocus },
  isPasswordRequired,
  onSubmit,
}: CredentialFieldsProps): ReactElement {
  const { t } = useTranslation(['signIn', 'common']);
  return (
    <>
      <TextField
        control={control}
        name="congregationCode"
        label={t('common:labels.congregationCode')}
        rules={createPatternRules(CONGREGATION_CODE_PATTERN, t('congregationCode.invalid'))}
        {...CODE_INPUT_PROPS}
        autoComplete="off"
        onNext={() => setFocus('email')}
      />
      <TextField
        control={control}
        name="email"
        label={t('common:labels.email')}
        rules={createPatternRules(EMAIL_PATTERN, t('common:form.emailInvalid'))}
        maxLength={MAX_EMAIL_LENGTH}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="username"
        autoCorrect={false}
        onNext={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        label={t('password.label')}
        rules={{
          validate: password => password !== '' || !isPasswordRequired() || t('password.required'),
        }}
        maxLength={MAX_PASSWORD_LENGTH}
        enterKeyHint="go"
        onSubmitEditing={() => onSubmit()}
      />
    </>
  );
}
