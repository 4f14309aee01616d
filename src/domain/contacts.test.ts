import { getRemainingNextVisit, getScheduleGroup } from './contacts';

test.each([
  ['2026-04-02', 'due'],
  ['2026-04-03', 'due'],
  ['2026-04-04', 'upcoming'],
  [null, 'unscheduled'],
])('on 3 April, a next visit of %s is %s', (nextVisitAt, expected) => {
  expect(getScheduleGroup(nextVisitAt, '2026-04-03')).toBe(expected);
});

test('a visit fulfils the next visit planned for its date', () => {
  expect(getRemainingNextVisit('2026-04-03', '2026-04-03')).toBeNull();
});

test('a visit leaves a next visit planned for a later date', () => {
  expect(getRemainingNextVisit('2026-04-03', '2026-03-20')).toBe('2026-04-03');
});
