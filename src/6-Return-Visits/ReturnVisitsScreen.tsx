import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/EmptyState';
import { ErrorState } from '../components/ErrorState';
import { ScreenScroll } from '../components/ScreenScroll';
import { SectionScreen } from '../components/SectionScreen';
import { getErrorMessage } from '../i18n/getErrorMessage';
import type { ScreenProps } from '../navigation/routes';
import { useListContactsQuery } from '../state/contactEndpoints';
import { useSyncRefresh } from '../state/useSyncRefresh';
import { ContactList } from './ContactList';

export function ReturnVisitsScreen({ navigation }: ScreenProps<'ReturnVisits'>): ReactElement {
  const { t } = useTranslation(['visits', 'common']);
  const { data: contacts, error, refetch } = useListContactsQuery();
  const refreshProps = useSyncRefresh();

  function openContactForm(): void {
    navigation.navigate('ContactForm');
  }

  function renderContent(): ReactElement | null {
    if (error) {
      return (
        <ScreenScroll>
          <ErrorState
            icon="alert-circle-outline"
            message={getErrorMessage(error)}
            onRetry={refetch}
          />
        </ScreenScroll>
      );
    }
    if (!contacts) {
      return null;
    }
    if (contacts.length === 0) {
      return (
        <ScreenScroll {...refreshProps}>
          <EmptyState
            icon="people-outline"
            title={t('list.emptyTitle')}
            message={t('list.emptyMessage')}
            action={{ label: t('common:actions.add'), icon: 'add', onPress: openContactForm }}
          />
        </ScreenScroll>
      );
    }
    return <ContactList contacts={contacts} onAdd={openContactForm} {...refreshProps} />;
  }

  return <SectionScreen title={t('title')}>{renderContent()}</SectionScreen>;
}
