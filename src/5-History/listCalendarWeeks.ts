import {
  addDays,
  countDaysInMonth,
  DAYS_PER_WEEK,
  getDayOfWeek,
  getFirstDate,
} from '../domain/calendar';
import type { CalendarDate, Month } from '../domain/records';

/** The whole weeks that cover `month`. `firstDayOfWeek` is 0 for Sunday. */
export function listCalendarWeeks(month: Month, firstDayOfWeek: number): CalendarDate[][] {
  const firstDate = getFirstDate(month);
  const leadingDayCount =
    (getDayOfWeek(firstDate) - firstDayOfWeek + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const weekCount = Math.ceil((leadingDayCount + countDaysInMonth(month)) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_day, dayIndex) =>
      addDays(firstDate, weekIndex * DAYS_PER_WEEK + dayIndex - leadingDayCount),
    ),
  );
}
