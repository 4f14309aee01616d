import { createCongregation } from '../devServer/devApi';
import { chooseOption } from '../e2e/support/actions';
import { createMemberWithLog } from '../e2e/support/activity';
import {
  expect,
  getVisibleText,
  openSection,
  pressButton,
  setPhoneTime,
} from '../e2e/support/fixtures';
import { closeSheet } from './support/actions';
import { test } from './support/fixtures';
import { inspectScene } from './support/inspectScene';

test("a regular's month, timer and year", async ({ openPhone, sample }) => {
  const phone = await openPhone(sample.regular);
  await inspectScene(phone, 'Home/regular', 'Up next');
  await pressButton(phone, /^Service year/);
  await inspectScene(phone, 'ServiceYear/full', 'Month by month');
  await pressButton(phone, 'Back');
  await pressButton(phone, 'Timer');
  await pressButton(phone, 'Stop');
  await inspectScene(phone, 'Home/short-timer-sheet', 'Not 15 minutes yet');
  await closeSheet(phone);
  await pressButton(phone, 'Resume');
  await expect(getVisibleText(phone, 'Timer running')).toBeVisible();
  await setPhoneTime(phone, '2026-04-16T10:24:36.000Z');
  await inspectScene(phone, 'Home/timer', /1:24:36/);
  await setPhoneTime(phone, '2026-04-17T07:00:00.000Z');
  await pressButton(phone, 'Stop');
  await inspectScene(phone, 'Home/overnight-timer-sheet', 'Was the timer left on?');
  await pressButton(phone, /^Log all/);
  await pressButton(phone, 'Discard the timer');
  await inspectScene(phone, 'LogEntry/discard-timer-sheet', 'Discard the timer?');
});

test('a regular who joined in March and has reached the goal', async ({ openPhone }) => {
  const entries = [1, 2, 3, 4, 6, 7, 8].map(day => ({ date: `2026-04-0${day}`, minutes: 465 }));
  const creditEntry = { date: '2026-04-09', minutes: 180, isCredit: true };
  const phone = await openPhone(await createMemberWithLog('regular', [...entries, creditEntry]));
  await inspectScene(phone, 'Home/goal-reached', 'Goal reached');
  await pressButton(phone, /^Service year/);
  await inspectScene(phone, 'ServiceYear/earlier-months', 'Earlier months');
  await pressButton(phone, 'Enter');
  await inspectScene(phone, 'ServiceYear/earlier-months-sheet', /^Enter each month’s hours/);
});

test("a publisher's month", async ({ openPhone, sample }) => {
  const phone = await openPhone(sample.publisher);
  await inspectScene(phone, 'Home/publisher', 'Up next');
  await pressButton(phone, /^Serve as an assistant/);
  await inspectScene(phone, 'Home/assistant-month-sheet', 'Your service in April');
  await phone.context().setOffline(true);
  await chooseOption(phone, /goal of 15/);
  await inspectScene(phone, 'Home/assistant-month-pending', 'Pending 1');
});

test('a new member who is offline', async ({ openPhone }) => {
  const [account] = await createCongregation([
    { displayName: 'Nina Petrova', role: 'publisher', firstReportMonth: '2026-04' },
  ]);
  const phone = await openPhone(account);
  await phone.context().setOffline(true);
  await inspectScene(phone, 'Home/empty-offline', 'Log your first activity');
  await openSection(phone, 'History');
  await inspectScene(phone, 'History/empty', 'Your history starts here');
  await openSection(phone, 'Visits');
  await inspectScene(phone, 'ReturnVisits/empty', 'No return visits yet');
  await openSection(phone, 'Meetings');
  await inspectScene(phone, 'Meetings/empty', 'No talks planned yet');
  await openSection(phone, 'Past');
  await inspectScene(phone, 'Meetings/past-empty', 'No past talks');
});
