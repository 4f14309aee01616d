import { useState, type ReactElement } from 'react';
import type { Contact } from '../domain/records';
import type { ScreenProps } from '../navigation/routes';
import { useFindContactWithVisitsQuery } from '../state/visitEndpoints';
import { ContactFallbackScreen } from './ContactFallbackScreen';
import { ContactForm } from './ContactForm';

export function ContactFormScreen({ route }: ScreenProps<'ContactForm'>): ReactElement {
  const contactId = route.params?.contactId;
  return contactId ? <ExistingContactForm contactId={contactId} /> : <ContactForm />;
}

function ExistingContactForm({ contactId }: { contactId: string }): ReactElement {
  const { data, error, refetch } = useFindContactWithVisitsQuery(contactId);
  // The form keeps the version that it opened with, even if a sync changes or deletes the contact.
  const [contact, setContact] = useState<Contact>();
  if (data && !contact) {
    setContact(data.contact);
  }
  return contact ? (
    <ContactForm contact={contact} />
  ) : (
    <ContactFallbackScreen isDeleted={data === null} error={error} onRetry={refetch} />
  );
}
