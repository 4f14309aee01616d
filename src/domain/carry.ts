import { getWholeHours, MINUTES_PER_HOUR } from './duration';
import type { Report } from './records';

export type ReportedHours = Pick<Report, 'hours' | 'prefilledHours'>;

// `balanceMinutes` is a month's logged minutes plus its carry. It is negative when an earlier
// report already included minutes that the log no longer has.

export function getPrefilledHours(balanceMinutes: number): number {
  return getWholeHours(Math.max(balanceMinutes, 0));
}

/** The carry into the next month. Only a log that changed after its report leaves 0 to 59. */
export function getCarry(balanceMinutes: number, reported: ReportedHours | null): number {
  const hours = reported?.hours ?? getPrefilledHours(balanceMinutes);
  const unreportedMinutes = balanceMinutes - hours * MINUTES_PER_HOUR;
  const isOverridden = reported !== null && reported.hours !== reported.prefilledHours;
  return isOverridden ? Math.max(unreportedMinutes, 0) % MINUTES_PER_HOUR : unreportedMinutes;
}
