import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../theme';
import { KeyboardScrollView } from './KeyboardScrollView';
import { useScrollProps, type ScrollOptions } from './useScrollProps';

interface ScreenScrollProps extends ScrollOptions {
  children?: ReactNode;
}

/** A screen's scrolling content, with the screen margin and a gap between its children. */
export function ScreenScroll({ children, ...scrollOptions }: ScreenScrollProps): ReactElement {
  const { contentContainerStyle, ...scrollProps } = useScrollProps(scrollOptions);
  return (
    <KeyboardScrollView
      contentContainerStyle={[contentContainerStyle, styles.content]}
      {...scrollProps}
    >
      {children}
    </KeyboardScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
});
