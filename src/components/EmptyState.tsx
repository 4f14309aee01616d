import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../theme';
import { AppText } from './AppText';
import { Button, type Action } from './Button';
import type { IconName } from './Icon';
import { Illustration } from './Illustration';

const MAX_MESSAGE_WIDTH = 288;

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: Action;
  actionVariant?: 'raised' | 'outline';
}

/** Centres itself in the free space of its parent. */
export function EmptyState({
  icon,
  title,
  message,
  action,
  actionVariant,
}: EmptyStateProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.container}>
      <Illustration icon={icon} />
      <AppText role="heading" variant="title" isCentered style={styles.title}>
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText
          color="textMuted"
          isCentered
          style={[styles.message, { maxWidth: MAX_MESSAGE_WIDTH * fontScale }]}
        >
          {message}
        </AppText>
      )}
      {action && <Button {...action} variant={actionVariant} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xl,
  },
  title: { marginTop: SPACING.md },
  message: { width: '100%' },
  action: { minWidth: 230, marginTop: SPACING.md },
});
