import { addMonths, getMonthOfDate, listMonths } from './calendar';
import { getCarry, getPrefilledHours, type ReportedHours } from './carry';
import { countDaysLeft, getDeadlineDate, getReportPhase, type ReportPhase } from './deadlines';
import { MINUTES_PER_HOUR } from './duration';
import type {
  CalendarDate,
  Month,
  MonthSetting,
  Profile,
  Report,
  ReportStatus,
  Stored,
} from './records';
import { getMonthRole, type MonthRole } from './roles';

/** One month's log entries, added up. */
export interface EntryTotals {
  month: Month;
  /** Ministry minutes, without credit. */
  loggedMinutes: number;
  creditMinutes: number;
  returnVisits: number;
  /** Dates that have a ministry entry. */
  activeDayCount: number;
  entryCount: number;
}

/** One month's visits, added up. */
export interface VisitTotals {
  month: Month;
  visitCount: number;
  studyCount: number;
}

/** Each list has at most one item a month, and no deleted record. */
export interface MonthRecords {
  entryTotals: EntryTotals[];
  visitTotals: VisitTotals[];
  reports: Stored<Report>[];
  monthSettings: MonthSetting[];
}

export interface SummaryInput extends MonthRecords, Profile {
  /** Today on the phone, which decides the current month. */
  today: CalendarDate;
  /** Today in the congregation's time zone, which decides what is open and what is overdue. */
  congregationDate: CalendarDate;
}

export interface MonthRange {
  firstMonth: Month;
  lastMonth: Month;
}

export type SubmittedReport = Stored<Report> & { status: Exclude<ReportStatus, 'draft'> };

/** `not_expected` is an unsubmitted month that has opened but precedes `firstReportMonth`. */
export type ReportState = ReportPhase | 'not_expected' | SubmittedReport['status'];

/** No minute or hour figure is negative. */
export interface MonthSummary extends EntryTotals, VisitTotals, MonthRole {
  /** Logged minutes plus the carry: the figure on Home, the widget and Report Submit. */
  totalMinutes: number;
  carriedInMinutes: number;
  carriedOutMinutes: number;
  /** Logged minutes that `totalMinutes` omits because an earlier report included them. */
  deductedMinutes: number;
  prefilledHours: number;
  /** The figure for charts and sums over months, in which no minute counts twice. */
  countedMinutes: number;
  /** Hours typed in for a month before the member joined. */
  priorHours: number | null;
  /** While this is set, the month's entries are locked. */
  submittedReport: SubmittedReport | null;
  /** A report that was unsubmitted, or that the server refused. */
  draftReport: Stored<Report> | null;
  reportState: ReportState;
  deadlineDate: CalendarDate;
  /** 0 on the deadline day, and negative after it. */
  daysLeft: number;
}

interface SingleMonthRecords {
  month: Month;
  entryTotals: Omit<EntryTotals, 'month'>;
  visitTotals: Omit<VisitTotals, 'month'>;
  report: Stored<Report> | null;
  setting: MonthSetting | null;
}

export const EMPTY_ENTRY_TOTALS = {
  loggedMinutes: 0,
  creditMinutes: 0,
  returnVisits: 0,
  activeDayCount: 0,
  entryCount: 0,
};
const EMPTY_VISIT_TOTALS = { visitCount: 0, studyCount: 0 };

/** A refused report never reached the secretary, so its month still needs one. */
export function isSubmitted(report: Stored<Report> | null): report is SubmittedReport {
  return report !== null && report.status !== 'draft' && report.syncState !== 'rejected';
}

/**
 * Summarizes each month of `range`, in ascending order. The default range is the member's whole
 * history: every month that has a record or expects a report, and the current month.
 */
export function summarizeMonths(input: SummaryInput, range?: MonthRange): MonthSummary[] {
  const history = getHistoryRange(input);
  const { firstMonth, lastMonth } = range ?? history;
  const getRecords = indexByMonth(input);

  // The carry depends on every earlier month, including those before `range`.
  const startMonth = firstMonth < history.firstMonth ? firstMonth : history.firstMonth;
  const summaries: MonthSummary[] = [];
  let carriedIn = 0;
  for (const month of listMonths(startMonth, lastMonth)) {
    const records = getRecords(month);
    const carriedOut = getCarry(
      records.entryTotals.loggedMinutes + carriedIn,
      getReportedHours(records),
    );
    if (month >= firstMonth) {
      summaries.push(createSummary(input, records, carriedIn, carriedOut));
    }
    carriedIn = carriedOut;
  }
  return summaries;
}

export function summarizeMonth(input: SummaryInput, month: Month): MonthSummary {
  const [summary] = summarizeMonths(input, { firstMonth: month, lastMonth: month });
  if (!summary) {
    throw new RangeError(`month must have the format YYYY-MM, received "${month}".`);
  }
  return summary;
}

