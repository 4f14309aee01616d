import { openLink } from '../e2e/support/actions';
import { openSection, pressButton } from '../e2e/support/fixtures';
import { test } from './support/fixtures';
import { inspectScene } from './support/inspectScene';
import { LONG_NAME, createAccountWithLongText } from './support/longText';

test("long text on a member's screens", async ({ openPhone }) => {
  const phone = await openPhone(await createAccountWithLongText());
  await inspectScene(phone, 'Home/long-text', LONG_NAME);
  await pressButton(phone, 'Settings');
  await pressButton(phone, /^Account/);
  await inspectScene(phone, 'Account/long-text', 'Change password');
  await openLink(phone, 'sheaf://report/2026-03');
  await inspectScene(phone, 'Report/long-text', 'Submit report');
  await openLink(phone, 'sheaf://visits');
  await inspectScene(phone, 'ReturnVisits/long-text', LONG_NAME);
  await pressButton(phone, /^María/);
  await inspectScene(phone, 'ContactDetail/long-text', 'Topics covered');
  await pressButton(phone, 'Back');
  await openSection(phone, 'History');
  await pressButton(phone, /^April/);
  await inspectScene(phone, 'MonthDetail/long-text', 'Entries');
});

test("long text on a secretary's screens", async ({ openPhone }) => {
  const phone = await openPhone(await createAccountWithLongText());
  await openSection(phone, 'Meetings');
  await inspectScene(phone, 'Meetings/long-text', 'Shown in New York time');
  await openSection(phone, 'Secretary');
  await inspectScene(phone, 'Secretary/reports-long-text', LONG_NAME);
  await pressButton(phone, /^Enter a report for/);
  await inspectScene(phone, 'PaperReport/long-text', 'Handed in on');
  await pressButton(phone, 'Close');
  await openSection(phone, 'Members');
  await inspectScene(phone, 'Secretary/members-long-text', 'You');
  await pressButton(phone, /^María/);
  await inspectScene(phone, 'MemberDetail/long-text', 'Member record');
});
