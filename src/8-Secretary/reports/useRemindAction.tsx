import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/schemas';
import type { Action } from '../../components/Button';
import { showFailureToast } from '../../components/toast';
import { useRemindMembersMutation, type ReportFilter } from '../../state/adminReportEndpoints';
import { ReminderSheet } from './ReminderSheet';

interface RemindAction {
  /** Undefined if no missing member has an e-mail address. */
  remindAction?: Action;
  reminderSheet?: ReactElement;
}

export function useRemindAction(
  filter: ReportFilter,
  missingMembers: Schemas['MissingMember'][],
): RemindAction {
  const { t } = useTranslation('secretary');
  const [remindMembers, { data, isLoading, reset }] = useRemindMembersMutation();
  const memberCount = missingMembers.filter(member => member.accessStatus !== 'paper').length;

  async function sendReminders(): Promise<void> {
    const { error } = await remindMembers(filter);
    if (error) {
      showFailureToast(error);
    }
  }

  const action = {
    label: t('remind.action', { memberCount }),
    onPress: sendReminders,
    isBusy: isLoading,
  };
  return {
    remindAction: memberCount > 0 ? action : undefined,
    // It opens at once, because iOS cannot present it after the user has opened another sheet.
    reminderSheet: (isLoading || data) && <ReminderSheet result={data} onClose={reset} />,
  };
}
