import { CHANGE_TYPES, type Change } from '../domain/syncedRecords';
import { getFormatters } from './formatters';
import { i18n } from '.';

/** Lists records by type, as in "2 log entries and the December report". */
export function describeUnsentRecords(records: Change[]): string {
  const { formatList, formatMonth } = getFormatters();
  const phrases = CHANGE_TYPES.flatMap(type => {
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
