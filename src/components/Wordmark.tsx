import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Logo } from './Logo';
import { useIsShortScreen } from './useIsShortScreen';

/** The logo over the app's name and tagline. */
export function Wordmark(): ReactElement {
  const { t } = useTranslation('signIn');
  const isShortScreen = useIsShortScreen();
  return (
    <View style={styles.wordmark}>
      <Logo size={isShortScreen ? 64 : 120} />
      <AppText role="heading" variant="hero" style={styles.name}>
        {t('appName')}
      </AppText>
      <AppText variant="title" color="textMuted" isCentered>
        {t('tagline')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: { alignItems: 'center' },
  name: { fontSize: 46, lineHeight: 56 },
});
