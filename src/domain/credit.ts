import { getWholeHours, MINUTES_PER_HOUR } from './duration';
import type { MonthSummary } from './monthSummary';

/** Credit raises a month's total up to this many hours. Ministry hours have no cap. */
export const CREDIT_CAP_HOURS = 55;

/** Credit counts in whole hours, and its leftover minutes do not carry. */
export function getCreditHours({ submittedReport, creditMinutes }: MonthSummary): number {
  return submittedReport?.creditHours ?? getWholeHours(creditMinutes);
}

/** The minutes that a month adds to the service year. */
export function applyCredit(ministryMinutes: number, creditHours: number): number {
  const combinedMinutes = ministryMinutes + creditHours * MINUTES_PER_HOUR;
  return Math.max(ministryMinutes, Math.min(combinedMinutes, CREDIT_CAP_HOURS * MINUTES_PER_HOUR));
}
