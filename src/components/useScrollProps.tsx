import { RefreshControl, StyleSheet, type ScrollViewProps } from 'react-native';
import { SPACING, useTheme } from '../theme';
import { ADD_BUTTON_SIZE } from './AddButton';

export interface ScrollOptions {
  /** Lets the end of the content scroll clear of an `AddButton`. */
  hasAddButton?: boolean;
  /** Enables pull-to-refresh. */
  onRefresh?(): void;
  isRefreshing?: boolean;
}

/** The margins, keyboard handling and pull-to-refresh of a screen's scroll view or list. */
export function useScrollProps({
  hasAddButton = false,
  onRefresh,
  isRefreshing = false,
}: ScrollOptions): ScrollViewProps {
  const { colors } = useTheme();
  return {
    // Focusable, so that a hardware keyboard can scroll content that has no controls.
    tabIndex: 0,
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: [styles.content, hasAddButton && styles.aboveAddButton],
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={onRefresh}
        tintColor={colors.accent}
        colors={[colors.accent]}
        progressBackgroundColor={colors.surfaceRaised}
      />
    ),
  };
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.lg,
  },
  aboveAddButton: { paddingBottom: ADD_BUTTON_SIZE + 2 * SPACING.lg },
});
