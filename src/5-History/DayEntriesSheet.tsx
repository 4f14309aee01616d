import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BottomSheet } from '../components/BottomSheet';
import { Button } from '../components/Button';
import { ListGroup } from '../components/ListGroup';
import type { CalendarDate, LogEntry, Stored } from '../domain/records';
import { capitalize, useFormatters } from '../i18n/formatters';
import { SPACING } from '../theme';
import { EntryRow } from './EntryRow';

interface DayEntriesSheetProps {
  date: CalendarDate;
  entries: Stored<LogEntry>[];
  onAdd(date: CalendarDate): void;
  onEdit(entry: LogEntry): void;
  onClose(): void;
}

/** Asks which entry to edit on a date that has several. */
export function DayEntriesSheet({
  date,
  entries,
  onAdd,
  onEdit,
  onClose,
}: DayEntriesSheetProps): ReactElement {
  const { t } = useTranslation('history');
  const { formatDate } = useFormatters();
  return (
    <BottomSheet
      isVisible
      title={capitalize(formatDate(date, 'weekdayDayMonth'))}
      onClose={onClose}
      footer={
        <Button
          variant="outline"
          icon="add"
          label={t('calendar.addAnother')}
          onPress={() => onAdd(date)}
        />
      }
    >
      <View style={styles.rows}>
        <ListGroup>
          {entries.map(entry => (
            <EntryRow key={entry.id} entry={entry} onEdit={onEdit} />
          ))}
        </ListGroup>
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  // Rows have their own padding.
  rows: { marginHorizontal: -SPACING.lg },
});
