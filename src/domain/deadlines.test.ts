import { buildCongregation } from '../../test/builders';
import {
  countDaysLeft,
  getDeadlineDate,
  getLatestOpenMonth,
  getNextDueMonth,
  isPastDeadline,
  isReportOpen,
} from './deadlines';

const congregation = buildCongregation({ deadlineDay: 20, timezone: 'America/New_York' });

test("December's deadline falls in the next year", () => {
  expect(getDeadlineDate('2026-12', congregation)).toBe('2027-01-20');
});

test.each([
  ['2026-04-20', '2026-03'],
  ['2026-04-21', '2026-04'],
])('on %s the next deadline is that of %s', (date, expected) => {
  expect(getNextDueMonth(congregation, date)).toBe(expected);
});

test('the deadline includes the whole minute 23:59', () => {
  expect(isPastDeadline('2026-03', congregation, new Date('2026-04-21T03:59:30Z'))).toBe(false);
});

test("a report is late from midnight in the congregation's time zone", () => {
  expect(isPastDeadline('2026-03', congregation, new Date('2026-04-21T04:00:00Z'))).toBe(true);
});

test("a report is not open before the month's last day in the congregation's time zone", () => {
  expect(isReportOpen('2026-01', congregation, new Date('2026-01-31T04:59:59Z'))).toBe(false);
});

test("a report opens on the month's last day", () => {
  expect(isReportOpen('2026-01', congregation, new Date('2026-01-31T05:00:00Z'))).toBe(true);
});

test.each([
  ['2026-03-01', 19],
  ['2026-03-20', 0],
  ['2026-03-21', -1],
])("on %s February's report has %i days left", (date, expected) => {
  expect(countDaysLeft('2026-02', congregation, date)).toBe(expected);
});

test.each([
  ['2026-03-30', '2026-02'],
  ['2026-03-31', '2026-03'],
])('on %s the latest open month is %s', (date, expected) => {
  expect(getLatestOpenMonth(date)).toBe(expected);
});
