import { RECORD_TYPES, type TypedRecord } from '../domain/syncedRecords';
import { getFormatters } from './formatters';
import { i18n } from '.';

/** Lists records by type, as in "2 log entries and the December report". */
export function describeUnsentRecords(records: TypedRecord[]): string {
  const { formatList, formatMonth } = getFormatters();
  const phrases = RECORD_TYPES.flatMap(type => {
    const [first, ...others] = records.filter(record => record.type === type);
    if (!first) {
      return [];
    }
    return first.type === 'reports' && others.length === 0
      ? i18n.t('sync:unsent.monthReport', { month: formatMonth(first.record.month) })
      : i18n.t(`sync:unsent.${type}`, { count: others.length + 1 });
  });
  return formatList(phrases);
}
