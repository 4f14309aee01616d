import {
  CommonActions,
  type NavigationAction,
  type NavigationState,
} from '@react-navigation/native';

/** The screens of the bottom bar, in order. */
export const SECTION_NAMES = ['Home', 'History', 'ReturnVisits', 'Meetings', 'Secretary'] as const;

type SectionName = (typeof SECTION_NAMES)[number];

export function isSectionName(routeName: string): routeName is SectionName {
  return SECTION_NAMES.some(name => name === routeName);
}

/**
 * Returns the action for `navigation.dispatch` that leaves only Home and this section on the
 * stack, so that switching sections never grows it and Android's Back goes to Home.
 */
export function showSection(name: SectionName): (state: NavigationState) => NavigationAction {
  return state => {
    const routes = [...new Set(['Home', name])].map(
      // A screen whose route object is unchanged stays mounted and does not render again.
      routeName => state.routes.find(route => route.name === routeName) ?? { name: routeName },
    );
    return CommonActions.reset({ ...state, index: routes.length - 1, routes });
  };
}
