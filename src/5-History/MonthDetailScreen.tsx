import type { ReactElement } from 'react';
import { LocalErrorState } from '../components/LocalErrorState';
import { ScreenScroll } from '../components/ScreenScroll';
import { StackScreen } from '../components/StackScreen';
import { capitalizeText, useFormatters } from '../i18n/formatters';
import type { ScreenProps } from '../navigation/routes';
import { useListMonthEntriesQuery } from '../state/logEntryEndpoints';
import { useMonthSummary } from '../state/monthSummaryHooks';
import { MonthDetail } from './MonthDetail';

export function MonthDetailScreen({ route }: ScreenProps<'MonthDetail'>): ReactElement {
  const { month } = route.params;
  const { formatMonth } = useFormatters();
  const { data: summary, ...summaryQuery } = useMonthSummary(month);
  const { currentData: entries, ...entriesQuery } = useListMonthEntriesQuery(month);
  const error = summaryQuery.error ?? entriesQuery.error;

  function refetchQueries(): void {
    summaryQuery.refetch();
    entriesQuery.refetch();
  }

  return (
    <StackScreen title={capitalizeText(formatMonth(month, 'monthYear'))}>
      {error ? (
        <ScreenScroll>
          <LocalErrorState failure={error} onRetry={refetchQueries} />
        </ScreenScroll>
      ) : (
        summary && entries && <MonthDetail summary={summary} entries={entries} />
      )}
    </StackScreen>
  );
}
