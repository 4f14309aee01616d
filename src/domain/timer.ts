import { MILLISECONDS_PER_MINUTE, roundDownToStep } from './duration';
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

/**
 * What stays on the timer after its entry is saved with `savedMinutes`. A shorter entry is the
 * member's correction, so the difference is dropped. A longer one has used up the remainder.
 */
export function getTimerRemainder(timer: Timer, savedMinutes: number, now: Date): Timer | null {
  const consumedMinutes = Math.max(savedMinutes, getLoggableMinutes(timer, now));
  const remainder = getElapsedMilliseconds(timer, now) - consumedMinutes * MILLISECONDS_PER_MINUTE;
  return remainder > 0
    ? { ...timer, accumulatedMilliseconds: remainder, runningSince: null }
    : null;
}

/** Whether the timer holds loggable time from before today, which the member must confirm. */
export function isTimerOvernight(timer: Timer, now: Date, today: CalendarDate): boolean {
  return timer.startDate < today && getLoggableMinutes(timer, now) > 0;
}
