import { useMemo } from 'react';
import { summarizeMonth, type MonthSummary, type SummaryInput } from '../domain/monthSummary';
import type { Month } from '../domain/records';
import { useCongregationDate, useProfile, useToday } from './hooks';
import { useGetMonthRecordsQuery } from './monthEndpoints';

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
  const { records, error, refetch } = useGetMonthRecordsQuery(undefined, {
    // Without `isFetching`, a refetch that changes nothing causes no render.
    selectFromResult: result => ({ records: result.data, error: result.error }),
  });
  const profile = useProfile();
  const today = useToday();
  const congregationDate = useCongregationDate();
  const data = useMemo(
    () => records && { ...records, ...profile, today, congregationDate },
    [records, profile, today, congregationDate],
  );
  return { data, error, refetch };
}

export function useMonthSummary(month: Month): QueryResult<MonthSummary> {
  const { data: input, ...query } = useSummaryInput();
  const data = useMemo(() => input && summarizeMonth(input, month), [input, month]);
  return { data, ...query };
}
