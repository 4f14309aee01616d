import { addDays, addMonths, getMonthOfDate } from './calendar';
import { getCongregationDate, getDeadlineDate, isReportOpen } from './deadlines';
import { toInstant } from './localTime';
import type { CalendarDate, Congregation, Month, Profile } from './records';

export interface ReminderSettings {
  reportReminder: { enabled: boolean; daysBefore: number };
  visitReminder: { enabled: boolean };
}

export const DEFAULT_REMINDER_SETTINGS: ReminderSettings = {
  reportReminder: { enabled: true, daysBefore: 3 },
  visitReminder: { enabled: false },
};
export const MAX_DAYS_BEFORE = 7;

const REPORT_REMINDER_TIME = '18:00';
const VISIT_REMINDER_TIME = '08:00';
// Several are scheduled so that they fire for someone who does not open the app in between.
// iOS keeps at most 64 scheduled notifications.
const REPORT_REMINDER_COUNT = 3;
const MAX_VISIT_REMINDER_COUNT = 30;

export interface ReminderRecords {
  submittedMonths: Month[];
  /** One date for each contact who has a planned visit. */
  nextVisitDates: CalendarDate[];
}

export interface ReminderInput extends ReminderRecords, Profile {
  now: Date;
  settings: ReminderSettings;
}

export interface ReportReminder {
  fireAt: Date;
  month: Month;
  daysLeft: number;
  /** False when an early deadline day puts the reminder before the report's opening date. */
  canSubmit: boolean;
}

export interface VisitReminder {
  fireAt: Date;
  date: CalendarDate;
  /** Visits planned for `date` or earlier. */
  dueCount: number;
}

/** Each list is ascending by `fireAt` and holds only future reminders. */
export interface ReminderSchedule {
  reportReminders: ReportReminder[];
  visitReminders: VisitReminder[];
}

export function computeReminderSchedule(input: ReminderInput): ReminderSchedule {
  return {
    reportReminders: input.settings.reportReminder.enabled ? listReportReminders(input) : [],
    visitReminders: input.settings.visitReminder.enabled ? listVisitReminders(input) : [],
  };
}

function listReportReminders(input: ReminderInput): ReportReminder[] {
  const { now, member, congregation, settings, submittedMonths } = input;
  const { daysBefore } = settings.reportReminder;
  const previousMonth = addMonths(getMonthOfDate(getCongregationDate(now, congregation)), -1);

  const reminders: ReportReminder[] = [];
  let month = previousMonth < member.firstReportMonth ? member.firstReportMonth : previousMonth;
  while (reminders.length < REPORT_REMINDER_COUNT) {
    const date = addDays(getDeadlineDate(month, congregation), -daysBefore);
    const fireAt = getFireTime(date, REPORT_REMINDER_TIME, congregation);
    if (fireAt > now && !submittedMonths.includes(month)) {
      const canSubmit = isReportOpen(month, congregation, fireAt);
      reminders.push({ fireAt, month, daysLeft: daysBefore, canSubmit });
    }
    month = addMonths(month, 1);
  }
  return reminders;
}

/** Only a date with a planned visit gets a reminder, so an overdue visit does not repeat daily. */
function listVisitReminders({ now, congregation, nextVisitDates }: ReminderInput): VisitReminder[] {
  const today = getCongregationDate(now, congregation);
  return [...new Set(nextVisitDates)]
    .filter(date => date >= today)
    .sort()
    .slice(0, MAX_VISIT_REMINDER_COUNT)
    .map(date => ({
      fireAt: getFireTime(date, VISIT_REMINDER_TIME, congregation),
      date,
      dueCount: nextVisitDates.filter(visitDate => visitDate <= date).length,
    }))
    .filter(reminder => reminder.fireAt > now);
}

function getFireTime(date: CalendarDate, time: string, congregation: Congregation): Date {
  return new Date(toInstant({ date, time }, congregation.timezone));
}
