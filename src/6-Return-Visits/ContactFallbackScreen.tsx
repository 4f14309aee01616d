import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/EmptyState';
import { LocalErrorState } from '../components/LocalErrorState';
import { ScreenScroll } from '../components/ScreenScroll';
import { StackScreen } from '../components/StackScreen';

interface ContactFallbackScreenProps {
  isDeleted: boolean;
  error: unknown;
  onRetry(): unknown;
}

/** Replaces a screen whose contact is loading, failed to load or is deleted. */
export function ContactFallbackScreen({
  isDeleted,
  error,
  onRetry,
}: ContactFallbackScreenProps): ReactElement {
  const { t } = useTranslation(['visits', 'common']);
  const navigation = useNavigation();
  return (
    <StackScreen>
      <ScreenScroll>
        {Boolean(error) && <LocalErrorState failure={error} onRetry={onRetry} />}
        {isDeleted && !error && (
          <EmptyState
            icon="person-remove-outline"
            title={t('detail.missingTitle')}
            message={t('common:deletedElsewhere')}
            action={{ label: t('common:actions.close'), onPress: navigation.goBack }}
            actionVariant="outline"
          />
        )}
      </ScreenScroll>
    </StackScreen>
  );
}
