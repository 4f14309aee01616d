import fc from 'fast-check';
import {
  buildEntryTotals,
  buildStoredReport,
  buildSummaryInput,
  parseMinutes,
} from '../../test/summaryBuilders';
import { listMonths } from './calendar';
import { type EntryTotals, summarizeMonth, summarizeMonths } from './monthSummary';
import type { Month, Report, Stored } from './records';
import { createSubmittedReport, getReportPrefill } from './reports';

test('leftover minutes carry across a year end', () => {
  const input = buildSummaryInput({
    entryTotals: [
      buildEntryTotals('2025-12', '10:45'),
      buildEntryTotals('2026-01', '9:30'),
      buildEntryTotals('2026-02', '0:45'),
    ],
  });

  expect(summarizeMonths(input, { firstMonth: '2025-12', lastMonth: '2026-02' })).toMatchObject([
    { prefilledHours: 10, carriedOutMinutes: 45 },
    { prefilledHours: 10, carriedOutMinutes: 15 },
    { prefilledHours: 1, carriedOutMinutes: 0 },
  ]);
});

test('the carry passes through an empty month', () => {
  const input = buildSummaryInput({ entryTotals: [buildEntryTotals('2026-03', '0:45')] });

  expect(summarizeMonth(input, '2026-04')).toMatchObject({
    prefilledHours: 0,
    carriedOutMinutes: 45,
  });
});

describe('with 10 h 45 min logged in March', () => {
  const entryTotals = [buildEntryTotals('2026-03', '10:45')];

  test.each([
    ['as prefilled', { hours: 10, prefilledHours: 10 }, 45],
    ['above the log', { hours: 11, prefilledHours: 10 }, 0],
    ['below the log', { hours: 8, prefilledHours: 10 }, 45],
    ['by the secretary', { hours: 8, prefilledHours: null }, 45],
  ])('hours reported %s (%j) carry %i min', (_, reportedHours, expected) => {
    const input = buildSummaryInput({ entryTotals, reports: [buildStoredReport(reportedHours)] });

    expect(summarizeMonth(input, '2026-04').carriedInMinutes).toBe(expected);
  });
});

test('minutes that arrive after their month was submitted flow into the next month', () => {
  const input = buildSummaryInput({
    entryTotals: [buildEntryTotals('2026-03', '11:15')],
    reports: [buildStoredReport({ month: '2026-03', hours: 10 })],
  });

  expect(summarizeMonth(input, '2026-04').totalMinutes).toBe(75);
});

describe('when April reported a carry that March then used itself', () => {
  const entryTotals = [buildEntryTotals('2026-03', '11:00'), buildEntryTotals('2026-04', '9:30')];
  const reports = [
    buildStoredReport({ month: '2026-03', hours: 11 }),
    buildStoredReport({ month: '2026-04', hours: 10 }),
  ];

  test('May deducts the minutes that were reported twice', () => {
    const input = buildSummaryInput({
      entryTotals: [...entryTotals, buildEntryTotals('2026-05', '2:00')],
      reports,
    });

    expect(summarizeMonth(input, '2026-05')).toMatchObject({
      totalMinutes: parseMinutes('1:30'),
      deductedMinutes: 30,
    });
  });

  test('an empty May shows no negative figure', () => {
    expect(summarizeMonth(buildSummaryInput({ entryTotals, reports }), '2026-05')).toMatchObject({
      totalMinutes: 0,
      prefilledHours: 0,
      carriedInMinutes: 0,
      carriedOutMinutes: 0,
    });
  });
});

describe('for any log submitted as prefilled', () => {
  const months = listMonths('2025-09', '2026-08');
  const parameters = { seed: 20260901, numRuns: 300 };
  const now = new Date('2026-09-05T12:00:00Z');
  const minutesArbitrary = fc.nat(400).map(stepCount => stepCount * 15);
  const logArbitrary = fc
    .uniqueArray(
      fc.record({
        month: fc.constantFrom(...months),
        loggedMinutes: minutesArbitrary,
        creditMinutes: minutesArbitrary,
      }),
      { selector: totals => totals.month },
    )
    .map(log => log.map(totals => buildEntryTotals(totals.month, '0:00', totals)));

  function submitAsPrefilled(entryTotals: EntryTotals[], submissionOrder: Month[]) {
    const reports: Stored<Report>[] = [];
    for (const month of submissionOrder) {
      const input = buildSummaryInput({ entryTotals, reports });
      const summary = summarizeMonth(input, month);
      const report = createSubmittedReport(
        summary,
        getReportPrefill(summary),
        input.congregation,
        now,
      );
      reports.push(buildStoredReport(report));
    }
    return reports;
  }

  const sumReportedMinutes = (reports: Report[]) =>
    reports.reduce((sum, report) => sum + report.hours * 60, 0);
  const sumLoggedMinutes = (log: EntryTotals[]) =>
    log.reduce((sum, totals) => sum + totals.loggedMinutes, 0);

  test('reported hours plus the last carry equal the ministry minutes logged', () => {
    const orderArbitrary = fc.shuffledSubarray(months, { minLength: months.length });

    fc.assert(
      fc.property(logArbitrary, orderArbitrary, (entryTotals, submissionOrder) => {
        const reports = submitAsPrefilled(entryTotals, submissionOrder);
        const august = summarizeMonth(buildSummaryInput({ entryTotals, reports }), '2026-08');

        expect(sumReportedMinutes(reports) + august.carriedOutMinutes).toBe(
          sumLoggedMinutes(entryTotals),
        );
      }),
      parameters,
    );
  });

  test('the next month makes up for any later change to the log', () => {
    // September holds more than a whole generated year, so that it can absorb any deduction.
    const september = buildEntryTotals('2026-09', '1200:00');

    fc.assert(
      fc.property(logArbitrary, logArbitrary, (originalLog, changedLog) => {
        const reports = submitAsPrefilled(originalLog, months);
        const entryTotals = [...changedLog, september];
        const { totalMinutes } = summarizeMonth(
          buildSummaryInput({ entryTotals, reports }),
          '2026-09',
        );

        expect(sumReportedMinutes(reports) + totalMinutes).toBe(sumLoggedMinutes(entryTotals));
      }),
      parameters,
    );
  });
});
