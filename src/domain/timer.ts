import moment from 'moment-timezone';
import { getMonthOfDate } from './calendar';
import { getWholeHours, MILLISECONDS_PER_MINUTE, roundDownToStep } from './duration';
import { hasSubmittedReport, type SummaryInput } from './monthSummary';
import type { CalendarDate, Instant } from './records';

/** Holds instants instead of a ticking count, so it keeps running while the app is closed. */
export interface Timer {
  /** The date that the measured time is logged on. */
  startDate: CalendarDate;
  /** Time measured up to the last pause. */
  accumulatedMilliseconds: number;
  /** Null while paused. */
  runningSince: Instant | null;
}

export type TimerIssue = 'too_short' | 'month_locked' | 'overnight';

export function getElapsedMilliseconds(timer: Timer, now: Date): number {
  const runningMilliseconds = timer.runningSince
    ? now.getTime() - Date.parse(timer.runningSince)
    : 0;
  // The difference is negative after the phone's clock is set back.
  return timer.accumulatedMilliseconds + Math.max(runningMilliseconds, 0);
}

export function getLoggableMinutes(timer: Timer, now: Date): number {
  return roundDownToStep(getElapsedMilliseconds(timer, now) / MILLISECONDS_PER_MINUTE);
}

/** Starts or resumes. A remainder that is too short to log moves to `today`. */
export function startTimer(timer: Timer | null, now: Date, today: CalendarDate): Timer {
  return {
    startDate: timer && getLoggableMinutes(timer, now) > 0 ? timer.startDate : today,
    accumulatedMilliseconds: timer ? getElapsedMilliseconds(timer, now) : 0,
    runningSince: now.toISOString(),
  };
}

export function pauseTimer(timer: Timer, now: Date): Timer {
  return {
    ...timer,
    accumulatedMilliseconds: getElapsedMilliseconds(timer, now),
    runningSince: null,
  };
}

/** What stays on the timer after its entry is saved. A corrected duration leaves nothing. */
export function getTimerRemainder(timer: Timer, savedMinutes: number, now: Date): Timer | null {
  const remainder = getElapsedMilliseconds(timer, now) - savedMinutes * MILLISECONDS_PER_MINUTE;
  if (remainder === 0 || savedMinutes !== getLoggableMinutes(timer, now)) {
    return null;
  }
  return { ...timer, accumulatedMilliseconds: remainder, runningSince: null };
}

/** Whether the timer holds loggable time from before today, which the member must confirm. */
export function isTimerOvernight(timer: Timer, now: Date, today: CalendarDate): boolean {
  return timer.startDate < today && getLoggableMinutes(timer, now) > 0;
}

/** Why stopping the timer needs a decision from the member, or null if its time can be logged. */
export function getTimerIssue(timer: Timer, now: Date, input: SummaryInput): TimerIssue | null {
  if (getLoggableMinutes(timer, now) === 0) {
    return 'too_short';
  }
  if (hasSubmittedReport(input, getMonthOfDate(timer.startDate))) {
    return 'month_locked';
  }
  return isTimerOvernight(timer, now, input.today) ? 'overnight' : null;
}

/** Returns `H:mm:ss`, where the hours can exceed 24. */
export function formatElapsedTime(milliseconds: number): string {
  const hours = getWholeHours(milliseconds / MILLISECONDS_PER_MINUTE);
  return `${hours}:${moment.utc(milliseconds).format('mm:ss')}`;
}
