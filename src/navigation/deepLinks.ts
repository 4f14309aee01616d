import {
  getStateFromPath,
  StackActions,
  type NavigationContainerRef,
} from '@react-navigation/native';
import type { RouteParams } from './routes';
import { isSectionName, showSection } from './sections';

export const LINK_PREFIX = 'sheaf://';

const LINK_CONFIG = {
  screens: {
    SignInLink: 'sign-in',
    Home: 'home',
    LogEntry: 'log',
    Report: 'report/:month(20\\d\\d-0[1-9]|20\\d\\d-1[0-2])',
    ReturnVisits: 'visits',
  },
};

// Any app or web page can open a link, so screens get no other parameter from one.
const LINK_PARAMETERS = ['token', 'month'];

export function parseLink(url: string): { name: string; params: object } | null {
  const route = getStateFromPath(url.replace(LINK_PREFIX, ''), LINK_CONFIG)?.routes[0];
  if (!route || !(route.name in LINK_CONFIG.screens)) {
    return null;
  }
  const parameters = Object.entries(route.params ?? {}).filter(
    ([name, value]) => LINK_PARAMETERS.includes(name) && typeof value === 'string',
  );
  return { name: route.name, params: Object.fromEntries(parameters) };
}

/** Ignores a link to a screen that is already showing, or that the session does not offer. */
export function openLink(navigation: NavigationContainerRef<RouteParams>, url: string): void {
  const link = parseLink(url);
  if (!link || !navigation.getRootState()?.routeNames.includes(link.name)) {
    return;
  }
  const currentRoute = navigation.getCurrentRoute();
  if (
    JSON.stringify(link) ===
    JSON.stringify({ name: currentRoute?.name, params: currentRoute?.params ?? {} })
  ) {
    return;
  }
  navigation.dispatch(
    isSectionName(link.name) ? showSection(link.name) : StackActions.push(link.name, link.params),
  );
}
