import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, SPACING, TOUCH_TARGET } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Screen } from './Screen';

export interface StackScreenProps {
  title?: string;
  /** Both go back. `close` marks a task that the user finishes or abandons. */
  backButton?: 'back' | 'close';
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** A screen that is pushed on the stack. */
export function StackScreen({
  title,
  backButton = 'back',
  actions,
  footer,
  children,
}: StackScreenProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Screen>
      <View style={styles.header}>
        <IconButton
          icon={backButton === 'back' ? 'chevron-back' : 'close'}
          color="text"
          label={t(`actions.${backButton}`)}
          onPress={navigation.goBack}
        />
        <View style={styles.fill}>
          {Boolean(title) && (
            <AppText role="heading" variant="title" isCentered numberOfLines={3}>
              {title}
            </AppText>
          )}
        </View>
        <View style={styles.actions}>{actions}</View>
      </View>
      <View style={styles.fill}>{children}</View>
      {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { flexDirection: 'row', alignItems: 'center', padding: SPACING.xs },
  actions: { minWidth: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  footer: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.surfaceRaised,
  },
}));
