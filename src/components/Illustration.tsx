import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, RADIUS } from '../theme';
import { Icon, type IconName } from './Icon';
import { useIsShortScreen } from './useIsShortScreen';

const LINE_SPACING = 11;
const LINES = [
  { left: 76, width: 90 },
  { left: 55, width: 150 },
  { left: 41, width: 196 },
  { left: 35, width: 172 },
  { left: 17, width: 226 },
  { left: 19, width: 240 },
  { left: 16, width: 210 },
  { left: 14, width: 232 },
  { left: 49, width: 180 },
  { left: 21, width: 200 },
  { left: 65, width: 130 },
].map((line, index) => ({ ...line, top: index * LINE_SPACING }));

/** A circled icon on hatched lines, in the accent colour. */
export function Illustration({ icon }: { icon: IconName }): ReactElement {
  const styles = useStyles();
  const isShortScreen = useIsShortScreen();
  return (
    <View aria-hidden style={[styles.canvas, isShortScreen && styles.small]}>
      {LINES.map(line => (
        <View key={line.top} style={[styles.line, line]} />
      ))}
      <View style={styles.circle}>
        <Icon name={icon} size={50} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  canvas: {
    width: 260,
    height: 112,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  // A transform leaves the layout size unchanged, so the margin gives the freed height back.
  small: { transform: [{ scale: 0.64 }], marginVertical: -28 },
  line: {
    position: 'absolute',
    height: 2,
    borderRadius: 1,
    opacity: 0.4,
    backgroundColor: colors.accent,
  },
  circle: {
    width: 104,
    height: 104,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.accent,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.background,
  },
}));
