import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useMemo, type ReactElement } from 'react';
import { useServices } from '../platform/ServicesContext';
import { ErrorBoundary } from '../startup/ErrorBoundary';
import { useTheme } from '../theme';
import { SessionStack } from './SessionStack';
import { openLink } from './deepLinks';
import type { RouteParams } from './routes';

export function AppNavigation(): ReactElement {
  const { links } = useServices();
  const { colors, isDark } = useTheme();
  const navigation = useNavigationContainerRef<RouteParams>();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, isDark],
  );

  useEffect(() => {
    links.getInitialUrl().then(url => url && openLink(navigation, url));
    return links.onUrl(url => openLink(navigation, url));
  }, [links, navigation]);

  return (
    // The boundary is below the effect, so recovering does not open the launch link again.
    <ErrorBoundary>
      <NavigationContainer ref={navigation} theme={navigationTheme}>
        <SessionStack />
      </NavigationContainer>
    </ErrorBoundary>
  );
}
