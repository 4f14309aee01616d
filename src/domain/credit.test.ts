import { applyCredit } from './credit';

test.each([
  [40, 10, 50],
  [40, 30, 55],
  [60, 10, 60],
  [0, 70, 55],
])('%i ministry hours and %i credit hours count as %i', (ministryHours, creditHours, expected) => {
  expect(applyCredit(ministryHours * 60, creditHours)).toBe(expected * 60);
});
