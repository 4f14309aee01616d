import { randomUUID } from 'node:crypto';
import { createCongregation, listMail } from '../devServer/devApi';
import { expect, expectSynced, getVisibleText, pressButton, test } from './support/fixtures';
import { openMembers } from './support/secretary';

const DAVID = { displayName: 'David Whitlock', role: 'secretary' } as const;
const RUTH = { displayName: 'Ruth Okafor', role: 'publisher' } as const;

test('an invited member signs in with the mailed code and shows as joined', async ({
  openPhone,
}) => {
  const email = `${randomUUID()}@example.org`;
  const [secretary] = await createCongregation([DAVID]);
  const secretaryPhone = await openPhone(secretary);
  await openMembers(secretaryPhone);
  await pressButton(secretaryPhone, 'Add a member');
  await secretaryPhone.getByLabel('Name', { exact: true }).fill('Ben Castillo');
  await secretaryPhone.getByLabel('E-mail', { exact: true }).fill(email);
  await pressButton(secretaryPhone, 'Send invitation');
  await expect(getVisibleText(secretaryPhone, 'Invited')).toBeVisible();

  const [invitation] = await listMail(email);
  const memberPhone = await openPhone();
  await pressButton(memberPhone, 'I have a sign-in code');
  await memberPhone
    .getByRole('textbox', { name: 'Sign-in code' })
    .fill(invitation!.text.match(/#(\S+)/)![1]!);
  await pressButton(memberPhone, 'Sign in with code');

  await expectSynced(memberPhone);
  await expect(getVisibleText(secretaryPhone, 'Invited')).toBeHidden();
});

test("a new role reaches the member's open phone", async ({ openPhone }) => {
  const [secretary, member] = await createCongregation([DAVID, RUTH]);
  const memberPhone = await openPhone(member);
  const secretaryPhone = await openPhone(secretary);
  await openMembers(secretaryPhone);
  await pressButton(secretaryPhone, /Ruth Okafor/);
  await pressButton(secretaryPhone, 'Edit member');

  await secretaryPhone.getByRole('radio', { name: /^Secretary/ }).click();
  await pressButton(secretaryPhone, 'Save');

  await expect(memberPhone.getByRole('tab', { name: 'Secretary' })).toBeVisible();
});

test('a removed member loses access until they are restored', async ({ openPhone }) => {
  const [secretary, member] = await createCongregation([DAVID, RUTH]);
  const memberPhone = await openPhone(member);
  const secretaryPhone = await openPhone(secretary);
  await openMembers(secretaryPhone);
  await pressButton(secretaryPhone, /Ruth Okafor/);

  await pressButton(secretaryPhone, 'Remove from congregation');
  await pressButton(secretaryPhone, 'Remove');
  await expect(getVisibleText(memberPhone, 'Ask your secretary for access')).toBeVisible();

  await pressButton(secretaryPhone, 'Restore');
  await expect(getVisibleText(secretaryPhone, 'Ruth Okafor restored')).toBeVisible();
  await memberPhone.reload();
  await expectSynced(memberPhone);
});

test('the secretary changes the deadline day and the time zone', async ({ openPhone }) => {
  const [secretary] = await createCongregation([DAVID]);
  const phone = await openPhone(secretary);
  await openMembers(phone);
  await pressButton(phone, /^Riverside/);

  await phone.getByRole('textbox', { name: 'Deadline day' }).fill('6');
  await pressButton(phone, 'Time zone: New York');
  await phone.getByLabel('Search for a city').fill('london');
  await phone.getByRole('radio', { name: /London/ }).click();
  await pressButton(phone, 'Save');

  await expect(getVisibleText(phone, 'Reports due on day 6 · London time')).toBeVisible();
});
