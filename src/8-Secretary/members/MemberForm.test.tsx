import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { buildAdminMember, openMembers } from '../../../test/adminMembers';
import { pressButton, pressControl, typeInto } from '../../../test/screenActions';
import { buildErrorResponse } from '../../../test/server/routes';

const ben = buildAdminMember({ displayName: 'Ben Castillo', email: 'ben@example.org' });
const CREATE_ROUTE = 'POST /admin/members';
const UPDATE_ROUTE = `PATCH /admin/members/${ben.id}`;

async function startAddingBen(email = '') {
  const app = await openMembers([buildAdminMember({ displayName: 'Anna', groupName: 'North' })]);
  await pressButton('Add a member');
  await typeInto('Name', ' Ben Castillo ');
  await typeInto('E-mail', email);
  return app;
}

async function startEditing(name: RegExp, member = ben) {
  const app = await openMembers([member]);
  await pressButton(name);
  await pressButton('Edit member');
  return app;
}

test('invites a member with the chosen role, its goal and a suggested group', async () => {
  const { stubMemberRoute } = await startAddingBen('ben@example.org');
  const bodies = stubMemberRoute(CREATE_ROUTE, { ...ben, accessStatus: 'invited' });
  await pressControl('radio', /^Assistant/);
  await pressControl('radio', 'North');

  await pressButton('Send invitation');

  await screen.findByText('Invitation sent to ben@example.org');
  expect(bodies).toEqual([
    {
      displayName: 'Ben Castillo',
      email: 'ben@example.org',
      role: 'assistant',
      reportingRole: 'assistant',
      monthlyGoalHours: 30,
      firstReportMonth: '2026-03',
      groupName: 'North',
    },
  ]);
});

test('adds a member on paper when the address is empty', async () => {
  const { stubMemberRoute } = await startAddingBen();
  const bodies = stubMemberRoute(CREATE_ROUTE, { ...ben, email: null, accessStatus: 'paper' });

  await pressButton('Add member');

  await screen.findByText('On paper');
  expect(bodies).toMatchObject([{ email: null }]);
});

test('says so when the member is saved but the invitation is not sent', async () => {
  const { stubMemberRoute } = await startAddingBen('ben@example.org');
  stubMemberRoute(CREATE_ROUTE, { ...ben, accessStatus: 'invitation_unsent' });

  await pressButton('Send invitation');

  expect(await screen.findByText(/saved, but the invitation wasn’t sent/)).toBeOnTheScreen();
});

test('does not send a malformed address', async () => {
  const { server } = await startAddingBen('ben@example');

  await pressButton('Send invitation');

  expect(await screen.findByText(/Enter an e-mail address/)).toBeOnTheScreen();
  expect(server.requestLog).not.toContain(CREATE_ROUTE);
});

test('keeps the form when the server refuses it', async () => {
  const { server } = await startAddingBen('ben@example.org');
  server.interceptRoute(CREATE_ROUTE, () => buildErrorResponse(409, 'email_in_use'));

  await pressButton('Send invitation');

  expect(await screen.findByText(/Another member has this e-mail address/)).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('ben@example.org');
});

test('asks before discarding what was typed', async () => {
  await startAddingBen();

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('sends only the edited fields', async () => {
  const { stubMemberRoute } = await startEditing(/Ben Castillo/);
  const bodies = stubMemberRoute(UPDATE_ROUTE, { ...ben, displayName: 'Benito' });
  await typeInto('Name', 'Benito');

  await pressButton('Save');

  await screen.findByRole('heading', { name: 'Benito' });
  expect(bodies).toEqual([{ displayName: 'Benito' }]);
});

test('applies a new role and its goal from the chosen month', async () => {
  const { stubMemberRoute } = await startEditing(/Ben Castillo/);
  const bodies = stubMemberRoute(UPDATE_ROUTE, ben);
  await pressControl('radio', /^Regular/);
  await pressButton('Change applies from: April 2026');
  await pressControl('radio', 'September 2026');

  await pressButton('Save');

  await screen.findByText('Changes saved');
  expect(bodies).toEqual([
    { role: 'regular', reportingRole: 'regular', monthlyGoalHours: 50, fromMonth: '2026-09' },
  ]);
});

test('keeps the month of a planned change when its goal is edited', async () => {
  const roleHistory = [
    ...ben.roleHistory,
    { fromMonth: '2026-09', reportingRole: 'regular' as const, monthlyGoalHours: 50 },
  ];
  await startEditing(/Ben/, buildAdminMember({ displayName: 'Ben', role: 'regular', roleHistory }));

  await typeInto('Monthly goal', '40');

  expect(screen.getByLabelText('Change applies from: September 2026')).toBeOnTheScreen();
});

test('keeps the reporting role and goal of a regular who becomes secretary', async () => {
  const regular = buildAdminMember({
    id: ben.id,
    displayName: 'Ben',
    role: 'regular',
    monthlyGoalHours: 40,
  });
  const { stubMemberRoute } = await startEditing(/Ben/, regular);
  const bodies = stubMemberRoute(UPDATE_ROUTE, regular);
  await pressControl('radio', /^Secretary/);

  await pressButton('Save');

  await screen.findByText('Changes saved');
  expect(bodies).toEqual([{ role: 'secretary' }]);
});

test("prefills the goal from a secretary's reporting role", async () => {
  await startEditing(/Ruth Okafor/);

  await userEvent.press(screen.getByLabelText('Regular'));

  expect(screen.getByLabelText('Monthly goal')).toHaveDisplayValue('50');
});

test('offers no address field once the member has signed in', async () => {
  await startEditing(/Ben Castillo/);

  expect(screen.getByText(/address can’t be changed/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('E-mail')).toBeNull();
});

test('a secretary who steps down loses the Secretary section', async () => {
  const { server, stubMemberRoute } = await startEditing(/Ruth Okafor/);
  await pressControl('radio', /Reports whether they took part/);
  server.member = { ...server.member, role: 'publisher' };
  stubMemberRoute(`PATCH /admin/members/${server.member.id}`, buildAdminMember(server.member));

  await pressButton('Save');

  await screen.findByRole('tab', { name: 'Home' });
  await waitFor(() => expect(screen.queryByRole('tab', { name: 'Secretary' })).toBeNull());
});
