import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AddButton } from '../components/AddButton';
import { Card } from '../components/Card';
import { Divider } from '../components/Divider';
import { Notice } from '../components/Notice';
import { SectionedList } from '../components/SectionedList';
import { ReportSyncNotice } from '../components/records/ReportSyncNotice';
import { SubmittedReportCard } from '../components/records/SubmittedReportCard';
import { useSyncRefresh } from '../components/records/useSyncRefresh';
import { getFirstDate, getLastDate } from '../domain/calendar';
import { groupBy } from '../domain/groupBy';
import type { MonthSummary } from '../domain/monthSummary';
import type { CalendarDate, LogEntry, Stored } from '../domain/records';
import { useToday } from '../state/hooks';
import { DayEntriesSheet } from './DayEntriesSheet';
import { EntryRow } from './EntryRow';
import { MonthCalendar } from './MonthCalendar';
import { MonthTotals } from './MonthTotals';
import { SubmitBanner } from './SubmitBanner';

interface MonthDetailProps {
  summary: MonthSummary;
  entries: Stored<LogEntry>[];
}

export function MonthDetail({ summary, entries }: MonthDetailProps): ReactElement {
  const { t } = useTranslation('history');
  const navigation = useNavigation();
  const refreshProps = useSyncRefresh();
  const today = useToday();
  const [sheetDate, setSheetDate] = useState<CalendarDate | null>(null);
  const entriesByDate = groupBy(entries, entry => entry.date);
  const lastDate = getLastDate(summary.month);
  const isLocked = summary.submittedReport !== null;
  const hasCalendar = !isLocked || entries.length > 0;
  // Another phone's entry can be in a month that has not begun in this phone's time zone.
  const canAddEntry = !isLocked && getFirstDate(summary.month) <= today;

  function addEntry(date: CalendarDate): void {
    setSheetDate(null);
    navigation.navigate('LogEntry', { date });
  }

  const editEntry = useCallback(
    (entry: LogEntry) => {
      setSheetDate(null);
      navigation.navigate('LogEntry', { entryId: entry.id });
    },
    [navigation],
  );

  function openDate(date: CalendarDate): void {
    const [firstEntry, ...otherEntries] = entriesByDate.get(date) ?? [];
    if (!firstEntry) {
      addEntry(date);
    } else if (otherEntries.length === 0) {
      editEntry(firstEntry);
    } else {
      setSheetDate(date);
    }
  }

  return (
    <>
      <SectionedList
        {...refreshProps}
        initialItemCount={4}
        hasAddButton={canAddEntry}
        sections={[{ key: 'entries', title: t('entries.title'), data: entries }]}
        getItemKey={entry => entry.id}
        renderItem={entry => <EntryRow entry={entry} onEdit={isLocked ? undefined : editEntry} />}
        header={
          <>
            <ReportSyncNotice summary={summary} />
            {hasCalendar && (
              <Card>
                <MonthTotals summary={summary} />
                <Divider />
                <MonthCalendar
                  month={summary.month}
                  today={today}
                  entriesByDate={entriesByDate}
                  onSelect={isLocked ? undefined : openDate}
                />
              </Card>
            )}
            <SubmittedReportCard summary={summary} />
            <SubmitBanner summary={summary} />
          </>
        }
        empty={
          <Notice
            tone="neutral"
            icon="calendar-outline"
            message={isLocked ? t('entries.emptyLocked') : t('entries.empty')}
          />
        }
      />
      {canAddEntry && (
        <AddButton
          label={t('entries.add')}
          onPress={() => addEntry(lastDate < today ? lastDate : today)}
        />
      )}
      {sheetDate !== null && (
        <DayEntriesSheet
          date={sheetDate}
          entries={entriesByDate.get(sheetDate) ?? []}
          onAdd={addEntry}
          onEdit={editEntry}
          onClose={() => setSheetDate(null)}
        />
      )}
    </>
  );
}
