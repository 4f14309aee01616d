import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { showFailureToast } from '../../components/toast';
import { useServices } from '../../platform/ServicesContext';
import { useProfile } from '../../state/hooks';

export function CongregationCodeCard(): ReactElement {
  const { t } = useTranslation(['members', 'common']);
  const { shareSheet } = useServices();
  const { name, code } = useProfile().congregation;

  function shareCode(): Promise<void> {
    return shareSheet
      .shareText(t('congregation.shareText', { name, code }))
      .catch(showFailureToast);
  }

  return (
    <Card>
      <AppText variant="label" color="textMuted" isCentered>
        {t('common:labels.congregationCode')}
      </AppText>
      <AppText variant="screenTitle" color="accent" isCentered selectable style={styles.code}>
        {code}
      </AppText>
      <AppText variant="secondary" color="textMuted" isCentered>
        {t('congregation.codeHint')}
      </AppText>
      <Button
        variant="outline"
        icon="share-outline"
        label={t('congregation.share')}
        onPress={shareCode}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 4 },
});
