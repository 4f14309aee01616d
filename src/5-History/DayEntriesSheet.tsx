import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../components/BottomSheet';
import { Button } from '../components/Button';
import { ListGroup } from '../components/ListGroup';
import { SheetRows } from '../components/SheetRows';
import type { CalendarDate, LogEntry, Stored } from '../domain/records';
import { capitalizeText, useFormatters } from '../i18n/formatters';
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
      title={capitalizeText(formatDate(date, 'weekdayDayMonth'))}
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
      <SheetRows>
        <ListGroup>
          {entries.map(entry => (
            <EntryRow key={entry.id} entry={entry} onEdit={onEdit} />
          ))}
        </ListGroup>
      </SheetRows>
    </BottomSheet>
  );
}
