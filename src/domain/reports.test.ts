import { buildCongregation, buildMember } from '../../test/builders';
import {
  buildEntryTotals,
  buildReportValues,
  buildStoredReport,
  buildSummaryInput,
} from '../../test/summaryBuilders';
import { summarizeMonth, type SummaryInput } from './monthSummary';
import {
  canUnsubmit,
  createSubmittedReport,
  getReportFigures,
  getReportPrefill,
  validateReport,
} from './reports';

function summarizeMarch(overrides: Partial<SummaryInput> = {}) {
  return summarizeMonth(buildSummaryInput(overrides), '2026-03');
}

describe('the prefill', () => {
  test('takes its figures from the log and the visits', () => {
    const summary = summarizeMarch({
      entryTotals: [buildEntryTotals('2026-03', '10:45', { returnVisits: 4 })],
      visitTotals: [{ month: '2026-03', visitCount: 9, studyCount: 1 }],
    });

    expect(getReportPrefill(summary)).toMatchObject({
      participated: true,
      hours: 10,
      returnVisits: 4,
      studies: 1,
    });
  });

  test('keeps credit out of the hours and rounds it down', () => {
    const summary = summarizeMarch({
      entryTotals: [buildEntryTotals('2026-03', '40:00', { creditMinutes: 30 * 60 + 45 })],
    });

    expect(getReportPrefill(summary)).toMatchObject({ hours: 40, creditHours: 30 });
  });

  test('counts a visit as taking part', () => {
    const summary = summarizeMarch({
      visitTotals: [{ month: '2026-03', visitCount: 1, studyCount: 0 }],
    });

    expect(getReportPrefill(summary).participated).toBe(true);
  });

  test('does not count carried minutes as taking part', () => {
    const summary = summarizeMarch({ entryTotals: [buildEntryTotals('2026-02', '0:45')] });

    expect(getReportPrefill(summary).participated).toBeNull();
  });

  test('leaves the hours for a regular without a log to enter', () => {
    expect(getReportPrefill(summarizeMarch()).hours).toBeNull();
  });

  test('keeps the comments of an unsubmitted report', () => {
    const summary = summarizeMarch({
      reports: [buildStoredReport({ status: 'draft', comments: 'Away for a week' })],
    });

    expect(getReportPrefill(summary).comments).toBe('Away for a week');
  });
});

describe('validation', () => {
  test('requires a publisher to say whether they took part', () => {
    expect(validateReport(buildReportValues({ participated: null }), 'publisher')).toBe(
      'participation_required',
    );
  });

  test('requires no hours of a publisher', () => {
    expect(validateReport(buildReportValues({ hours: null }), 'publisher')).toBeNull();
  });

  test.each(['assistant', 'regular'] as const)('requires hours in the role %s', role => {
    expect(validateReport(buildReportValues({ hours: null }), role)).toBe('hours_required');
  });

  test('requires no hours of a regular who did not take part', () => {
    expect(
      validateReport(buildReportValues({ participated: false, hours: null }), 'regular'),
    ).toBeNull();
  });

  test.each(['hours', 'creditHours', 'returnVisits', 'studies'])(
    'refuses No with %s above 0',
    field => {
      expect(
        validateReport(buildReportValues({ participated: false, [field]: 1 }), 'regular'),
      ).toBe('figures_without_participation');
    },
  );
});

describe('a submitted report', () => {
  const congregation = buildCongregation();

  test.each([
    ['2026-04-21T03:59:30Z', 'submitted'],
    ['2026-04-21T04:00:00Z', 'late'],
  ])('confirmed at %s has the status %s', (instant, expected) => {
    const report = createSubmittedReport(
      summarizeMarch(),
      buildReportValues(),
      congregation,
      new Date(instant),
    );

    expect(report.status).toBe(expected);
  });

  test("takes its own month's role", () => {
    const member = buildMember({
      role: 'publisher',
      roleHistory: [
        { fromMonth: '2026-03', reportingRole: 'assistant', monthlyGoalHours: 30 },
        { fromMonth: '2026-04', reportingRole: 'publisher', monthlyGoalHours: null },
      ],
    });
    const now = new Date('2026-04-03T15:00:00Z');

    const report = createSubmittedReport(
      summarizeMarch({ member }),
      buildReportValues({ hours: 30 }),
      congregation,
      now,
    );

    expect(report.reportingRole).toBe('assistant');
  });

  test('counts hours as taking part when the question is unanswered', () => {
    expect(
      getReportFigures(buildReportValues({ participated: null, hours: 50 })).participated,
    ).toBe(true);
  });

  test.each([
    ['2026-04-20', true],
    ['2026-04-21', false],
  ])('can be unsubmitted on %s: %s', (today, expected) => {
    expect(canUnsubmit(summarizeMarch({ today, reports: [buildStoredReport()] }))).toBe(expected);
  });
});
