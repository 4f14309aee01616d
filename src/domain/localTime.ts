import moment from 'moment-timezone';
import type { CalendarDate, Instant } from './records';

/** A date and an `HH:mm` time, without a time zone. */
export interface LocalDateTime {
  date: CalendarDate;
  time: string;
}

export function toLocalDateTime(instant: Instant, timeZone: string): LocalDateTime {
  const localTime = moment.tz(instant, timeZone);
  return { date: localTime.format('YYYY-MM-DD'), time: localTime.format('HH:mm') };
}

/** A repeated time resolves to its first occurrence, and a skipped time moves past the gap. */
export function toInstant({ date, time }: LocalDateTime, timeZone: string): Instant {
  return moment.tz(`${date}T${time}`, timeZone).toISOString();
}

/** Whether `localDateTime` falls in the gap that daylight saving leaves in `timeZone`. */
export function isSkippedTime(localDateTime: LocalDateTime, timeZone: string): boolean {
  return toLocalDateTime(toInstant(localDateTime, timeZone), timeZone).time !== localDateTime.time;
}

export function haveSameOffset(timeZone: string, otherTimeZone: string, instant: Instant): boolean {
  const date = new Date(instant);
  return moment.tz(date, timeZone).utcOffset() === moment.tz(date, otherTimeZone).utcOffset();
}

export function getStartOfDay(now: Date, timeZone: string): Instant {
  return moment.tz(now, timeZone).startOf('day').toISOString();
}
