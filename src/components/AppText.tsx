import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { createThemedStyles, textStyles, type ColorName, type TextVariant } from '../theme';

export const MAX_FONT_SCALE = 2;

// Display sizes are large already; at 200% a single word would be wider than the screen.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  hero: 1.2,
  screenTitle: 1.3,
  statistic: 1.4,
  headline: 1.5,
  title: 1.6,
};

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colorStyles = useColorStyles();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      style={[textStyles[variant], colorStyles[color], isCentered && styles.centered, style]}
      {...textProps}
    />
  );
}

const useColorStyles = createThemedStyles(({ colors }) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});
