import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../components/Notice';
import type { Failure } from '../domain/errors';
import { getErrorMessage } from '../i18n/getErrorMessage';

export function SignInFailure({ failure }: { failure: Failure }): ReactElement {
  const { t } = useTranslation('signIn');
  const reason = getErrorMessage(failure);
  return failure.code === 'not_a_member' ? (
    <Notice tone="danger" icon="lock-closed-outline" title={reason} message={t('notMember')} />
  ) : (
    <Notice tone="danger" message={reason} />
  );
}
