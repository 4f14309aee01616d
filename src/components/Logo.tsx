import type { ReactElement } from 'react';
import { Image } from 'react-native';
import lightLogo from '../../assets/images/logo-light.png';
import darkLogo from '../../assets/images/logo.png';
import { useTheme } from '../theme';

export function Logo({ size = 120 }: { size?: number }): ReactElement {
  const { isDark } = useTheme();
  return (
    <Image
      aria-hidden
      source={isDark ? darkLogo : lightLogo}
      style={{ width: size, height: size }}
    />
  );
}
