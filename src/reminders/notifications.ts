import { getOpeningDate } from '../domain/deadlines';
import type { Month } from '../domain/records';
import type { ReminderSchedule, ReportReminder, VisitReminder } from '../domain/reminders';
import { i18n } from '../i18n';
import { getFormatters } from '../i18n/formatters';
import { LINK_PREFIX } from '../navigation/deepLinks';
import type { LocalNotification, ScheduledNotification } from '../platform/services';

// A notification replaces any other that has its id, so each kind has its own leading digit.
const ID_PREFIXES = { report: 1, visits: 2, push: 3 };

export function createScheduledNotifications(schedule: ReminderSchedule): ScheduledNotification[] {
  return [
    ...schedule.reportReminders.map(createReportNotification),
    ...schedule.visitReminders.map(createVisitNotification),
  ];
}

export function createPushNotification(month: Month, isDueToday: boolean): LocalNotification {
  const titleKey = isDueToday ? 'reportDueToday' : 'reportAwaited';
  return {
    id: createId('push', month),
    title: i18n.t(`reminders:notifications.${titleKey}`, {
      month: getFormatters().formatMonth(month),
    }),
    body: i18n.t('reminders:notifications.reportReady'),
    url: createReportLink(month),
  };
}

function createReportNotification(reminder: ReportReminder): ScheduledNotification {
  const { formatDate, formatMonth } = getFormatters();
  const month = formatMonth(reminder.month);
  const openingDate = formatDate(getOpeningDate(reminder.month), 'dayMonth');
  return {
    id: createId('report', reminder.month),
    fireAt: reminder.fireAt,
    title:
      reminder.daysLeft === 0
        ? i18n.t('reminders:notifications.reportDueToday', { month })
        : i18n.t('reminders:notifications.reportDue', { month, count: reminder.daysLeft }),
    body: reminder.canSubmit
      ? i18n.t('reminders:notifications.reportReady')
      : i18n.t('reminders:notifications.reportOpens', { date: openingDate }),
    url: createReportLink(reminder.month),
  };
}

/** It names nobody, because it shows on the lock screen. */
function createVisitNotification({ fireAt, date, dueCount }: VisitReminder): ScheduledNotification {
  return {
    id: createId('visits', date),
    fireAt,
    title: i18n.t('reminders:notifications.visitsDue', { count: dueCount }),
    body: i18n.t('reminders:notifications.visitsHint'),
    url: `${LINK_PREFIX}visits`,
  };
}

function createReportLink(month: Month): string {
  return `${LINK_PREFIX}report/${month}`;
}

function createId(kind: keyof typeof ID_PREFIXES, monthOrDate: string): number {
  return Number(`${ID_PREFIXES[kind]}${monthOrDate.replaceAll('-', '')}`);
}
