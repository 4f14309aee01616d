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
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    marginTop: SPACING.xs,
    marginBottom: -SPACING.xs,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  action: { marginVertical: -10 },
});
