import {
  addMonths,
  countDaysBetween,
  createDate,
  getLastDate,
  getLocalDate,
  getMonthOfDate,
} from './calendar';
import type { CalendarDate, Congregation, Month } from './records';

// A deadline includes the whole of its last minute, so each rule here compares calendar dates in
// the congregation's time zone.

export type ReportPhase = 'not_open' | 'due' | 'overdue';

/** The first date on which the report for `month` can be submitted. */
export function getOpeningDate(month: Month): CalendarDate {
  return getLastDate(month);
}

/** The latest month whose report can be submitted on `congregationDate`. */
export function getLatestOpenMonth(congregationDate: CalendarDate): Month {
  const month = getMonthOfDate(congregationDate);
  return congregationDate >= getOpeningDate(month) ? month : addMonths(month, -1);
}

export function getDeadlineDate(month: Month, congregation: Congregation): CalendarDate {
  return createDate(addMonths(month, 1), congregation.deadlineDay);
}

export function getCongregationDate(now: Date, congregation: Congregation): CalendarDate {
  return getLocalDate(now, congregation.timezone);
}

/** The month whose deadline comes next. */
export function getNextDueMonth(congregation: Congregation, congregationDate: CalendarDate): Month {
  const month = getMonthOfDate(congregationDate);
  const previousMonth = addMonths(month, -1);
  return congregationDate > getDeadlineDate(previousMonth, congregation) ? month : previousMonth;
}

/** Returns 0 on the deadline day, and a negative count after it. */
export function countDaysLeft(
  month: Month,
  congregation: Congregation,
  congregationDate: CalendarDate,
): number {
  return countDaysBetween(congregationDate, getDeadlineDate(month, congregation));
}

export function getReportPhase(
  month: Month,
  congregation: Congregation,
  congregationDate: CalendarDate,
): ReportPhase {
  if (congregationDate > getDeadlineDate(month, congregation)) {
    return 'overdue';
  }
  return congregationDate < getOpeningDate(month) ? 'not_open' : 'due';
}

export function isReportOpen(month: Month, congregation: Congregation, now: Date): boolean {
  return getReportPhase(month, congregation, getCongregationDate(now, congregation)) !== 'not_open';
}

export function isPastDeadline(month: Month, congregation: Congregation, now: Date): boolean {
  return getReportPhase(month, congregation, getCongregationDate(now, congregation)) === 'overdue';
}
