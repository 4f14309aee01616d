import { MILLISECONDS_PER_MINUTE } from './duration';
import {
  formatElapsedTime,
  getElapsedMilliseconds,
  getLoggableMinutes,
  getTimerRemainder,
  isTimerOvernight,
  pauseTimer,
  startTimer,
} from './timer';

const START_TIME = Date.parse('2026-04-14T13:00:00Z');

function getTimeAfter(minutes: number) {
  return new Date(START_TIME + minutes * MILLISECONDS_PER_MINUTE);
}

const runningTimer = startTimer(null, getTimeAfter(0), '2026-04-14');

test('a running timer measures from its start', () => {
  expect(getElapsedMilliseconds(runningTimer, getTimeAfter(100))).toBe(
    100 * MILLISECONDS_PER_MINUTE,
  );
});

test('a pause is not measured', () => {
  const pausedTimer = pauseTimer(runningTimer, getTimeAfter(20));
  const resumedTimer = startTimer(pausedTimer, getTimeAfter(50), '2026-04-14');

  expect(getElapsedMilliseconds(resumedTimer, getTimeAfter(60))).toBe(30 * MILLISECONDS_PER_MINUTE);
});

test('a clock that moves back does not make the timer negative', () => {
  expect(getElapsedMilliseconds(runningTimer, getTimeAfter(-60))).toBe(0);
});

test('loggable time is rounded down to 15 minutes', () => {
  expect(getLoggableMinutes(runningTimer, getTimeAfter(104))).toBe(90);
});

describe('after 1 h 40 min', () => {
  const now = getTimeAfter(100);
  const timer = pauseTimer(runningTimer, now);

  test('saving 1 h 30 min leaves 10 minutes on the timer', () => {
    expect(getTimerRemainder(timer, 90, now)?.accumulatedMilliseconds).toBe(
      10 * MILLISECONDS_PER_MINUTE,
    );
  });

  test.each([60, 105])('saving a corrected %i minutes clears the timer', savedMinutes => {
    expect(getTimerRemainder(timer, savedMinutes, now)).toBeNull();
  });
});

describe('on the next day', () => {
  const now = getTimeAfter(24 * 60);
  const remainder = pauseTimer(runningTimer, getTimeAfter(10));

  test('a timer that still runs is overnight', () => {
    expect(isTimerOvernight(runningTimer, now, '2026-04-15')).toBe(true);
  });

  test('a remainder is not overnight', () => {
    expect(isTimerOvernight(remainder, now, '2026-04-15')).toBe(false);
  });

  test('a resumed remainder belongs to the new day', () => {
    expect(startTimer(remainder, now, '2026-04-15').startDate).toBe('2026-04-15');
  });

  test('resumed loggable time keeps the day it started', () => {
    const pausedTimer = pauseTimer(runningTimer, getTimeAfter(60));

    expect(startTimer(pausedTimer, now, '2026-04-15').startDate).toBe('2026-04-14');
  });
});

test('elapsed time does not wrap after 24 hours', () => {
  expect(formatElapsedTime((25 * 60 + 7) * MILLISECONDS_PER_MINUTE + 9_500)).toBe('25:07:09');
});
