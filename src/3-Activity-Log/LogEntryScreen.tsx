import { skipToken } from '@reduxjs/toolkit/query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/EmptyState';
import { FormScreen } from '../components/FormScreen';
import { LocalErrorState } from '../components/LocalErrorState';
import type { ScreenProps } from '../navigation/routes';
import { useFindLogEntryQuery } from '../state/logEntryEndpoints';
import { useSummaryInput } from '../state/monthSummaryHooks';
import { LogEntryForm } from './LogEntryForm';

export function LogEntryScreen({ route }: ScreenProps<'LogEntry'>): ReactElement {
  const { entryId, date, timerMinutes } = route.params ?? {};
  const { t } = useTranslation(['log', 'common']);
  const inputQuery = useSummaryInput();
  const entryQuery = useFindLogEntryQuery(entryId ?? skipToken);

  // The form keeps the entry as it was opened, so a deletion on another phone does not close it.
  const [storedEntry, setStoredEntry] = useState(entryQuery.data ?? null);
  if (!storedEntry && entryQuery.data) {
    setStoredEntry(entryQuery.data);
  }

  if (inputQuery.data && (!entryId || storedEntry)) {
    return (
      <LogEntryForm
        input={inputQuery.data}
        storedEntry={storedEntry}
        initialDate={date}
        timerMinutes={timerMinutes}
      />
    );
  }
  const failedQuery = [inputQuery, entryQuery].find(query => query.error);
  return (
    <FormScreen title={entryId ? t('editTitle') : t('common:titles.logActivity')}>
      {failedQuery && <LocalErrorState failure={failedQuery.error} onRetry={failedQuery.refetch} />}
      {entryQuery.data === null && (
        <EmptyState
          icon="time-outline"
          title={t('missingTitle')}
          message={t('common:deletedElsewhere')}
        />
      )}
    </FormScreen>
  );
}
