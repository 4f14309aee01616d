import { MINUTE_STEP } from './duration';
import type { LogEntryErrorCode } from './errors';
import { MAX_MINUTES_PER_DAY } from './limits';
import type { LogEntry } from './records';

export type LogEntryInput = Omit<LogEntry, 'updatedAt' | 'deleted'>;

/** What one date holds, apart from the entry that is being edited. */
export interface DayTotals {
  /** Ministry and credit minutes. */
  minutes: number;
  returnVisits: number;
  /** Visits recorded on contacts. */
  visitCount: number;
}

/** `otherMinutes` is the sum of the other entries on the same date. */
export function validateLogEntry(
  { minutes, returnVisits }: Pick<LogEntry, 'minutes' | 'returnVisits'>,
  otherMinutes: number,
): LogEntryErrorCode | null {
  if (minutes < 0 || minutes % MINUTE_STEP !== 0) {
    return 'minutes_invalid';
  }
  if (minutes === 0 && returnVisits === 0) {
    return 'entry_empty';
  }
  return minutes + otherMinutes > MAX_MINUTES_PER_DAY ? 'daily_limit_exceeded' : null;
}

/** The date's recorded visits that no entry counts yet. */
export function countUnloggedVisits({ visitCount, returnVisits }: DayTotals): number {
  return Math.max(visitCount - returnVisits, 0);
}