/** The month whose deadline Home shows: the previous one until its expected report is submitted. */
export function getHomeReportMonth(input: SummaryInput): Month {
  const currentMonth = getMonthOfDate(input.today);
  const previousMonth = addMonths(currentMonth, -1);
  const isExpected = previousMonth >= input.member.firstReportMonth;
  return isExpected && !hasSubmittedReport(input, previousMonth) ? previousMonth : currentMonth;
}

export function hasSubmittedReport({ reports }: MonthRecords, month: Month): boolean {
  return reports.some(report => report.month === month && isSubmitted(report));
}

/** Whether the month has entries that add up to other figures than its submitted report. */
export function doesLogDifferFromReport(summary: MonthSummary): boolean {
  const { submittedReport: report, entryCount, prefilledHours, returnVisits } = summary;
  if (!report || entryCount === 0) {
    return false;
  }
  return report.hours !== prefilledHours || report.returnVisits !== returnVisits;
}

export function getHistoryRange(input: SummaryInput): MonthRange {
  const { entryTotals, visitTotals, reports, monthSettings, member, today } = input;
  const records = [...entryTotals, ...visitTotals, ...reports, ...monthSettings];
  const months = [getMonthOfDate(today), ...records.map(record => record.month)];
  return {
    firstMonth: months.reduce((min, month) => (month < min ? month : min), member.firstReportMonth),
    lastMonth: months.reduce((max, month) => (month > max ? month : max)),
  };
}

function indexByMonth(records: MonthRecords): (month: Month) => SingleMonthRecords {
  const entryTotals = createMonthMap(records.entryTotals);
  const visitTotals = createMonthMap(records.visitTotals);
  const reports = createMonthMap(records.reports);
  const settings = createMonthMap(records.monthSettings);
  return month => ({
    month,
    entryTotals: entryTotals.get(month) ?? EMPTY_ENTRY_TOTALS,
    visitTotals: visitTotals.get(month) ?? EMPTY_VISIT_TOTALS,
    report: reports.get(month) ?? null,
    setting: settings.get(month) ?? null,
  });
}

function createMonthMap<Item extends { month: Month }>(items: Item[]): Map<Month, Item> {
  return new Map(items.map(item => [item.month, item]));
}

/** Typed-in hours replace the month's log, as hours that the secretary entered do. */
function getReportedHours({ report, setting }: SingleMonthRecords): ReportedHours | null {
  if (isSubmitted(report)) {
    return report;
  }
  return setting?.priorHours ? { hours: setting.priorHours, prefilledHours: null } : null;
}

/** `carriedIn` and `carriedOut` are signed minute counts. */
function createSummary(
  input: SummaryInput,
  records: SingleMonthRecords,
  carriedIn: number,
  carriedOut: number,
): MonthSummary {
  const { month, entryTotals, visitTotals, report, setting } = records;
  const submittedReport = isSubmitted(report) ? report : null;
  const totalMinutes = Math.max(entryTotals.loggedMinutes + carriedIn, 0);
  return {
    month,
    ...entryTotals,
    ...visitTotals,
    ...getMonthRole(input.member, month, setting, submittedReport),
    totalMinutes,
    carriedInMinutes: Math.max(carriedIn, 0),
    carriedOutMinutes: Math.max(carriedOut, 0),
    deductedMinutes: Math.max(entryTotals.loggedMinutes - totalMinutes, 0),
    prefilledHours: getPrefilledHours(totalMinutes),
    countedMinutes: getCountedMinutes(records, totalMinutes, getMonthOfDate(input.today)),
    priorHours: setting?.priorHours || null,
    submittedReport,
    draftReport: submittedReport ? null : report,
    reportState: submittedReport?.status ?? getUnsubmittedState(input, month),
    deadlineDate: getDeadlineDate(month, input.congregation),
    daysLeft: countDaysLeft(month, input.congregation, input.congregationDate),
  };
}

function getCountedMinutes(
  records: SingleMonthRecords,
  totalMinutes: number,
  currentMonth: Month,
): number {
  const reportedHours = getReportedHours(records);
  if (reportedHours || records.month < currentMonth) {
    return (reportedHours?.hours ?? getPrefilledHours(totalMinutes)) * MINUTES_PER_HOUR;
  }
  // The current month's total already includes what it would carry into a later month.
  return records.month === currentMonth ? totalMinutes : records.entryTotals.loggedMinutes;
}

function getUnsubmittedState(input: SummaryInput, month: Month): ReportState {
  const phase = getReportPhase(month, input.congregation, input.congregationDate);
  return phase !== 'not_open' && month < input.member.firstReportMonth ? 'not_expected' : phase;
}
