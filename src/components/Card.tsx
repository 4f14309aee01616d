import type { ReactElement } from 'react';
import { Pressable, View, type ViewProps } from 'react-native';
import { createThemedStyles, RADIUS, SPACING, stateStyles } from '../theme';

interface CardProps extends ViewProps {
  isHighlighted?: boolean;
  /** Makes the whole card one button, so it must hold no other control. */
  onPress?(): void;
}

export function Card({
  isHighlighted = false,
  onPress,
  style,
  ...viewProps
}: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, isHighlighted && styles.highlighted, style];
  if (!onPress) {
    return <View style={cardStyle} {...viewProps} />;
  }
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [cardStyle, pressed && stateStyles.pressed]}
      {...viewProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  highlighted: { padding: SPACING.lg - 1, borderWidth: 1, borderColor: colors.accent },
}));
