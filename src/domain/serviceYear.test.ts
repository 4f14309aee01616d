import { buildMember, buildMonthSetting } from '../../test/builders';
import {
  buildEntryTotals,
  buildStoredReport,
  buildSummaryInput,
  parseMinutes,
} from '../../test/summaryBuilders';
import type { SummaryInput } from './monthSummary';
import { getServiceYear, summarizeServiceYear } from './serviceYear';

function summarizeYear(overrides: Partial<SummaryInput> = {}) {
  return summarizeServiceYear(buildSummaryInput(overrides), 2025);
}

const regularSinceMarch = buildMember({
  roleHistory: [
    { fromMonth: '2025-01', reportingRole: 'publisher', monthlyGoalHours: null },
    { fromMonth: '2026-03', reportingRole: 'regular', monthlyGoalHours: 50 },
  ],
});

test.each([
  ['2026-08', 2025],
  ['2026-09', 2026],
])('%s is in the service year that starts in %i', (month, expected) => {
  expect(getServiceYear(month)).toBe(expected);
});

test('a whole year as a regular has twelve monthly goals', () => {
  expect(summarizeYear().goalHours).toBe(600);
});

test('the goal covers only the months served as a regular', () => {
  expect(summarizeYear({ member: regularSinceMarch }).goalHours).toBe(300);
});

test('hours from before becoming a regular do not count', () => {
  const entryTotals = [buildEntryTotals('2026-02', '12:00'), buildEntryTotals('2026-03', '50:00')];

  expect(summarizeYear({ member: regularSinceMarch, entryTotals }).totalMinutes).toBe(50 * 60);
});

test('carried minutes count once', () => {
  const entryTotals = [buildEntryTotals('2026-03', '10:45'), buildEntryTotals('2026-04', '2:30')];

  expect(summarizeYear({ entryTotals }).totalMinutes).toBe(parseMinutes('13:15'));
});

test('40 ministry hours and 30 credit hours count as 55', () => {
  const reports = [buildStoredReport({ hours: 40, creditHours: 30 })];

  expect(summarizeYear({ reports }).totalMinutes).toBe(55 * 60);
});

test('typed-in hours count toward the year', () => {
  const monthSettings = [buildMonthSetting({ month: '2025-09', priorHours: 52 })];

  expect(summarizeYear({ monthSettings }).totalMinutes).toBe(52 * 60);
});

test('hours can be typed in for unreported months before the first report month', () => {
  const { months } = summarizeYear({
    member: buildMember({ firstReportMonth: '2025-12' }),
    reports: [buildStoredReport({ month: '2025-10' })],
  });

  expect(months.filter(month => month.acceptsPriorHours).map(({ month }) => month)).toEqual([
    '2025-09',
    '2025-11',
  ]);
});

test('the required average spreads what the complete months left over the others', () => {
  const year = summarizeYear({
    today: '2026-07-10',
    reports: [buildStoredReport({ hours: 490 })],
    entryTotals: [buildEntryTotals('2026-07', '20:00')],
  });

  expect(year).toMatchObject({ remainingMonthCount: 2, requiredMinutesPerMonth: 55 * 60 });
});

test('a year that is over requires no average', () => {
  expect(summarizeYear({ today: '2026-09-01' }).requiredMinutesPerMonth).toBeNull();
});

test('a reached goal requires no average', () => {
  const reports = [buildStoredReport({ hours: 600 })];

  expect(summarizeYear({ reports }).requiredMinutesPerMonth).toBeNull();
});
