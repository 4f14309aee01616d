import {
  addMonths,
  createMonth,
  getMonthNumber,
  getMonthOfDate,
  getYear,
  MONTHS_PER_YEAR,
} from './calendar';
import { applyCredit, getCreditHours } from './credit';
import { MINUTES_PER_HOUR } from './duration';
import {
  type MonthRange,
  type MonthSummary,
  summarizeMonths,
  type SummaryInput,
} from './monthSummary';
import type { Month } from './records';

const SEPTEMBER = 9;

export interface ServiceYearMonth extends MonthSummary {
  /** Ministry and capped credit. Only a month served as a regular adds them to the year. */
  creditedMinutes: number;
  /** The month is over or reported. */
  isComplete: boolean;
  acceptsPriorHours: boolean;
}

export interface ServiceYearSummary {
  startYear: number;
  months: ServiceYearMonth[];
  /** The sum of the goals of the months served as a regular. */
  goalHours: number;
  totalMinutes: number;
  remainingMinutes: number;
  /** Months as a regular that are not complete, including the current one. */
  remainingMonthCount: number;
  /** What each remaining month must total. Null when none remains or the goal is reached. */
  requiredMinutesPerMonth: number | null;
}

/** The calendar year in which the service year (September to August) of `month` starts. */
export function getServiceYear(month: Month): number {
  return getMonthNumber(month) >= SEPTEMBER ? getYear(month) : getYear(month) - 1;
}

function getServiceYearRange(startYear: number): MonthRange {
  const firstMonth = createMonth(startYear, SEPTEMBER);
  return { firstMonth, lastMonth: addMonths(firstMonth, MONTHS_PER_YEAR - 1) };
}

export function summarizeServiceYear(input: SummaryInput, startYear: number): ServiceYearSummary {
  const months = summarizeMonths(input, getServiceYearRange(startYear)).map(summary =>
    createServiceYearMonth(input, summary),
  );
  const regularMonths = months.filter(month => month.reportingRole === 'regular');
  const completeMonths = regularMonths.filter(month => month.isComplete);
  const remainingMonthCount = regularMonths.length - completeMonths.length;

  const goalHours = regularMonths.reduce((sum, month) => sum + (month.goalHours ?? 0), 0);
  const goalMinutes = goalHours * MINUTES_PER_HOUR;
  const totalMinutes = sumCreditedMinutes(regularMonths);
  const remainingMinutes = Math.max(goalMinutes - totalMinutes, 0);
  const requiredMinutesPerMonth =
    remainingMinutes > 0 && remainingMonthCount > 0
      ? Math.ceil((goalMinutes - sumCreditedMinutes(completeMonths)) / remainingMonthCount)
      : null;

  return {
    startYear,
    months,
    goalHours,
    totalMinutes,
    remainingMinutes,
    remainingMonthCount,
    requiredMinutesPerMonth,
  };
}

/** Whether the member joined mid-year and has typed nothing in, which inflates the average. */
export function isMissingPriorHours({ months }: ServiceYearSummary): boolean {
  const priorMonths = months.filter(
    month => month.acceptsPriorHours && month.reportingRole === 'regular',
  );
  return priorMonths.length > 0 && sumCreditedMinutes(priorMonths) === 0;
}

function createServiceYearMonth(input: SummaryInput, summary: MonthSummary): ServiceYearMonth {
  const isPast = summary.month < getMonthOfDate(input.today);
  const isReported = summary.submittedReport !== null;
  const isBeforeJoining = summary.month < input.member.firstReportMonth;
  return {
    ...summary,
    creditedMinutes: applyCredit(summary.countedMinutes, getCreditHours(summary)),
    isComplete: isPast || isReported,
    // Typed-in hours stay editable after the secretary moves `firstReportMonth` back.
    acceptsPriorHours: isPast && !isReported && (isBeforeJoining || summary.priorHours !== null),
  };
}

function sumCreditedMinutes(months: ServiceYearMonth[]): number {
  return months.reduce((sum, month) => sum + month.creditedMinutes, 0);
}
