import { useEffect, useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { FormScreen } from '../components/FormScreen';
import { ListGroup } from '../components/ListGroup';
import { TextField } from '../components/form/TextField';
import { useDiscardGuard } from '../components/form/useDiscardGuard';
import { getMonthOfDate } from '../domain/calendar';
import { MAX_NOTE_LENGTH } from '../domain/limits';
import {
  countUnloggedVisits,
  validateLogEntry,
  type DayTotals,
  type LogEntryInput,
} from '../domain/logEntries';
import { hasSubmittedReport, summarizeMonth, type SummaryInput } from '../domain/monthSummary';
import type { CalendarDate, LogEntry } from '../domain/records';
import { getAssignedRole } from '../domain/roles';
import { getErrorMessage } from '../i18n/getErrorMessage';
import { useGetDayTotalsQuery } from '../state/logEntryEndpoints';
import { useIsFirstSyncPending } from '../state/useIsFirstSyncPending';
import { CreditField } from './CreditField';
import { DateChips } from './DateChips';
import { DeleteEntryButton } from './DeleteEntryButton';
import { DiscardTimerButton } from './DiscardTimerButton';
import { DurationField } from './DurationField';
import { MonthLockNotice } from './MonthLockNotice';
import { MonthPreview } from './MonthPreview';
import { ReturnVisitsField } from './ReturnVisitsField';
import { SaveEntryButton } from './SaveEntryButton';
import { toFormValues, toLogEntry, type LogEntryValues } from './logEntryValues';

const EMPTY_DAY: DayTotals = { minutes: 0, returnVisits: 0, visitCount: 0 };

interface LogEntryFormProps {
  input: SummaryInput;
  /** Null for a new entry. */
  storedEntry: LogEntry | null;
  initialDate?: CalendarDate;
  timerMinutes?: number;
}

export function LogEntryForm({
  input,
  storedEntry,
  initialDate = input.today,
  timerMinutes,
}: LogEntryFormProps): ReactElement {
  const { t } = useTranslation(['log', 'common']);
  const isFirstSyncPending = useIsFirstSyncPending();
  const [id] = useState(() => storedEntry?.id ?? createUuid());
  const form = useForm<LogEntryValues>({
    defaultValues: toFormValues(storedEntry ?? { date: initialDate, minutes: timerMinutes }),
  });
  const { control, formState, getFieldState, resetField, trigger } = form;
  const [date, isCredit] = useWatch({ control, name: ['date', 'isCredit'] });
  const { discardSheet, closeForm } = useDiscardGuard(formState.isDirty);
  const dayTotals: DayTotals = useGetDayTotalsQuery(
    { date, excludedEntryId: id },
    { selectFromResult: result => result.currentData ?? EMPTY_DAY },
  );

  // The widget's "+" returns to a form that is already open, which can be from an earlier day.
  const isDateOutdated =
    !storedEntry && !formState.isDirty && formState.defaultValues?.date !== initialDate;
  useEffect(() => {
    if (isDateOutdated) {
      resetField('date', { defaultValue: initialDate });
    }
  }, [isDateOutdated, initialDate, resetField]);

  // An error about the 24-hour limit must not outlive the date that it was about.
  useEffect(() => {
    if (getFieldState('duration').invalid) {
      trigger('duration');
    }
  }, [dayTotals, getFieldState, trigger]);

  const isFromTimer = timerMinutes !== undefined;
  const month = getMonthOfDate(date);
  const storedMonth = getMonthOfDate(storedEntry?.date ?? date);
  const lockedMonth = [storedMonth, month].find(candidate => hasSubmittedReport(input, candidate));
  const isRegular = getAssignedRole(input.member, month).reportingRole === 'regular';

  function createEntry(values: LogEntryValues): LogEntryInput {
    return toLogEntry(id, values, countUnloggedVisits(dayTotals));
  }

  function validateEntry(values: LogEntryValues): string | undefined {
    const code = validateLogEntry(createEntry(values), dayTotals.minutes);
    return code ? getErrorMessage({ code }) : undefined;
  }

  return (
    <FormScreen
      title={storedEntry ? t('editTitle') : t('common:titles.logActivity')}
      actions={
        <>
          {storedEntry && lockedMonth !== storedMonth && (
            <DeleteEntryButton entryId={id} onDeleted={closeForm} />
          )}
          {isFromTimer && <DiscardTimerButton onDiscarded={closeForm} />}
        </>
      }
      footer={
        <>
          {!lockedMonth && !isFirstSyncPending && (
            <MonthPreview control={control} input={input} storedEntry={storedEntry} />
          )}
          <SaveEntryButton
            form={form}
            createEntry={createEntry}
            isFromTimer={isFromTimer}
            isDisabled={Boolean(lockedMonth)}
            onSaved={closeForm}
          />
        </>
      }
    >
      <DateChips control={control} today={input.today} />
      {lockedMonth && <MonthLockNotice summary={summarizeMonth(input, lockedMonth)} />}
      <DurationField control={control} otherMinutes={dayTotals.minutes} validate={validateEntry} />
      <ListGroup>
        <ReturnVisitsField control={control} dayTotals={dayTotals} isToday={date === input.today} />
        {(isRegular || isCredit || storedEntry?.isCredit) && <CreditField control={control} />}
      </ListGroup>
      <TextField
        control={control}
        name="note"
        label={t('common:labels.note')}
        placeholder={t('common:labels.private')}
        maxLength={MAX_NOTE_LENGTH}
        multiline
      />
      {discardSheet}
    </FormScreen>
  );
}
