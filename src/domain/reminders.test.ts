import { buildCongregation, buildMember } from '../../test/builders';
import { addDays } from './calendar';
import {
  computeReminderSchedule,
  DEFAULT_REMINDER_SETTINGS,
  type ReminderInput,
} from './reminders';

function computeSchedule(overrides: Partial<ReminderInput> = {}) {
  return computeReminderSchedule({
    now: new Date('2026-03-02T15:00:00Z'),
    member: buildMember({ firstReportMonth: '2025-01' }),
    congregation: buildCongregation(),
    settings: DEFAULT_REMINDER_SETTINGS,
    submittedMonths: [],
    nextVisitDates: [],
    ...overrides,
  });
}

describe('report reminders', () => {
  function listReminderMonths(overrides: Partial<ReminderInput>) {
    return computeSchedule(overrides).reportReminders.map(reminder => reminder.month);
  }

  test('fire at 18:00 congregation time, 3 days before each of the next three deadlines', () => {
    expect(computeSchedule().reportReminders).toMatchObject([
      { month: '2026-02', fireAt: new Date('2026-03-17T22:00:00Z') },
      { month: '2026-03', fireAt: new Date('2026-04-17T22:00:00Z') },
      { month: '2026-04', fireAt: new Date('2026-05-17T22:00:00Z') },
    ]);
  });

  test('stay at 18:00 when the clocks change between reminder and deadline', () => {
    const congregation = buildCongregation({ deadlineDay: 10 });

    const [reminder] = computeSchedule({ congregation }).reportReminders;

    expect(reminder?.fireAt).toEqual(new Date('2026-03-07T23:00:00Z'));
  });

  test('fire on the deadline day when daysBefore is 0', () => {
    const settings = {
      ...DEFAULT_REMINDER_SETTINGS,
      reportReminder: { enabled: true, daysBefore: 0 },
    };

    const [reminder] = computeSchedule({ settings }).reportReminders;

    expect(reminder?.fireAt).toEqual(new Date('2026-03-20T22:00:00Z'));
  });

  test('skip a submitted month', () => {
    const months = listReminderMonths({ submittedMonths: ['2026-02'] });

    expect(months).toEqual(['2026-03', '2026-04', '2026-05']);
  });

  test('skip a reminder whose time has come', () => {
    const months = listReminderMonths({ now: new Date('2026-03-17T22:00:00Z') });

    expect(months).toEqual(['2026-03', '2026-04', '2026-05']);
  });

  test('start at the first month that expects a report', () => {
    const months = listReminderMonths({ member: buildMember({ firstReportMonth: '2026-12' }) });

    expect(months).toEqual(['2026-12', '2027-01', '2027-02']);
  });

  test('mark a reminder that fires before its report opens', () => {
    const congregation = buildCongregation({ deadlineDay: 1 });

    const [reminder] = computeSchedule({ congregation }).reportReminders;

    expect(reminder).toMatchObject({ fireAt: new Date('2026-03-29T22:00:00Z'), canSubmit: false });
  });

  test('are empty when switched off', () => {
    const settings = {
      ...DEFAULT_REMINDER_SETTINGS,
      reportReminder: { enabled: false, daysBefore: 3 },
    };

    expect(listReminderMonths({ settings })).toEqual([]);
  });
});

describe('visit reminders', () => {
  const settings = { ...DEFAULT_REMINDER_SETTINGS, visitReminder: { enabled: true } };

  test('are off by default', () => {
    expect(computeSchedule({ nextVisitDates: ['2026-03-05'] }).visitReminders).toEqual([]);
  });

  test('fire at 08:00 on a planned date and count overdue visits too', () => {
    const nextVisitDates = ['2026-03-05', '2026-02-20', '2026-03-05'];

    expect(computeSchedule({ settings, nextVisitDates }).visitReminders).toEqual([
      { date: '2026-03-05', fireAt: new Date('2026-03-05T13:00:00Z'), dueCount: 3 },
    ]);
  });

  test('skip today once the morning has passed', () => {
    const nextVisitDates = ['2026-03-02'];

    expect(computeSchedule({ settings, nextVisitDates }).visitReminders).toEqual([]);
  });

  test('are limited to the 30 nearest dates', () => {
    const nextVisitDates = Array.from({ length: 90 }, (_, index) => addDays('2026-05-31', -index));

    const { visitReminders } = computeSchedule({ settings, nextVisitDates });

    expect(visitReminders.at(-1)?.date).toBe('2026-04-01');
  });
});
