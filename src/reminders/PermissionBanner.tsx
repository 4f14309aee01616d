import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../components/Banner';
import { showFailureToast } from '../components/toast';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import { enableNotifications } from '../state/remindersSlice';

/** Shows on Home and in Settings while a reminder is on but the phone would not deliver it. */
export function PermissionBanner(): ReactElement | null {
  const { t } = useTranslation('reminders');
  const dispatch = useAppDispatch();
  const permission = useAppSelector(state => state.reminders.permission);
  const hasEnabledReminder = useAppSelector(
    ({ settings }) => settings.reportReminder.enabled || settings.visitReminder.enabled,
  );

  if (!hasEnabledReminder || permission === null || permission === 'granted') {
    return null;
  }
  return (
    <Banner
      icon="notifications-off-outline"
      title={t('permission.title')}
      message={t('permission.message')}
      action={{
        label: t('permission.allow'),
        'aria-label': t('permission.allowLabel'),
        onPress: () => dispatch(enableNotifications()).catch(showFailureToast),
      }}
    />
  );
}
