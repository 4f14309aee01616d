import { addDays, DAYS_PER_WEEK, getDayOfWeek } from './calendar';
import type { LocalDateTime } from './localTime';
import type { CalendarDate, Talk } from './records';

const SUNDAY = 0;
const DEFAULT_TIME = '10:00';

export type TalkInput = Omit<Talk, 'updatedBy' | 'updatedAt' | 'deleted'>;

/** A talk is upcoming until its day ends in the congregation's time zone. */
export type TalkPeriod = 'upcoming' | 'past';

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
