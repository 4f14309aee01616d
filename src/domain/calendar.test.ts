import {
  addDays,
  addMonths,
  countDaysBetween,
  getDayOfWeek,
  getLastDate,
  getLocalDate,
  getMonthOfDate,
  listMonths,
} from './calendar';

test.each([
  ['Pacific/Auckland', '2026-03-01'],
  ['Pacific/Honolulu', '2026-02-28'],
])('one instant in %s is the date %s', (timeZone, expected) => {
  expect(getLocalDate(new Date('2026-02-28T21:00:00Z'), timeZone)).toBe(expected);
});

test('a date belongs to the month that it names', () => {
  expect(getMonthOfDate('2026-03-01')).toBe('2026-03');
});

test.each([
  ['2026-12', 1, '2027-01'],
  ['2026-01', -1, '2025-12'],
  ['2026-03', -27, '2023-12'],
])('%s plus %i months is %s', (month, monthCount, expected) => {
  expect(addMonths(month, monthCount)).toBe(expected);
});

test.each([
  ['2026-12-31', 1, '2027-01-01'],
  ['2028-03-01', -1, '2028-02-29'],
  ['2026-03-07', 2, '2026-03-09'],
])('%s plus %i days is %s', (date, dayCount, expected) => {
  expect(addDays(date, dayCount)).toBe(expected);
});

test.each([
  ['2026-02', '2026-02-28'],
  ['2028-02', '2028-02-29'],
  ['2100-02', '2100-02-28'],
  ['2026-12', '2026-12-31'],
])('%s ends on %s', (month, expected) => {
  expect(getLastDate(month)).toBe(expected);
});

test('the day count is whole across a daylight saving change', () => {
  expect(countDaysBetween('2026-03-01', '2026-03-20')).toBe(19);
});

test('the day count to an earlier date is negative', () => {
  expect(countDaysBetween('2026-04-21', '2026-04-20')).toBe(-1);
});

test('Sunday is day 0 of the week', () => {
  expect(getDayOfWeek('2026-03-01')).toBe(0);
});

test('a month range includes both ends', () => {
  expect(listMonths('2025-11', '2026-01')).toEqual(['2025-11', '2025-12', '2026-01']);
});

test('a reversed month range is empty', () => {
  expect(listMonths('2026-03', '2026-01')).toEqual([]);
});
