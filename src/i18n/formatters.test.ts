import { capitalizeText, getFormatters } from './formatters';
import { applyLanguage } from '.';

async function getLocaleFormatters(deviceLocale: string) {
  await applyLanguage(null, deviceLocale);
  return getFormatters();
}

test.each([
  ['en-GB', '1 March'],
  ['en-US', 'March 1'],
  ['es-MX', '1 de marzo'],
  ['pt-BR', '1 de março'],
  ['fr-FR', '1 mars'],
  ['de-DE', '1. März'],
])('a date follows the order of %s', async (locale, expected) => {
  const { formatDate } = await getLocaleFormatters(locale);

  expect(formatDate('2026-03-01', 'dayMonth')).toBe(expected);
});

test('a month that stands alone can be capitalized', async () => {
  const { formatMonth } = await getLocaleFormatters('es-MX');

  expect(capitalizeText(formatMonth('2027-01'))).toBe('Enero');
});

test.each([
  ['2026-03-07T23:00:00.000Z', '18:00'],
  ['2026-03-08T23:00:00.000Z', '19:00'],
])('the instant %s follows daylight saving time in the given zone', async (instant, expected) => {
  const { formatInstant } = await getLocaleFormatters('en-GB');

  expect(formatInstant(instant, 'America/New_York', 'time')).toBe(expected);
});

test('an instant takes its date from the given zone', async () => {
  const { formatInstant } = await getLocaleFormatters('en-GB');

  expect(formatInstant('2026-02-28T12:00:00.000Z', 'Pacific/Auckland', 'dayMonth')).toBe('1 March');
});

test.each([
  ['2027-01-14', 'today'],
  ['2027-01-15', 'tomorrow'],
  ['2027-01-13', 'yesterday'],
  ['2027-01-16', 'in 2 days'],
  ['2027-01-01', '13 days ago'],
  ['2026-12-24', '3 weeks ago'],
  ['2027-04-20', 'in 3 months'],
  ['2024-01-01', '3 years ago'],
])('on 14 January 2027, %s is "%s"', async (date, expected) => {
  const { formatRelativeDate } = await getLocaleFormatters('en-GB');

  expect(formatRelativeDate(date, '2027-01-14')).toBe(expected);
});

test.each([
  [0, '0 h'],
  [45, '45 min'],
  [120, '2 h'],
  [150, '2 h 30 min'],
])('%i minutes are "%s"', async (minutes, expected) => {
  const { formatDuration } = await getLocaleFormatters('en-GB');

  expect(formatDuration(minutes)).toBe(expected);
});

test('hours use the decimal separator of the locale', async () => {
  const { formatHours } = await getLocaleFormatters('pt-BR');

  expect(formatHours(23.5)).toBe('23,5 h');
});

test.each([
  [[], ''],
  [['Ana'], 'Ana'],
  [['Ana', 'Ben', 'Eva'], 'Ana, Ben and Eva'],
])('the list %j is "%s"', async (items, expected) => {
  const { formatList } = await getLocaleFormatters('en-GB');

  expect(formatList(items)).toBe(expected);
});

test('a service year names both of its calendar years', () => {
  expect(getFormatters().formatServiceYear(2026)).toBe('2026–27');
});

test.each([
  ['en-US', 0],
  ['en-GB', 1],
  ['es-MX', 0],
  ['es', 1],
  ['pt', 0],
  ['fr-CA', 0],
  ['fr', 1],
  ['de', 1],
])('the week in %s starts on day %i', async (locale, expected) => {
  const { firstDayOfWeek } = await getLocaleFormatters(locale);

  expect(firstDayOfWeek).toBe(expected);
});

test.each([
  ['weekdayDay', 'Friday 8'],
  ['weekdayDayShort', 'Fri 8'],
])('%s puts the weekday first in American English', async (style, expected) => {
  const { formatDate } = await getLocaleFormatters('en-US');

  expect(formatDate('2027-01-08', style)).toBe(expected);
});
