import { screen } from '@testing-library/react-native';
import type { Schemas } from '../src/api/schemas';
import { renderSignedInApp } from './renderApp';

type Overview = Schemas['AdminReportsResponse'];

const ZERO_TOTALS = { participantCount: 0, hours: 0, returnVisits: 0, studies: 0 };

export function buildOverview(overrides: Partial<Overview> = {}): Overview {
  return {
    month: '2026-03',
    receivedReports: [],
    missingMembers: [],
    carriedReports: [],
    totals: {
      publisher: ZERO_TOTALS,
      assistant: ZERO_TOTALS,
      regular: ZERO_TOTALS,
      activeMemberCount: 0,
    },
    closure: null,
    nextOpenMonth: '2026-03',
    groupNames: [],
    ...overrides,
  };
}

/** The member's id is `displayName` too. */
export function buildMissingMember(
  displayName: string,
  overrides: Partial<Schemas['MissingMember']> = {},
): Schemas['MissingMember'] {
  return {
    id: displayName,
    displayName,
    groupName: null,
    reportingRole: 'publisher',
    accessStatus: 'joined',
    ...overrides,
  };
}

/** Renders the app on Admin Reports, with a server that answers `buildOverview(overview)`. */
export async function openAdminReports(overview: Partial<Overview> = {}) {
  const app = await renderSignedInApp({ member: { role: 'secretary' } });
  app.server.interceptRoute('GET /admin/reports', () => Response.json(buildOverview(overview)));
  app.server.interceptRoute('GET /admin/reports/trend', () => Response.json([]));
  app.server.interceptRoute('GET /admin/members', () => Response.json([]));
  await app.user.press(screen.getByRole('tab', { name: 'Secretary' }));
  await screen.findByText('Totals and trend');

  async function pressButton(name: string | RegExp) {
    await app.user.press(await screen.findByRole('button', { name }));
  }

  /** Answers `route` with 204, and returns the array that collects its request bodies. */
  function acceptRequests(route: string) {
    const bodies: unknown[] = [];
    app.server.interceptRoute(route, async request => {
      bodies.push(await request.json());
      return new Response(null, { status: 204 });
    });
    return bodies;
  }

  return { ...app, pressButton, acceptRequests };
}
