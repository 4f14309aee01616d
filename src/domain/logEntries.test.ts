import { countUnloggedVisits, validateLogEntry } from './logEntries';

test('an entry needs minutes or a return visit', () => {
  expect(validateLogEntry({ minutes: 0, returnVisits: 0 }, 0)).toBe('entry_empty');
});

test('a return visit alone is a valid entry', () => {
  expect(validateLogEntry({ minutes: 0, returnVisits: 1 }, 0)).toBeNull();
});

test.each([20, -15, NaN])('%d minutes are refused', minutes => {
  expect(validateLogEntry({ minutes, returnVisits: 0 }, 0)).toBe('minutes_invalid');
});

test("a date's entries can add up to exactly 24 hours", () => {
  expect(validateLogEntry({ minutes: 60, returnVisits: 0 }, 23 * 60)).toBeNull();
});

test("a date's entries cannot add up to more than 24 hours", () => {
  expect(validateLogEntry({ minutes: 75, returnVisits: 0 }, 23 * 60)).toBe('daily_limit_exceeded');
});

test('visits that an entry already counts are not prefilled again', () => {
  expect(countUnloggedVisits({ minutes: 60, returnVisits: 1, visitCount: 3 })).toBe(2);
});

test('the prefilled return visit count is never negative', () => {
  expect(countUnloggedVisits({ minutes: 60, returnVisits: 4, visitCount: 1 })).toBe(0);
});
