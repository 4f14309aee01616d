import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../theme';
import { AppText } from './AppText';
import { Avatar } from './Avatar';
import { estimateMinTextWidth } from './textMetrics';

export const HEADING_AVATAR_SIZE = 68;

// A longer name would fill the screen in the display font.
const MAX_DISPLAY_NAME_LENGTH = 28;

interface PersonHeadingProps {
  name: string;
  details?: string | null;
  badge?: ReactNode;
  /** Replaces the initials. */
  avatar?: ReactNode;
}

/** The top of a screen about one person. Text too wide to sit beside the avatar moves below it. */
export function PersonHeading({ name, details, badge, avatar }: PersonHeadingProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const variant = name.length > MAX_DISPLAY_NAME_LENGTH ? 'title' : 'statistic';
  const minWidth = Math.max(
    estimateMinTextWidth(name, variant),
    estimateMinTextWidth(details ?? '', 'secondary'),
  );
  return (
    <View style={styles.heading}>
      {avatar || <Avatar name={name} size={HEADING_AVATAR_SIZE} />}
      <View style={[styles.text, { flexBasis: minWidth * fontScale }]}>
        <AppText role="heading" variant={variant}>
          {name}
        </AppText>
        {Boolean(details) && (
          <AppText variant="secondary" color="textMuted" selectable>
            {details}
          </AppText>
        )}
        {Boolean(badge) && <View style={styles.badge}>{badge}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.lg,
    rowGap: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  text: { flexGrow: 1, flexShrink: 1 },
  badge: { alignItems: 'flex-start', marginTop: SPACING.xs },
});
