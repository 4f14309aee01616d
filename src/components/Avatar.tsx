import type { ReactElement } from 'react';
import { Image, StyleSheet, Text, View } from 'react-native';
import { createThemedStyles, FONTS } from '../theme';
import { Icon } from './Icon';

interface AvatarProps {
  name: string;
  photoUri?: string | null;
  size?: number;
}

function getInitials(name: string): string {
  // Array.from splits by code point, so an emoji is not cut in half.
  const [first, ...others] = name
    .trim()
    .split(/\s+/)
    .map(word => Array.from(word)[0]);
  return [first, others.at(-1)].join('').toUpperCase();
}

export function Avatar({ name, photoUri, size = 42 }: AvatarProps): ReactElement {
  const styles = useStyles();
  const initials = getInitials(name);
  const placeholder = initials ? (
    <Text allowFontScaling={false} style={[styles.initials, { fontSize: size * 0.43 }]}>
      {initials}
    </Text>
  ) : (
    <Icon name="person-outline" size={size * 0.43} />
  );
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, borderRadius: size * 0.31 }]}
    >
      {photoUri ? (
        <Image source={{ uri: photoUri }} resizeMethod="resize" style={StyleSheet.absoluteFill} />
      ) : (
        placeholder
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.accentSurface,
  },
  initials: { fontFamily: FONTS.heading, fontVariant: ['lining-nums'], color: colors.accent },
}));
