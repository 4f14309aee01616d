import { createContext, useRef, type ReactElement, type RefObject } from 'react';
import { ScrollView, type HostInstance, type ScrollViewProps } from 'react-native';
import { SPACING } from '../theme';

/** A text input stores itself here while it has the focus. */
export const FocusedInputContext = createContext<RefObject<HostInstance | null>>({ current: null });

/** A scroll view that keeps the focused input in view when the keyboard shrinks it. */
export function KeyboardScrollView(
  props: Omit<ScrollViewProps, 'onLayout' | 'onScroll'>,
): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const focusedInput = useRef<HostInstance>(null);
  const scrollOffset = useRef(0);

  function revealFocusedInput(): void {
    focusedInput.current?.measureInWindow((_inputLeft, inputTop, _inputWidth, inputHeight) => {
      scrollView.current?.getNativeScrollRef()?.measureInWindow((_left, top, _width, height) => {
        // The extra space shows the hint or error under the input.
        const hiddenHeight = inputTop + inputHeight + SPACING.xxl - (top + height);
        if (hiddenHeight > 0) {
          scrollView.current?.scrollTo({ y: scrollOffset.current + hiddenHeight, animated: false });
        }
      });
    });
  }

  return (
    <FocusedInputContext value={focusedInput}>
      <ScrollView
        ref={scrollView}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={event => {
          scrollOffset.current = event.nativeEvent.contentOffset.y;
        }}
        onLayout={revealFocusedInput}
        {...props}
      />
    </FocusedInputContext>
  );
}
