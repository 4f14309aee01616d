import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Avatar } from '../components/Avatar';
import { SPACING } from '../theme';

interface MemberHeadingProps {
  name: string;
  details: string | null;
}

export function MemberHeading({ name, details }: MemberHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <Avatar name={name} size={56} />
      <View style={styles.text}>
        <AppText role="heading" variant="headline" numberOfLines={3}>
          {name}
        </AppText>
        {Boolean(details) && (
          <AppText variant="secondary" color="textMuted" numberOfLines={3}>
            {details}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
