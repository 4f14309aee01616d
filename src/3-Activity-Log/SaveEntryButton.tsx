import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '../components/Button';
import { FailureNotice } from '../components/FailureNotice';
import { showSuccessToast } from '../components/toast';
import type { LogEntryInput } from '../domain/logEntries';
import { useSaveLogEntryMutation } from '../state/logEntryEndpoints';
import { useSaveTimerEntryMutation } from '../state/timerEndpoints';
import type { LogEntryValues } from './logEntryValues';

interface SaveEntryButtonProps {
  form: UseFormReturn<LogEntryValues>;
  createEntry(values: LogEntryValues): LogEntryInput;
  isFromTimer: boolean;
  isDisabled: boolean;
  onSaved(): void;
}

/** Holds the mutation's state, so that saving renders none of the form's fields again. */
export function SaveEntryButton({
  form,
  createEntry,
  isFromTimer,
  isDisabled,
  onSaved,
}: SaveEntryButtonProps): ReactElement {
  const { t } = useTranslation(['log', 'common']);
  const entryMutation = useSaveLogEntryMutation();
  const timerEntryMutation = useSaveTimerEntryMutation();
  const [saveEntry, { error, isSuccess }] = isFromTimer ? timerEntryMutation : entryMutation;

  async function submitEntry(values: LogEntryValues): Promise<void> {
    const result = await saveEntry(createEntry(values));
    if (!result.error) {
      onSaved();
      showSuccessToast(t('saved'));
    }
  }

  return (
    <>
      <FailureNotice failure={error} />
      <Button
        label={t('common:actions.save')}
        isDisabled={isDisabled || isSuccess}
        // After a failed validation, the keyboard could hide the field that has the error.
        onPress={form.handleSubmit(submitEntry, Keyboard.dismiss)}
      />
    </>
  );
}
