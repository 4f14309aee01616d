import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Logo } from '../components/Logo';
import { createThemedStyles } from '../theme';

/** Continues the native launch screen while the database opens. */
export function LaunchScreen(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <Logo />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
}));
