import { getCreditHours } from './credit';
import { isPastDeadline } from './deadlines';
import type { ReportErrorCode } from './errors';
import type { MonthSummary } from './monthSummary';
import type { Congregation, Report, ReportingRole } from './records';

/** The fields of the report form. Null marks a field that the member has not filled in. */
export interface ReportValues {
  participated: boolean | null;
  hours: number | null;
  creditHours: number;
  returnVisits: number;
  studies: number;
  comments: string;
}

export interface ReportSubmission {
  /** The summary that prefilled the form. Entries that arrived since then go into the carry. */
  summary: MonthSummary;
  values: ReportValues;
}

export function getReportPrefill(summary: MonthSummary): ReportValues {
  const { entryCount, visitCount, prefilledHours, reportingRole } = summary;
  const mustEnterHours = reportingRole !== 'publisher' && entryCount === 0 && prefilledHours === 0;
  return {
    participated: entryCount > 0 || visitCount > 0 ? true : null,
    hours: mustEnterHours ? null : prefilledHours,
    creditHours: getCreditHours(summary),
    returnVisits: summary.returnVisits,
    studies: summary.studyCount,
    comments: summary.draftReport?.comments ?? '',
  };
}

export function validateReport(
  values: ReportValues,
  reportingRole: ReportingRole,
): ReportErrorCode | null {
  if (values.participated === false) {
    return hasFigures(values) ? 'figures_without_participation' : null;
  }
  if (reportingRole === 'publisher') {
    return values.participated === null ? 'participation_required' : null;
  }
  return values.hours === null ? 'hours_required' : null;
}

/** The report that confirming `values` at `now` queues for the server. */
export function createSubmittedReport(
  summary: MonthSummary,
  values: ReportValues,
  congregation: Congregation,
  now: Date,
): Omit<Report, 'updatedAt'> {
  return {
    ...getReportFigures(values),
    month: summary.month,
    status: isPastDeadline(summary.month, congregation, now) ? 'late' : 'submitted',
    prefilledHours: summary.prefilledHours,
    reportingRole: summary.reportingRole,
    submittedAt: now.toISOString(),
    receivedAt: null,
    enteredByName: null,
    countedMonth: null,
  };
}

export type ReportFigures = Pick<Report, keyof ReportValues>;

/** An assistant or a regular need not answer `participated`, because their figures do. */
export function getReportFigures(values: ReportValues): ReportFigures {
  return {
    ...values,
    participated: values.participated ?? hasFigures(values),
    hours: values.hours ?? 0,
    comments: values.comments.trim() || null,
  };
}

export function canUnsubmit({ submittedReport, daysLeft }: MonthSummary): boolean {
  return submittedReport !== null && daysLeft >= 0;
}

function hasFigures({ hours, creditHours, returnVisits, studies }: ReportValues): boolean {
  return [hours ?? 0, creditHours, returnVisits, studies].some(figure => figure > 0);
}
