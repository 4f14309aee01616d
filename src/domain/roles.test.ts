import { buildMember, buildMonthSetting, buildReport } from '../../test/builders';
import { getAssignedRole, getMonthRole } from './roles';

const formerAssistant = buildMember({
  role: 'publisher',
  roleHistory: [
    { fromMonth: '2026-01', reportingRole: 'assistant', monthlyGoalHours: 30 },
    { fromMonth: '2026-04', reportingRole: 'publisher', monthlyGoalHours: null },
  ],
});

test('a role change applies from its month', () => {
  expect(getAssignedRole(formerAssistant, '2026-04').reportingRole).toBe('publisher');
});

test('a role change leaves earlier months alone', () => {
  expect(getAssignedRole(formerAssistant, '2026-03')).toEqual({
    reportingRole: 'assistant',
    goalHours: 30,
  });
});

test('a month before the first period uses the first period', () => {
  expect(getAssignedRole(formerAssistant, '2025-09').reportingRole).toBe('assistant');
});

test('a goal of 0 is no goal', () => {
  expect(getAssignedRole(buildMember({ monthlyGoalHours: 0 }), '2026-03').goalHours).toBeNull();
});

test('a month as assistant gives a publisher that role and the chosen goal', () => {
  const setting = buildMonthSetting({ month: '2026-05', assistantGoalHours: 15 });

  expect(getMonthRole(formerAssistant, '2026-05', setting, null)).toEqual({
    reportingRole: 'assistant',
    goalHours: 15,
  });
});

test('a month as assistant does not apply to a member who became a regular', () => {
  const setting = buildMonthSetting({ assistantGoalHours: 15 });

  expect(getMonthRole(buildMember({ role: 'regular' }), '2026-03', setting, null)).toEqual({
    reportingRole: 'regular',
    goalHours: 50,
  });
});

test('a submitted month keeps the role of its report', () => {
  const report = buildReport({ month: '2026-05', reportingRole: 'regular' });

  expect(getMonthRole(formerAssistant, '2026-05', null, report).reportingRole).toBe('regular');
});
