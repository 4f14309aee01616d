import type { Change } from '../domain/syncedRecords';
import { capitalizeText, joinDetails, type Formatters } from '../i18n/formatters';

/** The details by which a member recognizes a record, such as "3 Apr 2026 · 2 h". */
export function describeRecord(item: Change, formatters: Formatters): string {
  // A deleted record's personal fields are blank.
  return joinDetails(listDetails(item, formatters));
}

function listDetails(
  { type, record }: Change,
  { formatDate, formatDuration, formatMonth }: Formatters,
): string[] {
  switch (type) {
    case 'logEntries':
      return [formatDate(record.date, 'dayMonthYearShort'), formatDuration(record.minutes)];
    case 'contacts':
    case 'photos':
      return [record.label];
    case 'visits':
      return [formatDate(record.date, 'dayMonthYearShort'), record.topic];
    case 'monthSettings':
    case 'reports':
      return [capitalizeText(formatMonth(record.month, 'monthYear'))];
    case 'talks':
      return [record.title];
  }
}
