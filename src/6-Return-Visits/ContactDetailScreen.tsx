import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { IconButton } from '../components/IconButton';
import { Notice } from '../components/Notice';
import { StackScreen } from '../components/StackScreen';
import { useSyncRefresh } from '../components/records/useSyncRefresh';
import { useScrollProps } from '../components/useScrollProps';
import type { Visit } from '../domain/records';
import type { ScreenProps } from '../navigation/routes';
import { useFindContactWithVisitsQuery } from '../state/visitEndpoints';
import { AddVisitSheet } from './AddVisitSheet';
import { ContactFallbackScreen } from './ContactFallbackScreen';
import { ContactOverview } from './ContactOverview';
import { DeleteContactButton } from './DeleteContactButton';
import { EditVisitSheet } from './EditVisitSheet';
import { VisitRow } from './VisitRow';

export function ContactDetailScreen({
  navigation,
  route,
}: ScreenProps<'ContactDetail'>): ReactElement {
  const { t } = useTranslation(['visits', 'common']);
  const { contactId } = route.params;
  const { currentData, error, refetch } = useFindContactWithVisitsQuery(contactId);
  const scrollProps = useScrollProps(useSyncRefresh());
  const [isAddingVisit, setIsAddingVisit] = useState(false);
  const [editedVisit, setEditedVisit] = useState<Visit | null>(null);

  function openContactForm(): void {
    navigation.navigate('ContactForm', { contactId });
  }

  return (
    <>
      {currentData ? (
        <StackScreen
          actions={
            <>
              <IconButton
                icon="create-outline"
                label={t('common:actions.edit')}
                onPress={openContactForm}
              />
              <DeleteContactButton
                contact={currentData.contact}
                visitCount={currentData.visits.length}
              />
            </>
          }
        >
          <FlatList
            {...scrollProps}
            data={currentData.visits}
            initialNumToRender={6}
            ListHeaderComponent={
              <ContactOverview
                contact={currentData.contact}
                onAddVisit={() => setIsAddingVisit(true)}
                onEdit={openContactForm}
              />
            }
            ListEmptyComponent={
              <Notice tone="neutral" icon="chatbubbles-outline" message={t('detail.noVisits')} />
            }
            renderItem={({ item: visit, index }) => (
              <VisitRow
                visit={visit}
                isLast={index === currentData.visits.length - 1}
                onPress={() => setEditedVisit(visit)}
              />
            )}
          />
        </StackScreen>
      ) : (
        <ContactFallbackScreen isDeleted={currentData === null} error={error} onRetry={refetch} />
      )}
      {/* An open sheet keeps its text even if a sync deletes the contact. */}
      {isAddingVisit && (
        <AddVisitSheet
          contactId={contactId}
          plannedDate={currentData?.contact.nextVisitAt ?? null}
          onClose={() => setIsAddingVisit(false)}
        />
      )}
      {editedVisit && <EditVisitSheet visit={editedVisit} onClose={() => setEditedVisit(null)} />}
    </>
  );
}
