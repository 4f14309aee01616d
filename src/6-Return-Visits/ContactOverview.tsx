import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../components/Button';
import { Chip } from '../components/Chip';
import { ChipRow } from '../components/ChipRow';
import { Icon } from '../components/Icon';
import { ListGroup } from '../components/ListGroup';
import { ListRow } from '../components/ListRow';
import { SectionHeader } from '../components/SectionHeader';
import { showFailureToast, showSuccessToast } from '../components/toast';
import type { Contact } from '../domain/records';
import { useUpdateContactMutation } from '../state/contactEndpoints';
import { SPACING } from '../theme';
import { ContactHeading } from './ContactHeading';
import { NextVisitRow } from './NextVisitRow';

interface ContactOverviewProps {
  contact: Contact;
  onAddVisit(): void;
  onEdit(): void;
}

/** Everything on the detail screen above the visits. */
export function ContactOverview({
  contact,
  onAddVisit,
  onEdit,
}: ContactOverviewProps): ReactElement {
  const { t } = useTranslation(['visits', 'common']);
  const [updateContact] = useUpdateContactMutation();

  async function markAsStudy(): Promise<void> {
    const { error } = await updateContact({ id: contact.id, changes: { status: 'study' } });
    if (error) {
      showFailureToast(error);
    } else {
      showSuccessToast(t('detail.markedAsStudy'));
    }
  }

  return (
    <View style={styles.overview}>
      <ContactHeading contact={contact} />
      <ListGroup>
        <NextVisitRow contact={contact} />
        {contact.address ? (
          <ListRow
            icon="location-outline"
            title={contact.address}
            subtitle={t('common:labels.private')}
            trailing={<Icon name="lock-closed-outline" size={18} color="textMuted" />}
          />
        ) : (
          <ListRow
            icon="location-outline"
            title={t('detail.addAddress')}
            subtitle={t('common:labels.private')}
            onPress={onEdit}
          />
        )}
      </ListGroup>
      <View style={styles.buttons}>
        <Button label={t('visit.add')} icon="add" onPress={onAddVisit} style={styles.button} />
        {contact.status !== 'study' && (
          <Button
            label={t('detail.markAsStudy')}
            variant="outline"
            onPress={markAsStudy}
            style={styles.button}
          />
        )}
      </View>
      {contact.topics.length > 0 && (
        <>
          <SectionHeader title={t('topics.title')} />
          <ChipRow>
            {contact.topics.map(topic => (
              <Chip key={topic} label={topic} />
            ))}
          </ChipRow>
        </>
      )}
      <SectionHeader title={t('detail.visits')} />
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: SPACING.md, paddingBottom: SPACING.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
