import { waitForChart } from '../e2e/support/actions';
import { openSection, pressButton } from '../e2e/support/fixtures';
import { openMembers } from '../e2e/support/secretary';
import { closeSheet, suspendRequests } from './support/actions';
import { test } from './support/fixtures';
import { inspectScene } from './support/inspectScene';

test('collecting reports', async ({ openPhone, sample }) => {
  const phone = await openPhone(sample.secretary);
  await openSection(phone, 'Secretary');
  await inspectScene(phone, 'Secretary/reports', 'Agnes Holt');
  await pressButton(phone, /^Remind/);
  await inspectScene(phone, 'Secretary/reminder-sheet', /^Reminders go by/);
  await closeSheet(phone);
  await pressButton(phone, 'Enter a report for Agnes Holt');
  await inspectScene(phone, 'PaperReport/new', 'Save and next');
  await pressButton(phone, 'Close');
  await pressButton(phone, 'Next month');
  await inspectScene(phone, 'Secretary/reports-not-open', 'Not open yet');
  await pressButton(phone, 'Previous month');
  await pressButton(phone, 'Previous month');
  await inspectScene(phone, 'Secretary/reports-complete', 'Every report is in.');
  await pressButton(phone, /^Agnes Holt/);
  await inspectScene(phone, 'PaperReport/locked', /^This report is in the totals/);
});

test('totals', async ({ openPhone, sample }) => {
  const phone = await openPhone(sample.secretary);
  await openSection(phone, 'Secretary');
  await pressButton(phone, /^Totals and trend/);
  await waitForChart(phone);
  await inspectScene(phone, 'Totals/open', 'Last 12 months');
  await pressButton(phone, 'Mark totals as sent');
  await inspectScene(phone, 'Totals/close-sheet', 'Close the month');
  await closeSheet(phone);
  await pressButton(phone, 'Back');
  await pressButton(phone, 'Previous month');
  await pressButton(phone, /^Totals and trend.*Sent/);
  await waitForChart(phone);
  await inspectScene(phone, 'Totals/closed', /^Marked as sent/);
  await pressButton(phone, 'Reopen the month');
  await inspectScene(phone, 'Totals/reopen-sheet', 'Keep it closed');
});

test("a member's record", async ({ openPhone, sample }) => {
  const phone = await openPhone(sample.secretary);
  await openMembers(phone);
  await pressButton(phone, /^Bernard Quill/);
  await pressButton(phone, /^Member record/);
  await inspectScene(phone, 'MemberRecord/full', 'September');
  await pressButton(phone, /^March/);
  await pressButton(phone, 'Remove this report');
  await inspectScene(phone, 'PaperReport/remove-sheet', 'Remove this report?');
});

test('a server that does not answer', async ({ openPhone, sample }) => {
  const phone = await openPhone(sample.secretary);
  const failRequests = await suspendRequests(phone, /\/admin\//);
  await phone.reload();
  await openSection(phone, 'Secretary');
  await inspectScene(phone, 'Secretary/reports-loading', 'March 2026');
  failRequests();
  await inspectScene(phone, 'Secretary/reports-error', 'This didn’t load');
  await openSection(phone, 'Members');
  await inspectScene(phone, 'Secretary/members-error', 'This didn’t load');
});
