import { getMonthOfDate } from './calendar';
import {
  EMPTY_ENTRY_TOTALS,
  summarizeMonth,
  type MonthSummary,
  type SummaryInput,
} from './monthSummary';
import type { LogEntry } from './records';

export type EntryTime = Pick<LogEntry, 'date' | 'minutes' | 'isCredit'>;

/** The total that `entry`'s month will have once `entry` has replaced `storedEntry`. */
export function previewMonthTotal(
  input: SummaryInput,
  entry: EntryTime,
  storedEntry: EntryTime | null,
): Pick<MonthSummary, 'month' | 'totalMinutes' | 'goalHours'> {
  const inputWithoutEntry = storedEntry
    ? addEntryTime(input, { ...storedEntry, minutes: -storedEntry.minutes })
    : input;
  return summarizeMonth(addEntryTime(inputWithoutEntry, entry), getMonthOfDate(entry.date));
}

function addEntryTime(input: SummaryInput, { date, minutes, isCredit }: EntryTime): SummaryInput {
  if (isCredit) {
    return input;
  }
  const month = getMonthOfDate(date);
  const totals =
    input.entryTotals.find(candidate => candidate.month === month) ?? EMPTY_ENTRY_TOTALS;
  const otherTotals = input.entryTotals.filter(candidate => candidate.month !== month);
  const changedTotals = { ...totals, month, loggedMinutes: totals.loggedMinutes + minutes };
  return { ...input, entryTotals: [...otherTotals, changedTotals] };
}
