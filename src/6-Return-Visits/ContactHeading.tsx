import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Avatar } from '../components/Avatar';
import { Badge } from '../components/Badge';
import { BottomSheet } from '../components/BottomSheet';
import { Notice } from '../components/Notice';
import type { Contact, ContactStatus } from '../domain/records';
import { RADIUS, SPACING, stateStyles, type Tone } from '../theme';
import { usePhotoUri } from './usePhotoUri';

const STATUS_TONES: Record<ContactStatus, Tone> = {
  active: 'success',
  study: 'accent',
  not_interested: 'neutral',
  moved: 'neutral',
};

// A longer label is a description, which would fill the screen in the display font.
const MAX_DISPLAY_LABEL_LENGTH = 28;

export function ContactHeading({
  contact: { label, status, photoId },
}: {
  contact: Contact;
}): ReactElement {
  const { t } = useTranslation('visits');
  const photoUri = usePhotoUri(photoId);
  const [isPhotoOpen, setIsPhotoOpen] = useState(false);
  const avatar = <Avatar name={label} photoUri={photoUri} size={76} />;

  return (
    <>
      <View style={styles.heading}>
        {photoUri ? (
          <Pressable
            role="button"
            aria-label={t('photo.view')}
            onPress={() => setIsPhotoOpen(true)}
            style={({ pressed }) => pressed && stateStyles.pressed}
          >
            {avatar}
          </Pressable>
        ) : (
          avatar
        )}
        <View style={styles.text}>
          <AppText
            role="heading"
            variant={label.length > MAX_DISPLAY_LABEL_LENGTH ? 'title' : 'statistic'}
          >
            {label}
          </AppText>
          <Badge label={t(`status.${status}`)} tone={STATUS_TONES[status]} style={styles.badge} />
        </View>
      </View>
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
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  text: { flex: 1, gap: 2 },
  badge: { alignSelf: 'flex-start' },
  photo: { width: '100%', aspectRatio: 1, borderRadius: RADIUS.card },
});
