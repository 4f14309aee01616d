import { buildMember, buildMonthSetting } from '../../test/builders';
import {
  buildEntryTotals,
  buildStoredReport,
  buildSummaryInput,
  parseMinutes,
} from '../../test/summaryBuilders';
import {
  doesLogDifferFromReport,
  getHomeReportMonth,
  summarizeMonth,
  summarizeMonths,
} from './monthSummary';

describe('the history', () => {
  test('runs from the first report month to the current month', () => {
    const input = buildSummaryInput({
      member: buildMember({ firstReportMonth: '2026-02' }),
      today: '2026-04-14',
    });

    expect(summarizeMonths(input).map(summary => summary.month)).toEqual([
      '2026-02',
      '2026-03',
      '2026-04',
    ]);
  });

  test('starts at an entry that precedes the first report month', () => {
    const input = buildSummaryInput({ entryTotals: [buildEntryTotals('2025-11', '3:00')] });

    expect(summarizeMonths(input)[0]?.month).toBe('2025-11');
  });

  test('keeps an entry of 1 March in March on a phone where it is still February', () => {
    const input = buildSummaryInput({
      entryTotals: [buildEntryTotals('2026-03', '2:00')],
      today: '2026-02-28',
    });

    expect(summarizeMonths(input)).toMatchObject([
      { month: '2026-02', totalMinutes: 0 },
      { month: '2026-03', totalMinutes: 120 },
    ]);
  });

  test('keeps the same month of two years apart', () => {
    const input = buildSummaryInput({
      entryTotals: [buildEntryTotals('2025-11', '3:00'), buildEntryTotals('2026-11', '2:00')],
    });

    expect(summarizeMonth(input, '2026-11').totalMinutes).toBe(120);
  });
});

describe('counted minutes', () => {
  const entryTotals = [buildEntryTotals('2026-03', '10:45'), buildEntryTotals('2026-04', '2:30')];

  test('are the reported hours in a submitted month', () => {
    const reports = [buildStoredReport({ month: '2026-03', hours: 12, prefilledHours: 10 })];

    expect(
      summarizeMonth(buildSummaryInput({ entryTotals, reports }), '2026-03').countedMinutes,
    ).toBe(parseMinutes('12:00'));
  });

  test('are the prefilled hours in an unsubmitted past month', () => {
    expect(summarizeMonth(buildSummaryInput({ entryTotals }), '2026-03').countedMinutes).toBe(
      parseMinutes('10:00'),
    );
  });

  test('include the carry in the current month', () => {
    expect(summarizeMonth(buildSummaryInput({ entryTotals }), '2026-04').countedMinutes).toBe(
      parseMinutes('3:15'),
    );
  });

  test('leave the carry out of a future month', () => {
    expect(summarizeMonth(buildSummaryInput({ entryTotals }), '2026-05').countedMinutes).toBe(0);
  });

  test('are the typed-in hours in a month before joining', () => {
    const monthSettings = [buildMonthSetting({ month: '2025-10', priorHours: 48 })];

    expect(summarizeMonth(buildSummaryInput({ monthSettings }), '2025-10').countedMinutes).toBe(
      parseMinutes('48:00'),
    );
  });
});

describe('the report state', () => {
  test.each([
    ['2026-03-30', 'not_open'],
    ['2026-03-31', 'due'],
    ['2026-04-20', 'due'],
    ['2026-04-21', 'overdue'],
  ])('of an unsubmitted March on %s is %s', (congregationDate, expected) => {
    expect(summarizeMonth(buildSummaryInput({ congregationDate }), '2026-03').reportState).toBe(
      expected,
    );
  });

  test('of a month before the first report month is not_expected', () => {
    const input = buildSummaryInput({ member: buildMember({ firstReportMonth: '2026-03' }) });

    expect(summarizeMonth(input, '2026-02').reportState).toBe('not_expected');
  });

  test('of a submitted month is its stored status', () => {
    const input = buildSummaryInput({ reports: [buildStoredReport({ status: 'late' })] });

    expect(summarizeMonth(input, '2026-03').reportState).toBe('late');
  });

  test('is due again after Unsubmit', () => {
    const input = buildSummaryInput({ reports: [buildStoredReport({ status: 'draft' })] });

    expect(summarizeMonth(input, '2026-03').reportState).toBe('due');
  });

  test('is due again after the server refuses the report', () => {
    const input = buildSummaryInput({
      reports: [buildStoredReport({ status: 'submitted', syncState: 'rejected' })],
    });

    expect(summarizeMonth(input, '2026-03').reportState).toBe('due');
  });
});

describe("Home's report month on 3 January", () => {
  const today = '2027-01-03';

  test('is December while that report is unsubmitted', () => {
    expect(getHomeReportMonth(buildSummaryInput({ today }))).toBe('2026-12');
  });

  test('is January once December is submitted', () => {
    const reports = [buildStoredReport({ month: '2026-12' })];

    expect(getHomeReportMonth(buildSummaryInput({ today, reports }))).toBe('2027-01');
  });

  test('is January for a member who starts in January', () => {
    const member = buildMember({ firstReportMonth: '2027-01' });

    expect(getHomeReportMonth(buildSummaryInput({ today, member }))).toBe('2027-01');
  });
});

test('the month after a month as assistant is ordinary again', () => {
  const input = buildSummaryInput({
    member: buildMember({ role: 'publisher' }),
    monthSettings: [buildMonthSetting({ month: '2026-03', assistantGoalHours: 30 })],
  });

  expect(summarizeMonth(input, '2026-04')).toMatchObject({
    reportingRole: 'publisher',
    goalHours: null,
  });
});

describe('a report of 10 h', () => {
  const reports = [buildStoredReport({ hours: 10 })];

  test.each([
    ['10:45', false],
    ['11:15', true],
  ])('differs from a log of %s: %s', (duration, expected) => {
    const input = buildSummaryInput({
      reports,
      entryTotals: [buildEntryTotals('2026-03', duration)],
    });

    expect(doesLogDifferFromReport(summarizeMonth(input, '2026-03'))).toBe(expected);
  });

  test('does not differ when the member keeps no log', () => {
    expect(doesLogDifferFromReport(summarizeMonth(buildSummaryInput({ reports }), '2026-03'))).toBe(
      false,
    );
  });
});
