import { addMonths, getMonthOfDate, MONTHS_PER_YEAR } from './calendar';
import { summarizeMonths, type MonthSummary, type SummaryInput } from './monthSummary';
import { getReportPrefill } from './reports';

interface CountedFigures {
  /** Null for a month with neither a report nor activity. */
  participated: boolean | null;
  returnVisits: number;
  studies: number;
}

/** The twelve months that end with the current one. */
export interface RecentMonths {
  months: MonthSummary[];
  totalMinutes: number;
  /** Over the complete months that expected a report or have a record. Null if there is none. */
  averageMinutes: number | null;
  returnVisits: number;
  participatedMonthCount: number;
}

/** A submitted report's figures, and otherwise the log's, as with `countedMinutes`. */
export function getCountedFigures(summary: MonthSummary): CountedFigures {
  const { participated, returnVisits, studies } =
    summary.submittedReport ?? getReportPrefill(summary);
  return {
    participated: participated ?? (summary.priorHours ? true : null),
    returnVisits,
    studies,
  };
}

export function hasRecords(summary: MonthSummary): boolean {
  const { entryCount, visitCount, submittedReport, priorHours } = summary;
  return entryCount > 0 || visitCount > 0 || submittedReport !== null || priorHours !== null;
}

export function summarizeRecentMonths(input: SummaryInput): RecentMonths {
  const lastMonth = getMonthOfDate(input.today);
  const firstMonth = addMonths(lastMonth, 1 - MONTHS_PER_YEAR);
  const months = summarizeMonths(input, { firstMonth, lastMonth });
  const averagedMonths = months
    .filter(summary => summary.month < lastMonth || summary.submittedReport)
    .filter(summary => summary.reportState !== 'not_expected' || hasRecords(summary));
  const figures = months.map(getCountedFigures);
  return {
    months,
    totalMinutes: sumCountedMinutes(months),
    averageMinutes:
      averagedMonths.length > 0 ? sumCountedMinutes(averagedMonths) / averagedMonths.length : null,
    returnVisits: figures.reduce((sum, { returnVisits }) => sum + returnVisits, 0),
    participatedMonthCount: figures.filter(({ participated }) => participated).length,
  };
}

function sumCountedMinutes(months: MonthSummary[]): number {
  return months.reduce((sum, { countedMinutes }) => sum + countedMinutes, 0);
}
