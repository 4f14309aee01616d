import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import type { AdminMember } from '../src/domain/records';
import { buildMember } from './builders';
import { renderSignedInApp } from './renderApp';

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

  /** Makes `route` store and answer `result`. Returns the bodies of the requests that it gets. */
  function stubMemberRoute(route: string, result: AdminMember) {
    const bodies: unknown[] = [];
    app.server.interceptRoute(route, async request => {
      bodies.push(JSON.parse((await request.text()) || 'null'));
      members = [result, ...members.filter(member => member.id !== result.id)];
      return Response.json(result);
    });
    return bodies;
  }

  await app.user.press(screen.getByRole('tab', { name: 'Secretary' }));
  await app.user.press(await screen.findByRole('tab', { name: 'Members' }));
  await screen.findByText('You');
  return { ...app, stubMemberRoute };
}
