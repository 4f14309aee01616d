import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../components/ListGroup';
import { ListRow } from '../components/ListRow';
import { SectionHeader } from '../components/SectionHeader';
import { Stepper } from '../components/Stepper';
import { SwitchRow } from '../components/SwitchRow';
import { showFailureToast } from '../components/toast';
import { MAX_DAYS_BEFORE, type ReminderSettings } from '../domain/reminders';
import { capitalizeText, useFormatters } from '../i18n/formatters';
import { PermissionBanner } from '../reminders/PermissionBanner';
import { useAppDispatch, useAppSelector, useProfile } from '../state/hooks';
import { enableNotifications } from '../state/remindersSlice';
import { updateSettings } from '../state/settingsSlice';

export function ReminderSection(): ReactElement {
  const { t } = useTranslation('reminders');
  const { formatInstant } = useFormatters();
  const dispatch = useAppDispatch();
  const { timezone } = useProfile().congregation;
  const settings = useAppSelector(state => state.settings);
  const { permission, nextReportReminderAt } = useAppSelector(state => state.reminders);
  const { reportReminder, visitReminder } = settings;

  function switchReminder(name: keyof ReminderSettings, enabled: boolean): void {
    dispatch(updateSettings({ [name]: { ...settings[name], enabled } })).catch(showFailureToast);
    if (enabled && permission === 'undetermined') {
      dispatch(enableNotifications()).catch(showFailureToast);
    }
  }

  function changeDaysBefore(daysBefore: number): void {
    const changes = { reportReminder: { ...reportReminder, daysBefore } };
    dispatch(updateSettings(changes)).catch(showFailureToast);
  }

  return (
    <>
      <SectionHeader title={t('title')} />
      <PermissionBanner />
      <ListGroup>
        <SwitchRow
          icon="notifications-outline"
          title={t('settings.report')}
          value={reportReminder.enabled}
          onChange={enabled => switchReminder('reportReminder', enabled)}
        />
        {reportReminder.enabled && (
          <ListRow
            icon="alarm-outline"
            title={t('settings.daysBefore')}
            subtitle={
              permission === 'granted' &&
              nextReportReminderAt &&
              capitalizeText(formatInstant(nextReportReminderAt, timezone, 'dateTime'))
            }
            trailing={
              <Stepper
                label={t('settings.daysBefore')}
                value={reportReminder.daysBefore}
                max={MAX_DAYS_BEFORE}
                onChange={changeDaysBefore}
              />
            }
          />
        )}
        <SwitchRow
          icon="people-outline"
          title={t('settings.visits')}
          subtitle={t('settings.visitsHint')}
          value={visitReminder.enabled}
          onChange={enabled => switchReminder('visitReminder', enabled)}
        />
      </ListGroup>
    </>
  );
}
