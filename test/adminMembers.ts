import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import type { AdminMember } from '../src/domain/records';
import { buildMember } from './builders';
import { renderSignedInApp } from './renderApp';
import { pressControl } from './screenActions';

export function buildAdminMember(overrides: Partial<AdminMember> = {}): AdminMember {
  return {
    accessStatus: 'joined',
    ...buildMember({ id: randomUUID(), role: 'publisher', ...overrides }),
  };
}

/** Opens Members as the secretary Ruth Okafor, whom the server lists after `otherMembers`. */
export async function openMembers(otherMembers: AdminMember[] = []) {
  const app = await renderSignedInApp({ member: { role: 'secretary' } });
  let members = [...otherMembers, buildAdminMember(app.server.member)];
  app.server.interceptRoute('GET /admin/members', () => Response.json(members));

  /** Makes `route` store and respond with `result`. Returns the bodies of its requests. */
  function stubMemberRoute(route: string, result: AdminMember) {
    return app.server.recordRequestBodies(route, () => {
      members = [result, ...members.filter(member => member.id !== result.id)];
      return Response.json(result);
    });
  }

  await pressControl('tab', 'Secretary');
  await pressControl('tab', 'Members');
  await screen.findByText('You');
  return { ...app, stubMemberRoute };
}
