import type { ListSection } from '../components/SectionedList';
import { getLocalDate, getMonthOfDate, getYear } from '../domain/calendar';
import { groupBy } from '../domain/groupBy';
import type { Instant, Month, Stored, Talk } from '../domain/records';
import { capitalizeText, type Formatters } from '../i18n/formatters';

/** Keeps the order of `talks`. A month outside the year of `now` has its year in the title. */
export function groupTalksByMonth(
  talks: Stored<Talk>[],
  timeZone: string,
  now: Instant,
  { formatMonth }: Formatters,
): ListSection<Stored<Talk>>[] {
  const getMonth = (instant: Instant): Month =>
    getMonthOfDate(getLocalDate(new Date(instant), timeZone));
  const currentYear = getYear(getMonth(now));
  return [...groupBy(talks, talk => getMonth(talk.date))].map(([month, data]) => ({
    key: month,
    title: capitalizeText(
      formatMonth(month, getYear(month) === currentYear ? 'month' : 'monthYear'),
    ),
    data,
  }));
}
