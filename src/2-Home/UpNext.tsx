import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../components/ListGroup';
import { SectionHeader } from '../components/SectionHeader';
import { ContactRow } from '../components/records/ContactRow';
import { showSection } from '../navigation/sections';
import { useListContactsQuery } from '../state/contactEndpoints';
import { useToday } from '../state/hooks';

const CONTACT_COUNT = 3;

/** The next return visits, overdue ones first, each with its latest topic. */
export function UpNext(): ReactElement | null {
  const { t } = useTranslation('visits');
  const navigation = useNavigation();
  const today = useToday();
  // Home stays mounted, so sharing this query lets Return Visits open without reading anything.
  const { data = [] } = useListContactsQuery();
  const contacts = data.filter(contact => contact.nextVisitAt !== null).slice(0, CONTACT_COUNT);

  if (contacts.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader
        title={t('upNext.title')}
        action={{
          label: t('upNext.showAll'),
          onPress: () => navigation.dispatch(showSection('ReturnVisits')),
        }}
      />
      <ListGroup>
        {contacts.map(contact => (
          <ContactRow
            key={contact.id}
            contact={contact}
            detail={contact.topics.at(-1) ?? contact.address}
            today={today}
          />
        ))}
      </ListGroup>
    </>
  );
}
