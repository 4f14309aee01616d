import { getStartOfDay, isSkippedTime, toInstant, toLocalDateTime } from './localTime';

const NEW_YORK = 'America/New_York';

test.each([
  ['before', '2026-03-07', '2026-03-07T15:00:00.000Z'],
  ['after', '2026-03-08', '2026-03-08T14:00:00.000Z'],
])('10:00 uses the offset of its own date %s the clocks change', (_, date, expected) => {
  expect(toInstant({ date, time: '10:00' }, NEW_YORK)).toBe(expected);
});

test('a repeated time resolves to its first occurrence', () => {
  const instant = toInstant({ date: '2026-11-01', time: '01:30' }, NEW_YORK);
  expect(instant).toBe('2026-11-01T05:30:00.000Z');
});

test('an evening talk keeps its local date after midnight UTC', () => {
  const start = toLocalDateTime('2026-04-20T00:30:00.000Z', NEW_YORK);
  expect(start).toEqual({ date: '2026-04-19', time: '20:30' });
});

test.each([
  ['2026-03-08', '01:59', NEW_YORK, false],
  ['2026-03-08', '02:30', NEW_YORK, true],
  ['2026-03-08', '03:00', NEW_YORK, false],
  ['2026-11-01', '01:30', NEW_YORK, false],
  ['2026-10-04', '02:15', 'Australia/Lord_Howe', true],
])('%s %s in %s is skipped: %s', (date, time, timeZone, expected) => {
  expect(isSkippedTime({ date, time }, timeZone)).toBe(expected);
});

test('a day whose midnight is skipped starts at 01:00', () => {
  const now = new Date('2026-09-06T15:00:00Z');
  expect(getStartOfDay(now, 'America/Santiago')).toBe('2026-09-06T04:00:00.000Z');
});
