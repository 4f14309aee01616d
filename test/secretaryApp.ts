import { screen } from '@testing-library/react-native';
import type { Schemas } from '../src/api/schemas';
import { renderSignedInApp } from './renderApp';
import { pressControl } from './screenActions';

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

/** Renders the app on Admin Reports, with `buildOverview(overview)` as the response. */
export async function openAdminReports(overview: Partial<Overview> = {}) {
  const app = await renderSignedInApp({ member: { role: 'secretary' } });
  app.server.interceptRoute('GET /admin/reports', () => Response.json(buildOverview(overview)));
  app.server.interceptRoute('GET /admin/reports/trend', () => Response.json([]));
  app.server.interceptRoute('GET /admin/members', () => Response.json([]));
  await pressControl('tab', 'Secretary');
  await screen.findByText('Totals and trend');

  return app;
}
