import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { Button } from '../components/Button';
import { FormScreen } from '../components/FormScreen';
import { ListGroup } from '../components/ListGroup';
import { Notice } from '../components/Notice';
import { Stepper } from '../components/Stepper';
import { SwitchRow } from '../components/SwitchRow';
import { FieldRow } from '../components/form/FieldRow';
import { TextField } from '../components/form/TextField';
import { useDiscardGuard } from '../components/form/useDiscardGuard';
import { showSuccessToast } from '../components/toast';
import { getMonthOfDate } from '../domain/calendar';
import { MAX_NOTE_LENGTH } from '../domain/limits';
import { countUnloggedVisits, validateLogEntry, type DayTotals } from '../domain/logEntries';
import { hasSubmittedReport, summarizeMonth, type SummaryInput } from '../domain/monthSummary';
import type { CalendarDate, LogEntry } from '../domain/records';
import { getAssignedRole } from '../domain/roles';
import { getErrorMessage } from '../i18n/getErrorMessage';
import { useGetDayTotalsQuery, useSaveLogEntryMutation } from '../state/logEntryEndpoints';
import { useSaveTimerEntryMutation } from '../state/timerEndpoints';
import { DateChips } from './DateChips';
import { DeleteEntryButton } from './DeleteEntryButton';
import { DiscardTimerButton } from './DiscardTimerButton';
import { DurationField } from './DurationField';
import { MonthLockNotice } from './MonthLockNotice';
import { MonthPreview } from './MonthPreview';
import { toFormValues, toLogEntry, toMinutes, type LogEntryValues } from './logEntryValues';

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
  const navigation = useNavigation();
  const [id] = useState(() => storedEntry?.id ?? createUuid());
  const { control, handleSubmit, trigger, formState } = useForm<LogEntryValues>({
    defaultValues: toFormValues(storedEntry ?? { date: initialDate, minutes: timerMinutes }),
  });
  const [date, duration, isCredit] = useWatch({ control, name: ['date', 'duration', 'isCredit'] });
  const { discardSheet, disableGuard } = useDiscardGuard(formState.isDirty);

  const { currentData: dayTotals = EMPTY_DAY } = useGetDayTotalsQuery({
    date,
    excludedEntryId: id,
  });
  const unloggedVisitCount = countUnloggedVisits(dayTotals);
  const { isSubmitted } = formState;
  // An error about the 24-hour limit must not outlive the date that it was about.
  useEffect(() => {
    if (isSubmitted) {
      trigger('duration');
    }
  }, [dayTotals, isSubmitted, trigger]);

  const isFromTimer = timerMinutes !== undefined;
  const entryMutation = useSaveLogEntryMutation();
  const timerEntryMutation = useSaveTimerEntryMutation();
  const [saveEntry, { error: saveError, isSuccess: isSaved }] = isFromTimer
    ? timerEntryMutation
    : entryMutation;

  const month = getMonthOfDate(date);
  const storedMonth = getMonthOfDate(storedEntry?.date ?? date);
  const lockedMonth = [storedMonth, month].find(candidate => hasSubmittedReport(input, candidate));
  const offersCredit =
    getAssignedRole(input.member, month).reportingRole === 'regular' ||
    isCredit ||
    storedEntry?.isCredit;

  function validateEntry(values: LogEntryValues): string | undefined {
    const code = validateLogEntry(toLogEntry(id, values, unloggedVisitCount), dayTotals.minutes);
    return code ? getErrorMessage({ code }) : undefined;
  }

  function closeScreen(): void {
    disableGuard();
    navigation.goBack();
  }

  async function submitEntry(values: LogEntryValues): Promise<void> {
    const { error } = await saveEntry(toLogEntry(id, values, unloggedVisitCount));
    if (!error) {
      closeScreen();
      showSuccessToast(t('saved'));
    }
  }

  return (
    <FormScreen
      title={storedEntry ? t('editTitle') : t('title')}
      actions={
        <>
          {storedEntry && lockedMonth !== storedMonth && (
            <DeleteEntryButton entryId={id} onDeleted={closeScreen} />
          )}
          {isFromTimer && <DiscardTimerButton onDiscarded={closeScreen} />}
        </>
      }
      footer={
        <>
          {saveError && <Notice tone="danger" message={getErrorMessage(saveError)} />}
          {!lockedMonth && (
            <MonthPreview
              input={input}
              entry={{ date, minutes: toMinutes(duration), isCredit }}
              storedEntry={storedEntry}
            />
          )}
          <Button
            label={t('common:actions.save')}
            isDisabled={Boolean(lockedMonth) || isSaved}
            onPress={handleSubmit(submitEntry)}
          />
        </>
      }
    >
      <DateChips control={control} today={input.today} />
      {lockedMonth && <MonthLockNotice summary={summarizeMonth(input, lockedMonth)} />}
      <DurationField control={control} otherMinutes={dayTotals.minutes} validate={validateEntry} />
      <ListGroup>
        <Controller
          control={control}
          name="returnVisits"
          rules={{ deps: 'duration' }}
          render={({ field }) => (
            <FieldRow
              label={t('returnVisits')}
              hint={
                dayTotals.visitCount > 0
                  ? t(date === input.today ? 'visitsToday' : 'visitsThatDay', {
                      count: dayTotals.visitCount,
                    })
                  : undefined
              }
            >
              <Stepper
                label={t('returnVisits')}
                value={field.value ?? unloggedVisitCount}
                onChange={field.onChange}
              />
            </FieldRow>
          )}
        />
        {offersCredit && (
          <Controller
            control={control}
            name="isCredit"
            render={({ field }) => (
              <SwitchRow
                title={t('credit.label')}
                subtitle={t('credit.hint')}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        )}
      </ListGroup>
      <TextField
        control={control}
        name="note"
        label={t('note.label')}
        placeholder={t('note.placeholder')}
        maxLength={MAX_NOTE_LENGTH}
        multiline
      />
      {discardSheet}
    </FormScreen>
  );
}
