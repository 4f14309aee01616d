import { screen } from '@testing-library/react-native';
import { buildAdminMember, openMembers } from '../../../test/adminMembers';
import { pressButton, pressControl, typeInto } from '../../../test/screenActions';

const members = [
  buildAdminMember({
    displayName: 'Agnes Holt',
    groupName: 'Group 10',
    accessStatus: 'paper',
    email: null,
  }),
  buildAdminMember({
    displayName: 'Ben Holt',
    groupName: 'Group 2',
    accessStatus: 'invitation_unsent',
  }),
  buildAdminMember({ displayName: 'Émile Holt', groupName: 'Group 2', role: 'regular' }),
  buildAdminMember({ displayName: 'Sara Holt', role: 'secretary', reportingRole: 'regular' }),
  buildAdminMember({ displayName: 'Zoe Holt', groupName: 'Group 3', active: false }),
];

function listNames() {
  return screen.queryAllByText(/ Holt$/).map(name => name.props.children);
}

test('leaves removed members out by default', async () => {
  await openMembers(members);

  expect(listNames()).toEqual(['Agnes Holt', 'Ben Holt', 'Émile Holt', 'Sara Holt']);
});

test('searches without regard to case and accents', async () => {
  await openMembers(members);

  await typeInto('Search 5 members', 'emile');

  expect(listNames()).toEqual(['Émile Holt']);
});

test.each([
  ['Publishers', ['Agnes Holt', 'Ben Holt']],
  ['Regulars', ['Émile Holt', 'Sara Holt']],
  ['Removed', ['Zoe Holt']],
  ['Group 2', ['Ben Holt', 'Émile Holt']],
])('the filter %s lists %j', async (name, expected) => {
  await openMembers(members);

  await pressControl('radio', name);

  expect(listNames()).toEqual(expected);
});

test('offers the groups of active members in numeric order', async () => {
  await openMembers(members);

  const groups = screen.getAllByText(/^Group \d+$/).map(group => group.props.children);

  expect(groups).toEqual(['Group 2', 'Group 10']);
});

test('leads from the unsent invitations to their members', async () => {
  await openMembers(members);

  await pressButton('Show');

  expect(screen.getByText('1 invitation not sent')).toBeOnTheScreen();
  expect(listNames()).toEqual(['Ben Holt']);
});

test('offers to clear a search that matches nobody', async () => {
  await openMembers(members);
  await typeInto('Search 5 members', 'nobody');

  await pressButton('Show everyone');

  expect(listNames()).toHaveLength(4);
});

test('prompts the only member to invite the others', async () => {
  await openMembers();

  expect(screen.getByText('Invite your congregation')).toBeOnTheScreen();
});

test('keeps the list and says why when a refresh fails', async () => {
  const { server } = await openMembers(members);
  server.failure = { status: 500, code: 'internal_error' };

  server.broadcastMessage({ type: 'change', scope: 'admin' });

  expect(await screen.findByText(/The server has a problem/)).toBeOnTheScreen();
  expect(listNames()).toHaveLength(4);
});
