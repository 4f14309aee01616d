import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/EmptyState';
import { LocalErrorState } from '../components/LocalErrorState';
import { ScreenScroll } from '../components/ScreenScroll';
import { SectionScreen } from '../components/SectionScreen';
import { useSyncRefresh } from '../components/records/useSyncRefresh';
import type { ScreenProps } from '../navigation/routes';
import { useListContactsQuery } from '../state/contactEndpoints';
import { useAppSelector } from '../state/hooks';
import { selectHasSynced } from '../state/syncSlice';
import { ContactList } from './ContactList';

export function ReturnVisitsScreen({ navigation }: ScreenProps<'ReturnVisits'>): ReactElement {
  const { t } = useTranslation(['visits', 'common']);
  const { data: contacts, error, refetch } = useListContactsQuery();
  const refreshProps = useSyncRefresh();
  const hasSynced = useAppSelector(selectHasSynced);

  function openContactForm(): void {
    navigation.navigate('ContactForm');
  }

  function renderContent(): ReactElement | null {
    if (error) {
      return (
        <ScreenScroll>
          <LocalErrorState failure={error} onRetry={refetch} />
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
            icon={hasSynced ? 'people-outline' : 'cloud-download-outline'}
            title={hasSynced ? t('list.emptyTitle') : t('list.firstSyncTitle')}
            message={hasSynced ? t('list.emptyMessage') : t('list.firstSyncMessage')}
            action={{ label: t('common:actions.add'), icon: 'add', onPress: openContactForm }}
          />
        </ScreenScroll>
      );
    }
    return <ContactList contacts={contacts} onAdd={openContactForm} {...refreshProps} />;
  }

  return <SectionScreen title={t('title')}>{renderContent()}</SectionScreen>;
}
