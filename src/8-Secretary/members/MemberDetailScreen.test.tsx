import { screen } from '@testing-library/react-native';
import { buildAdminMember, openMembers } from '../../../test/adminMembers';
import { pressButton, pressControl } from '../../../test/screenActions';
import { buildErrorResponse } from '../../../test/server/routes';
import type { AdminMember } from '../../domain/records';

const ben = buildAdminMember({ displayName: 'Ben Castillo' });
const MEMBER_PATH = `/admin/members/${ben.id}`;

async function openBen(overrides: Partial<AdminMember> = {}) {
  const app = await openMembers([{ ...ben, ...overrides }]);
  if (overrides.active === false) {
    await pressControl('radio', 'Removed');
  }
  await pressButton(/Ben Castillo/);
  return app;
}

test('resends an invitation that was not sent', async () => {
  const { stubMemberRoute } = await openBen({ accessStatus: 'invitation_unsent' });
  stubMemberRoute(`POST ${MEMBER_PATH}/invitation`, { ...ben, accessStatus: 'invited' });

  await pressButton('Resend');

  expect(await screen.findByText('Not signed in yet')).toBeOnTheScreen();
});

test('removes a member after confirmation', async () => {
  const { stubMemberRoute } = await openBen();
  stubMemberRoute(`DELETE ${MEMBER_PATH}`, { ...ben, active: false });

  await pressButton('Remove from congregation');
  await pressButton('Remove');

  expect(await screen.findByText('No longer has access')).toBeOnTheScreen();
});

test('explains why the last secretary cannot be removed', async () => {
  const { server } = await openBen({ role: 'secretary' });
  server.interceptRoute(`DELETE ${MEMBER_PATH}`, () => buildErrorResponse(409, 'last_secretary'));

  await pressButton('Remove from congregation');
  await pressButton('Remove');

  expect(await screen.findByText(/needs a secretary/)).toBeOnTheScreen();
});

test('restores a removed member', async () => {
  const { stubMemberRoute } = await openBen({ active: false });
  const bodies = stubMemberRoute(`PATCH ${MEMBER_PATH}`, ben);

  await pressButton('Restore');

  await screen.findByText('Ben Castillo restored');
  expect(bodies).toEqual([{ active: true }]);
});

test('files a deletion request for a member on paper', async () => {
  const { server } = await openBen({ accessStatus: 'paper', email: null });
  server.interceptRoute(`POST ${MEMBER_PATH}/deletion-request`, () =>
    Response.json({ status: 'open' }),
  );

  await pressButton('Delete their data');
  await pressButton('Delete data');

  expect(await screen.findByText('Deletion requested')).toBeOnTheScreen();
});

test('offers no deletion for a member who can ask for it in the app', async () => {
  await openBen();

  expect(screen.getByText('Remove from congregation')).toBeOnTheScreen();
  expect(screen.queryByText('Delete their data')).toBeNull();
});

test('shows the month in which each role starts or ends', async () => {
  await openBen({
    roleHistory: [
      { fromMonth: '2025-01', reportingRole: 'publisher', monthlyGoalHours: null },
      { fromMonth: '2026-09', reportingRole: 'regular', monthlyGoalHours: 50 },
    ],
  });

  expect(screen.getByText('Until August 2026')).toBeOnTheScreen();
  expect(screen.getByText('From September 2026')).toBeOnTheScreen();
});
