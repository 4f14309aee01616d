import moment from 'moment-timezone';
import { addDays, DAYS_PER_WEEK, getDayOfWeek } from './calendar';
import type { CalendarDate, Instant, Talk } from './records';

const SUNDAY = 0;
const DEFAULT_TIME = '10:00';

export type TalkInput = Omit<Talk, 'updatedBy' | 'updatedAt' | 'deleted'>;

/** A talk is upcoming until its day ends in the congregation's time zone. */
export type TalkPeriod = 'upcoming' | 'past';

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

/** Whether the clocks in `timeZone` jump over this time when daylight saving starts. */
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

/** Meetings are weekly, so a new talk gets the next free date with the latest one's weekday. */
export function suggestTalkStart(
  latestStart: LocalDateTime | null,
  today: CalendarDate,
): LocalDateTime {
  if (latestStart && latestStart.date >= today) {
    return { ...latestStart, date: addDays(latestStart.date, DAYS_PER_WEEK) };
  }
  const dayOfWeek = latestStart ? getDayOfWeek(latestStart.date) : SUNDAY;
  const dayCount = (dayOfWeek - getDayOfWeek(today) + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return { date: addDays(today, dayCount), time: latestStart?.time ?? DEFAULT_TIME };
}
