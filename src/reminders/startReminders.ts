import { getReminderRecords } from '../database/reminderRepository';
import type { Profile } from '../domain/records';
import { computeReminderSchedule } from '../domain/reminders';
import type { Unsubscribe } from '../platform/services';
import { getDatabase } from '../state/AppContext';
import { addLocalDataListener } from '../state/localDataListener';
import { nextReportReminderChanged, refreshNotificationPermission } from '../state/remindersSlice';
import type { AppThunk } from '../state/store';
import { createScheduledNotifications } from './notifications';

/** Keeps the operating system's scheduled notifications equal to `computeReminderSchedule`. */
export function startReminders(): AppThunk<Unsubscribe> {
  return (dispatch, getState, context) => {
    const { clock, notifications } = context.services;
    let appliedScheduleKey: string | null = null;

    async function updateReminders(): Promise<void> {
      const { isStarting, startupFailure, profile } = getState().session;
      if (isStarting || startupFailure) {
        // The records are unknown, so what an earlier launch scheduled stays.
        return;
      }
      if (profile?.member.active) {
        await applySchedule(profile);
      } else {
        appliedScheduleKey = null;
        await notifications.cancelAll();
      }
    }

    async function applySchedule(profile: Profile): Promise<void> {
      const { settings, reminders } = getState();
      const records = await getDatabase(context).runQuery(getReminderRecords);
      const now = clock.getNow();
      const schedule = computeReminderSchedule({ ...records, ...profile, settings, now });
      dispatch(
        nextReportReminderChanged(schedule.reportReminders[0]?.fireAt.toISOString() ?? null),
      );

      const scheduledNotifications = createScheduledNotifications(schedule);
      // iOS discards what is scheduled without the permission, so a new permission reschedules.
      const scheduleKey = JSON.stringify([reminders.permission, scheduledNotifications]);
      if (scheduleKey !== appliedScheduleKey) {
        await notifications.replaceSchedule(scheduledNotifications);
        appliedScheduleKey = scheduleKey;
      }
    }

    function refreshPermission(): void {
      dispatch(refreshNotificationPermission()).catch(console.error);
    }

    const subscriptions = [
      // The clock also ticks when the user returns from the system's settings.
      clock.onTick(refreshPermission),
      dispatch(
        addLocalDataListener({
          tables: ['reports', 'contacts'],
          selectors: [state => state.settings, state => state.reminders.permission],
          effect: updateReminders,
        }),
      ),
    ];
    refreshPermission();
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  };
}
