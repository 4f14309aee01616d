import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/EmptyState';
import { ErrorState } from '../components/ErrorState';
import { ScreenScroll } from '../components/ScreenScroll';
import { StackScreen } from '../components/StackScreen';
import type { FailureCode } from '../domain/errors';
import { getErrorMessage } from '../i18n/getErrorMessage';
import type { ScreenProps } from '../navigation/routes';
import { useAppSelector } from '../state/hooks';
import { useSignIn } from './useSignIn';

// Repeating the request cannot change these responses.
const PERMANENT_FAILURE_CODES: FailureCode[] = [
  'invalid_link',
  'not_a_member',
  'validation_failed',
];

/** Opened by `sheaf://sign-in`. It uses the token at once only on a phone that holds no data. */
export function SignInLinkScreen({ navigation, route }: ScreenProps<'SignInLink'>): ReactElement {
  const { t } = useTranslation(['signIn', 'common']);
  const ownerName = useAppSelector(state => state.session.profile?.member.displayName);
  const [isConfirmed, setIsConfirmed] = useState(ownerName === undefined);
  const { signIn, failure, warningSheet } = useSignIn(navigation.goBack);

  const submitToken = (): Promise<void> => signIn({ token: route.params.token ?? '' });
  const onConfirmed = useEffectEvent(submitToken);
  useEffect(() => {
    if (isConfirmed) {
      onConfirmed();
    }
  }, [isConfirmed]);

  function renderState(): ReactElement {
    if (!isConfirmed) {
      return (
        <EmptyState
          icon="swap-horizontal"
          title={t('link.switchTitle')}
          message={t('link.switchMessage', { name: ownerName })}
          action={{ label: t('link.confirm'), onPress: () => setIsConfirmed(true) }}
        />
      );
    }
    if (!failure) {
      return <EmptyState icon="key-outline" title={t('link.signingIn')} />;
    }
    const text = { title: t('link.failedTitle'), message: getErrorMessage(failure) };
    return PERMANENT_FAILURE_CODES.includes(failure.code) ? (
      <EmptyState
        {...text}
        icon="unlink-outline"
        action={{ label: t('common:actions.back'), onPress: navigation.goBack }}
      />
    ) : (
      <ErrorState {...text} onRetry={submitToken} />
    );
  }

  return (
    <StackScreen backButton="close">
      <ScreenScroll>{renderState()}</ScreenScroll>
      {warningSheet}
    </StackScreen>
  );
}
