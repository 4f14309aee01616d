import type { EntryTotals, SummaryInput } from '../src/domain/monthSummary';
import type { Month, Report, Stored } from '../src/domain/records';
import type { ReportValues } from '../src/domain/reports';
import { buildCongregation, buildMember, buildReport } from './builders';

/** Converts "10:45" to 645. */
export function parseMinutes(duration: string): number {
  const [hours = 0, minutes = 0] = duration.split(':').map(Number);
  return hours * 60 + minutes;
}

/** The totals of a month whose one entry lasts `duration`, written as "10:45". */
export function buildEntryTotals(
  month: Month,
  duration: string,
  overrides: Partial<EntryTotals> = {},
): EntryTotals {
  return {
    month,
    loggedMinutes: parseMinutes(duration),
    creditMinutes: 0,
    returnVisits: 0,
    activeDayCount: 1,
    entryCount: 1,
    ...overrides,
  };
}

export function buildSummaryInput(overrides: Partial<SummaryInput> = {}): SummaryInput {
  const { today = '2026-04-14' } = overrides;
  return {
    entryTotals: [],
    visitTotals: [],
    reports: [],
    monthSettings: [],
    member: buildMember(),
    congregation: buildCongregation(),
    today,
    congregationDate: today,
    ...overrides,
  };
}

export function buildStoredReport(overrides: Partial<Stored<Report>> = {}): Stored<Report> {
  return { syncState: 'synced', rejectionCode: null, ...buildReport(overrides) };
}

export function buildReportValues(overrides: Partial<ReportValues> = {}): ReportValues {
  return {
    participated: true,
    hours: 0,
    creditHours: 0,
    returnVisits: 0,
    studies: 0,
    comments: '',
    ...overrides,
  };
}
