import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { Avatar } from '../components/Avatar';
import { Button } from '../components/Button';
import { FieldFrame } from '../components/form/FieldFrame';
import { useServices } from '../platform/ServicesContext';
import type { PhotoSource } from '../platform/services';
import { SPACING } from '../theme';
import type { ContactValues } from './contactValues';
import { toPhotoUri, usePhotoUri } from './usePhotoUri';

const SOURCES = [
  { source: 'camera', icon: 'camera-outline' },
  { source: 'library', icon: 'images-outline' },
] as const;

export function PhotoField({ control }: { control: Control<ContactValues> }): ReactElement {
  const { t } = useTranslation('visits');
  const { photoPicker } = useServices();
  const { field: idField } = useController({ control, name: 'photoId' });
  const { field: base64Field } = useController({ control, name: 'photoBase64' });
  const storedUri = usePhotoUri(base64Field.value ? null : idField.value);
  const [errorMessage, setErrorMessage] = useState<string>();

  function setPhoto(base64: string | null): void {
    base64Field.onChange(base64);
    idField.onChange(base64 === null ? null : createUuid());
  }

  async function pickPhoto(source: PhotoSource): Promise<void> {
    setErrorMessage(undefined);
    const result = await photoPicker.pickPhoto(source).catch(() => ({ status: 'failed' as const }));
    if (result.status === 'picked') {
      setPhoto(result.base64);
    } else if (result.status !== 'cancelled') {
      setErrorMessage(t(`photo.failures.${result.status}`));
    }
  }

  return (
    <FieldFrame label={t('photo.title')} errorMessage={errorMessage}>
      {idField.value ? (
        <View style={styles.row}>
          <Avatar
            name=""
            size={76}
            photoUri={base64Field.value ? toPhotoUri(base64Field.value) : storedUri}
          />
          <Button
            label={t('photo.remove')}
            icon="trash-outline"
            variant="flat"
            color="danger"
            onPress={() => setPhoto(null)}
          />
        </View>
      ) : (
        <View style={styles.row}>
          {SOURCES.map(({ source, icon }) => (
            <Button
              key={source}
              label={t(`photo.${source}`)}
              icon={icon}
              variant="outline"
              isCompact
              onPress={() => pickPhoto(source)}
              style={styles.sourceButton}
            />
          ))}
        </View>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  sourceButton: { flexGrow: 1 },
});
