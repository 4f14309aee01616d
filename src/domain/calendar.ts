import moment from 'moment-timezone';
import type { CalendarDate, Month } from './records';

// Dates and months are zero-padded, so `<` and `>` compare them. Day arithmetic runs in UTC,
// where every day has 24 hours.

export const MONTHS_PER_YEAR = 12;
export const DAYS_PER_WEEK = 7;
const MILLISECONDS_PER_DAY = 86_400_000;

/** The local date in `timeZone` at the instant `now`. */
export function getLocalDate(now: Date, timeZone: string): CalendarDate {
  const localTime = moment.tz(now, timeZone);
  return createDate(createMonth(localTime.year(), localTime.month() + 1), localTime.date());
}

/** `monthNumber` is 1 for January. */
export function createMonth(year: number, monthNumber: number): Month {
  return `${year}-${String(monthNumber).padStart(2, '0')}`;
}

export function createDate(month: Month, dayOfMonth: number): CalendarDate {
  return `${month}-${String(dayOfMonth).padStart(2, '0')}`;
}

export function getYear(monthOrDate: Month | CalendarDate): number {
  return Number(monthOrDate.slice(0, 4));
}

/** Returns 1 for January. */
export function getMonthNumber(monthOrDate: Month | CalendarDate): number {
  return Number(monthOrDate.slice(5, 7));
}

export function getDayOfMonth(date: CalendarDate): number {
  return Number(date.slice(8, 10));
}

/** Returns 0 for Sunday. */
export function getDayOfWeek(date: CalendarDate): number {
  return new Date(date).getUTCDay();
}

export function getMonthOfDate(date: CalendarDate): Month {
  return date.slice(0, 7);
}

export function countDaysInMonth(month: Month): number {
  // Day 0 of the following month is the last day of this one.
  return new Date(Date.UTC(getYear(month), getMonthNumber(month), 0)).getUTCDate();
}

export function getFirstDate(month: Month): CalendarDate {
  return createDate(month, 1);
}

export function getLastDate(month: Month): CalendarDate {
  return createDate(month, countDaysInMonth(month));
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return new Date(Date.parse(date) + dayCount * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MILLISECONDS_PER_DAY;
}

export function addMonths(month: Month, monthCount: number): Month {
  const monthIndex = getMonthIndex(month) + monthCount;
  return createMonth(Math.floor(monthIndex / MONTHS_PER_YEAR), (monthIndex % MONTHS_PER_YEAR) + 1);
}

/** Ascending and inclusive. Empty when `lastMonth` is before `firstMonth`. */
export function listMonths(firstMonth: Month, lastMonth: Month): Month[] {
  const length = Math.max(getMonthIndex(lastMonth) - getMonthIndex(firstMonth) + 1, 0);
  return Array.from({ length }, (_, offset) => addMonths(firstMonth, offset));
}

function getMonthIndex(month: Month): number {
  return getYear(month) * MONTHS_PER_YEAR + getMonthNumber(month) - 1;
}
