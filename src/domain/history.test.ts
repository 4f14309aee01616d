import { buildMember, buildMonthSetting } from '../../test/builders';
import { buildEntryTotals, buildStoredReport, buildSummaryInput } from '../../test/summaryBuilders';
import { summarizeRecentMonths } from './history';
import type { SummaryInput } from './monthSummary';

/** Today is 14 April 2026, and the member reports from March on. */
function summarizeInput(overrides: Partial<SummaryInput>) {
  return summarizeRecentMonths(buildSummaryInput(overrides));
}

test('leaves out the same month of the previous year', () => {
  const entryTotals = [buildEntryTotals('2025-04', '3:00'), buildEntryTotals('2025-05', '2:00')];
  expect(summarizeInput({ entryTotals }).totalMinutes).toBe(120);
});

test('counts carried minutes once', () => {
  const entryTotals = [buildEntryTotals('2026-03', '10:45'), buildEntryTotals('2026-04', '1:15')];
  expect(summarizeInput({ entryTotals }).totalMinutes).toBe(12 * 60);
});

test('counts a submitted report in place of its log', () => {
  const recentMonths = summarizeInput({
    entryTotals: [buildEntryTotals('2026-03', '10:00', { returnVisits: 2 })],
    reports: [buildStoredReport({ hours: 12, prefilledHours: 10, returnVisits: 5 })],
  });
  expect(recentMonths).toMatchObject({ totalMinutes: 12 * 60, returnVisits: 5 });
});

describe('the average', () => {
  const entryTotals = [buildEntryTotals('2026-03', '10:00'), buildEntryTotals('2026-04', '2:00')];

  test('leaves out the current month and the months before joining', () => {
    expect(summarizeInput({ entryTotals }).averageMinutes).toBe(600);
  });

  test('includes an empty month that expected a report', () => {
    const member = buildMember({ firstReportMonth: '2026-02' });
    expect(summarizeInput({ entryTotals, member }).averageMinutes).toBe(300);
  });

  test('includes the current month once it is submitted', () => {
    const reports = [buildStoredReport({ month: '2026-04', hours: 2 })];
    expect(summarizeInput({ entryTotals, reports, today: '2026-04-30' }).averageMinutes).toBe(360);
  });

  test('is null during the first month', () => {
    expect(summarizeInput({ today: '2026-03-14' }).averageMinutes).toBeNull();
  });
});

test.each<[string, Partial<SummaryInput>, number]>([
  ['a report without hours', { reports: [buildStoredReport({ hours: 0 })] }, 1],
  ['a visit', { visitTotals: [{ month: '2026-03', visitCount: 1, studyCount: 0 }] }, 1],
  ['hours from before joining', { monthSettings: [buildMonthSetting({ priorHours: 40 })] }, 1],
  ['minutes that carry into April', { entryTotals: [buildEntryTotals('2026-03', '0:45')] }, 1],
  ['a report that says no', { reports: [buildStoredReport({ hours: 0, participated: false })] }, 0],
])('counts the months of participation given %s', (_, overrides, expected) => {
  expect(summarizeInput(overrides).participatedMonthCount).toBe(expected);
});
