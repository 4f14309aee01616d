import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../theme';

interface ScreenProps {
  /** False above the bottom bar, which takes that inset itself. */
  hasBottomInset?: boolean;
  children: ReactNode;
}

/** The background of every screen. It keeps its content clear of system bars and the keyboard. */
export function Screen({ hasBottomInset = true, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: insets.top,
    paddingBottom: hasBottomInset ? insets.bottom : 0,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    // The keyboard covers the bottom inset, so the offset keeps it from counting twice.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-padding.paddingBottom}
      style={styles.screen}
    >
      <View style={[styles.content, padding]}>{children}</View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
}));
