import { chooseOption, waitForChart } from '../e2e/support/actions';
import { createMemberWithLog } from '../e2e/support/activity';
import { openSection, pressButton } from '../e2e/support/fixtures';
import { test } from './support/fixtures';
import { inspectScene } from './support/inspectScene';

test("a regular's history", async ({ openPhone, sample }) => {
  const phone = await openPhone(sample.regular);
  await openSection(phone, 'History');
  await waitForChart(phone);
  await inspectScene(phone, 'History/hours', 'Last 12 months');
  await phone
    .getByRole('button', { name: /^February/ })
    .first()
    .click();
  await inspectScene(phone, 'MonthDetail/locked', 'Your report');
  await pressButton(phone, 'Back');
  await pressButton(phone, /^March.*Due/);
  await inspectScene(phone, 'MonthDetail/due', 'Monthly report');
  await pressButton(phone, 'Back');
  await pressButton(phone, /^April.*In progress/);
  await inspectScene(phone, 'MonthDetail/current', 'Entries');
});

test('a day with two entries', async ({ openPhone }) => {
  const account = await createMemberWithLog('regular', [
    { date: '2026-04-02', minutes: 150, returnVisits: 2, note: 'Market square' },
    { date: '2026-04-02', minutes: 240, isCredit: true },
  ]);
  const phone = await openPhone(account);
  await openSection(phone, 'History');
  await pressButton(phone, /^April/);
  await pressButton(phone, /^Thursday 2 April/);
  await inspectScene(phone, 'MonthDetail/day-sheet', 'Add another entry');
  await phone
    .getByRole('dialog')
    .getByRole('button', { name: /Market square/ })
    .click();
  await inspectScene(phone, 'LogEntry/edit', 'Edit entry');
  await pressButton(phone, 'Delete entry');
  await inspectScene(phone, 'MonthDetail/undo-toast', 'Entry deleted');
});

test('a publisher who logs no hours', async ({ openPhone }) => {
  const entry = { date: '2026-03-07', minutes: 0, returnVisits: 1 };
  const phone = await openPhone(await createMemberWithLog('publisher', [entry]));
  await openSection(phone, 'History');
  await inspectScene(phone, 'History/participation', 'Months you took part');
  await pressButton(phone, 'Open an earlier month');
  await inspectScene(phone, 'History/month-sheet', 'Choose a month');
  await chooseOption(phone, 'January 2026');
  await inspectScene(phone, 'MonthDetail/empty', 'Tap a day to log it.');
});
