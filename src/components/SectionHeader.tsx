import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme';
import { AppText } from './AppText';
import { Button, type Action } from './Button';

interface SectionHeaderProps {
  title: string;
  action?: Action;
}

export function SectionHeader({ title, action }: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="title" style={styles.title}>
        {title}
      </AppText>
      {action && <Button {...action} variant="flat" isCompact style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // The margins move the header closer to its own section than to the previous one.
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginTop: SPACING.xs,
    marginBottom: -SPACING.xs,
  },
  title: { flex: 1 },
  action: { maxWidth: '50%', marginVertical: -10 },
});
