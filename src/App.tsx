import { useEffect, useState, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, useColorScheme } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ToastHost } from './components/ToastHost';
import { i18n } from './i18n';
import { AppNavigation } from './navigation/AppNavigation';
import { LaunchScreen } from './navigation/LaunchScreen';
import { ServicesContext } from './platform/ServicesContext';
import type { Services } from './platform/services';
import { StartupFailureScreen } from './startup/StartupFailureScreen';
import { useAppSelector } from './state/hooks';
import { startApp } from './state/startApp';
import { createAppStore } from './state/store';
import { ThemeContext, themes } from './theme';

export function App({ services }: { services: Services }): ReactElement {
  const [store] = useState(() => createAppStore(services));
  useEffect(() => store.dispatch(startApp()), [store]);

  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          {/* Metro evaluates a module on first use, and i18n must exist for the first render. */}
          <I18nextProvider i18n={i18n}>
            <ThemedApp />
          </I18nextProvider>
        </SafeAreaProvider>
      </Provider>
    </ServicesContext>
  );
}

function ThemedApp(): ReactElement {
  const appearance = useAppSelector(state => state.settings.appearance);
  const systemAppearance = useColorScheme() === 'light' ? 'light' : 'dark';
  const theme = themes[appearance === 'system' ? systemAppearance : appearance];

  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      <AppContent />
      <ToastHost />
    </ThemeContext>
  );
}

function AppContent(): ReactElement {
  const isStarting = useAppSelector(state => state.session.isStarting);
  const startupFailure = useAppSelector(state => state.session.startupFailure);
  if (isStarting) {
    return <LaunchScreen />;
  }
  return startupFailure ? <StartupFailureScreen failure={startupFailure} /> : <AppNavigation />;
}
