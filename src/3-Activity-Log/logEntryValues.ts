import { getWholeHours, MINUTES_PER_HOUR } from '../domain/duration';
import type { LogEntryInput } from '../domain/logEntries';
import type { CalendarDate } from '../domain/records';

/** The two parts are kept apart, so that typing in one never rewrites the other. */
export interface Duration {
  hours: number;
  minutes: number;
}

export interface LogEntryValues {
  date: CalendarDate;
  duration: Duration;
  /** Null until the member sets a count; until then it follows the date's recorded visits. */
  returnVisits: number | null;
  note: string;
  isCredit: boolean;
}

export function toDuration(totalMinutes: number): Duration {
  return { hours: getWholeHours(totalMinutes), minutes: totalMinutes % MINUTES_PER_HOUR };
}

export function toMinutes({ hours, minutes }: Duration): number {
  return hours * MINUTES_PER_HOUR + minutes;
}

export function toFormValues(
  entry: Partial<LogEntryInput> & { date: CalendarDate },
): LogEntryValues {
  return {
    date: entry.date,
    duration: toDuration(entry.minutes ?? 0),
    returnVisits: entry.returnVisits ?? null,
    note: entry.note ?? '',
    isCredit: entry.isCredit ?? false,
  };
}

export function toLogEntry(
  id: string,
  values: LogEntryValues,
  unloggedVisitCount: number,
): LogEntryInput {
  return {
    id,
    date: values.date,
    minutes: toMinutes(values.duration),
    returnVisits: values.returnVisits ?? unloggedVisitCount,
    note: values.note.trim() || null,
    isCredit: values.isCredit,
  };
}
