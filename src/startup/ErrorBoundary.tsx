import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';
import { ScreenScroll } from '../components/ScreenScroll';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces children that throw while rendering with a screen that mounts them again. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (this.state.hasError) {
      return <CrashScreen onRestart={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}

function CrashScreen({ onRestart }: { onRestart(): void }): ReactElement {
  const { t } = useTranslation('startup');
  return (
    <Screen>
      <ScreenScroll>
        <EmptyState
          icon="alert-circle-outline"
          title={t('crash.title')}
          message={t('crash.message')}
          action={{ label: t('crash.restart'), icon: 'refresh', onPress: onRestart }}
        />
      </ScreenScroll>
    </Screen>
  );
}
