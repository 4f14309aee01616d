import { countDaysInMonth, getDayOfMonth, getMonthOfDate } from './calendar';
import { MINUTES_PER_HOUR } from './duration';
import type { CalendarDate } from './records';

const DAILY_ROUNDING_MINUTES = 5;

export interface Pace {
  status: 'reached' | 'on_pace' | 'behind';
  remainingMinutes: number;
  /** The share of the goal that an even pace would have reached when today began. */
  expectedRatio: number;
  /** Includes today, so it is at least 1. */
  remainingDayCount: number;
  /** Rounded up, so that logging it daily reaches the goal. */
  requiredMinutesPerDay: number;
}

/** The share of the goal that `minutes` reaches, from 0 to 1. `goalHours` is above 0. */
export function getGoalRatio(minutes: number, goalHours: number): number {
  return Math.min(minutes / (goalHours * MINUTES_PER_HOUR), 1);
}

/** Progress toward the goal of the month that contains `today`. */
export function getPace(totalMinutes: number, goalHours: number, today: CalendarDate): Pace {
  const dayCount = countDaysInMonth(getMonthOfDate(today));
  const elapsedDayCount = getDayOfMonth(today) - 1;
  const remainingDayCount = dayCount - elapsedDayCount;
  const remainingMinutes = Math.max(goalHours * MINUTES_PER_HOUR - totalMinutes, 0);
  const expectedRatio = elapsedDayCount / dayCount;
  const isOnPace = getGoalRatio(totalMinutes, goalHours) >= expectedRatio;
  const unreachedStatus = isOnPace ? 'on_pace' : 'behind';
  return {
    status: remainingMinutes === 0 ? 'reached' : unreachedStatus,
    remainingMinutes,
    expectedRatio,
    remainingDayCount,
    requiredMinutesPerDay:
      Math.ceil(remainingMinutes / remainingDayCount / DAILY_ROUNDING_MINUTES) *
      DAILY_ROUNDING_MINUTES,
  };
}
