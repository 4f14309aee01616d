import { listCalendarWeeks } from './listCalendarWeeks';

const SUNDAY = 0;
const MONDAY = 1;

test.each([
  ['2026-02', SUNDAY, '2026-02-01', '2026-02-28'],
  ['2026-02', MONDAY, '2026-01-26', '2026-03-01'],
  ['2026-03', MONDAY, '2026-02-23', '2026-04-05'],
  ['2032-02', SUNDAY, '2032-02-01', '2032-03-06'],
])('%s with weeks from day %i runs from %s to %s', (month, firstDayOfWeek, firstDate, lastDate) => {
  const dates = listCalendarWeeks(month, firstDayOfWeek).flat();
  expect([dates[0], dates.at(-1)]).toEqual([firstDate, lastDate]);
});
