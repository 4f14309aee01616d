import { getGoalRatio, getPace } from './pace';

test('nobody is behind on the first day of a month', () => {
  expect(getPace(0, 30, '2026-04-01').status).toBe('on_pace');
});

test('a third of the goal after a third of the month is on pace', () => {
  expect(getPace(10 * 60, 30, '2026-04-11').status).toBe('on_pace');
});

test('less than an even share is behind', () => {
  expect(getPace(10 * 60 - 15, 30, '2026-04-11').status).toBe('behind');
});

test('the daily time is rounded up to five minutes', () => {
  expect(getPace(23.5 * 60, 50, '2027-01-14').requiredMinutesPerDay).toBe(90);
});

test('on the last day of the year the whole remainder falls on that day', () => {
  expect(getPace(45 * 60, 50, '2026-12-31')).toEqual({
    status: 'behind',
    remainingMinutes: 300,
    expectedRatio: 30 / 31,
    remainingDayCount: 1,
    requiredMinutesPerDay: 300,
  });
});

test('an exceeded goal leaves nothing to do', () => {
  expect(getPace(52 * 60, 50, '2026-04-25')).toMatchObject({
    status: 'reached',
    remainingMinutes: 0,
    requiredMinutesPerDay: 0,
  });
});

test('the goal ratio stops at 1', () => {
  expect(getGoalRatio(60 * 60, 50)).toBe(1);
});
