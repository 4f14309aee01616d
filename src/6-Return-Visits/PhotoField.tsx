import { useState, type ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { Avatar } from '../components/Avatar';
import { Chip } from '../components/Chip';
import { ChipRow } from '../components/ChipRow';
import { Notice } from '../components/Notice';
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
  const photoUri = base64Field.value ? toPhotoUri(base64Field.value) : storedUri;
  const label = useWatch({ control, name: 'label' });
  const [isPicking, setIsPicking] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  function setPhoto(base64: string | null): void {
    base64Field.onChange(base64);
    idField.onChange(base64 === null ? null : createUuid());
  }

  async function pickPhoto(source: PhotoSource): Promise<void> {
    setErrorMessage(undefined);
    setIsPicking(true);
    const result = await photoPicker.pickPhoto(source).catch(() => ({ status: 'failed' as const }));
    setIsPicking(false);
    if (result.status === 'picked') {
      setPhoto(result.base64);
    } else if (result.status !== 'cancelled') {
      setErrorMessage(t(`photo.failures.${result.status}`));
    }
  }

  return (
    <>
      <View style={styles.row}>
        <Avatar name={label} photoUri={photoUri} size={64} />
        <View style={styles.controls}>
          <FieldFrame label={t('photo.title')}>
            <ChipRow>
              {idField.value ? (
                <Chip
                  label={t('photo.remove')}
                  icon="trash-outline"
                  onPress={() => setPhoto(null)}
                />
              ) : (
                SOURCES.map(({ source, icon }) => (
                  <Chip
                    key={source}
                    label={t(`photo.${source}`)}
                    icon={icon}
                    isDisabled={isPicking}
                    onPress={() => pickPhoto(source)}
                  />
                ))
              )}
            </ChipRow>
          </FieldFrame>
        </View>
      </View>
      {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  controls: { flex: 1 },
});
