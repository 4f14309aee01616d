import { useMemo } from 'react';
import { summarizeMonth, type MonthSummary, type SummaryInput } from '../domain/monthSummary';
import type { Month } from '../domain/records';
import { useCongregationDate, useProfile, useToday } from './hooks';
import { useGetNonEntryRecordsQuery, useListEntryTotalsQuery } from './monthEndpoints';

interface QueryResult<Data> {
  /** Undefined until the first read succeeds. */
  data: Data | undefined;
  error: unknown;
  refetch(): unknown;
}

/**
 * The argument of `summarizeMonths` and `summarizeServiceYear`. It keeps its identity until a
 * record, the profile or the date changes, so it is the only dependency that a `useMemo` needs.
 */
export function useSummaryInput(): QueryResult<SummaryInput> {
  // Without `isFetching`, a refetch that changes nothing causes no render.
  const { entryTotals, ...entryQuery } = useListEntryTotalsQuery(undefined, {
    selectFromResult: ({ data, error }) => ({ entryTotals: data, error }),
  });
  const { records, ...recordQuery } = useGetNonEntryRecordsQuery(undefined, {
    selectFromResult: ({ data, error }) => ({ records: data, error }),
  });
  const profile = useProfile();
  const today = useToday();
  const congregationDate = useCongregationDate();
  const data = useMemo(
    () =>
      entryTotals && records && { entryTotals, ...records, ...profile, today, congregationDate },
    [entryTotals, records, profile, today, congregationDate],
  );
  return {
    data,
    error: entryQuery.error ?? recordQuery.error,
    refetch: () => Promise.all([entryQuery.refetch(), recordQuery.refetch()]),
  };
}

export function useMonthSummary(month: Month): QueryResult<MonthSummary> {
  const { data: input, ...query } = useSummaryInput();
  const data = useMemo(() => input && summarizeMonth(input, month), [input, month]);
  return { data, ...query };
}
