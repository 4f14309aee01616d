import type { ReactElement } from 'react';
import { ScreenScroll } from './ScreenScroll';
import { StackScreen, type StackScreenProps } from './StackScreen';

/** A stack screen whose fields scroll while its `footer` stays above the keyboard. */
export function FormScreen({ children, ...screenProps }: StackScreenProps): ReactElement {
  return (
    <StackScreen backButton="close" {...screenProps}>
      <ScreenScroll>{children}</ScreenScroll>
    </StackScreen>
  );
}
