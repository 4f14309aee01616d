import { createCongregation } from '../devServer/devApi';
import { chooseFile } from '../e2e/support/actions';
import { openSection, pressButton } from '../e2e/support/fixtures';
import { createSecretaryAndPublisher } from '../e2e/support/meetings';
import { openMembers } from '../e2e/support/secretary';
import { closeSheet } from './support/actions';
import { test } from './support/fixtures';
import { inspectScene } from './support/inspectScene';

const MEMBER_FILE_LINES = [
  'Name,E-mail,Role',
  'Amara Nwosu,amara@example.org,Regular',
  'Colin Reed,,Publisher',
  'Dora Field,dora at home,Publisher',
  'David Whitlock,,Publisher',
];

test('managing members', async ({ openPhone, sample }) => {
  const phone = await openPhone(sample.secretary);
  await openMembers(phone);
  await inspectScene(phone, 'Secretary/members', 'Ben Castillo');
  await pressButton(phone, /^Ben Castillo/);
  await inspectScene(phone, 'MemberDetail/invited', 'Not signed in yet');
  await pressButton(phone, 'Remove from congregation');
  await inspectScene(phone, 'MemberDetail/remove-sheet', 'Keep this member');
  await closeSheet(phone);
  await pressButton(phone, 'Edit member');
  await inspectScene(phone, 'MemberForm/edit', 'Monthly goal');
  await pressButton(phone, 'Close');
  await pressButton(phone, 'Back');
  await openSection(phone, 'Reports');
  await phone.context().setOffline(true);
  await openSection(phone, 'Members');
  await inspectScene(phone, 'Secretary/members-offline', 'This may be out of date');
});

test('a removed member', async ({ openPhone }) => {
  const [secretary] = await createSecretaryAndPublisher();
  const phone = await openPhone(secretary);
  await openMembers(phone);
  await pressButton(phone, /^Luis Ferreira/);
  await pressButton(phone, 'Remove from congregation');
  await pressButton(phone, 'Remove');
  await inspectScene(phone, 'MemberDetail/removed', 'No longer has access');
  await pressButton(phone, 'Delete their data');
  await inspectScene(phone, 'MemberDetail/delete-sheet', 'Keep their data');
});

test('setting up a congregation', async ({ openPhone }) => {
  const [secretary] = await createCongregation([
    { displayName: 'David Whitlock', role: 'secretary' },
  ]);
  const phone = await openPhone(secretary);
  await openMembers(phone);
  await inspectScene(phone, 'Secretary/members-empty', 'Invite your congregation');
  await pressButton(phone, 'Add a member');
  await pressButton(phone, 'Add member');
  await inspectScene(phone, 'MemberForm/invalid', 'Enter a name.');
  await pressButton(phone, 'Close');
  await pressButton(phone, /^Riverside/);
  await inspectScene(phone, 'CongregationSettings/default', 'Share the code');
  await pressButton(phone, /^Time zone/);
  await inspectScene(phone, 'CongregationSettings/time-zone-sheet', 'Abidjan');
});

test('importing and exporting', async ({ openPhone }) => {
  const [secretary] = await createSecretaryAndPublisher();
  const phone = await openPhone(secretary);
  await openMembers(phone);
  await pressButton(phone, 'Import and export');
  await inspectScene(phone, 'Secretary/menu-sheet', 'Export records');
  await pressButton(phone, 'Export records');
  await inspectScene(phone, 'Secretary/export-sheet', 'Export as CSV');
  await closeSheet(phone);
  await pressButton(phone, 'Import and export');
  await pressButton(phone, 'Import members');
  await inspectScene(phone, 'MemberImport/empty', 'Bring your list with you');
  const buffer = Buffer.from(MEMBER_FILE_LINES.join('\n'));
  await chooseFile(phone, 'Choose a CSV file', {
    name: 'members.csv',
    mimeType: 'text/csv',
    buffer,
  });
  await inspectScene(phone, 'MemberImport/preview', 'Columns used');
});
