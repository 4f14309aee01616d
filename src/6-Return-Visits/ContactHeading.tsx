import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, Pressable, StyleSheet } from 'react-native';
import { Avatar } from '../components/Avatar';
import { Badge } from '../components/Badge';
import { BottomSheet } from '../components/BottomSheet';
import { Notice } from '../components/Notice';
import { HEADING_AVATAR_SIZE, PersonHeading } from '../components/PersonHeading';
import type { Contact, ContactStatus } from '../domain/records';
import { RADIUS, stateStyles, type Tone } from '../theme';
import { usePhotoUri } from './usePhotoUri';

const STATUS_TONES: Record<ContactStatus, Tone> = {
  active: 'success',
  study: 'accent',
  not_interested: 'neutral',
  moved: 'neutral',
};

export function ContactHeading({
  contact: { label, status, photoId },
}: {
  contact: Contact;
}): ReactElement {
  const { t } = useTranslation('visits');
  const photoUri = usePhotoUri(photoId);
  const [isPhotoOpen, setIsPhotoOpen] = useState(false);

  return (
    <>
      <PersonHeading
        name={label}
        badge={<Badge label={t(`status.${status}`)} tone={STATUS_TONES[status]} />}
        avatar={
          photoUri && (
            <Pressable
              role="button"
              aria-label={t('photo.view')}
              onPress={() => setIsPhotoOpen(true)}
              style={({ pressed }) => pressed && stateStyles.pressed}
            >
              <Avatar name={label} photoUri={photoUri} size={HEADING_AVATAR_SIZE} />
            </Pressable>
          )
        }
      />
      {photoUri === null && (
        <Notice tone="neutral" icon="image-outline" message={t('photo.notDownloaded')} />
      )}
      {photoUri ? (
        <BottomSheet isVisible={isPhotoOpen} title={label} onClose={() => setIsPhotoOpen(false)}>
          <Image
            accessible
            aria-label={t('photo.description', { name: label })}
            source={{ uri: photoUri }}
            resizeMode="contain"
            style={styles.photo}
          />
        </BottomSheet>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: 1, borderRadius: RADIUS.card },
});
