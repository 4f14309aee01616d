import type { Member, Month, MonthSetting, Report, ReportingRole } from './records';

export const REPORTING_ROLES = ['publisher', 'assistant', 'regular'] as const;

export const DEFAULT_GOAL_HOURS: Record<ReportingRole, number | null> = {
  publisher: null,
  assistant: 30,
  regular: 50,
};

/** The goals that a publisher can choose for a month as assistant. */
export const ASSISTANT_MONTH_GOALS = [15, 30] as const;

export interface MonthRole {
  reportingRole: ReportingRole;
  /** Null for an empty goal and for a goal of 0. */
  goalHours: number | null;
}

/** The role that the secretary set for `month`. Months before the first period use that period. */
export function getAssignedRole(member: Pick<Member, 'roleHistory'>, month: Month): MonthRole {
  const { reportingRole, monthlyGoalHours } = member.roleHistory.reduce((current, period) =>
    period.fromMonth <= month ? period : current,
  );
  return { reportingRole, goalHours: monthlyGoalHours || null };
}

/** A submitted report keeps its own role, so that a later role change does not rewrite it. */
export function getMonthRole(
  member: Member,
  month: Month,
  setting: MonthSetting | null,
  submittedReport: Report | null,
): MonthRole {
  const assignedRole = getAssignedRole(member, month);
  const role: MonthRole =
    assignedRole.reportingRole === 'publisher' && setting?.assistantGoalHours
      ? { reportingRole: 'assistant', goalHours: setting.assistantGoalHours }
      : assignedRole;

  if (submittedReport && submittedReport.reportingRole !== role.reportingRole) {
    const { reportingRole } = submittedReport;
    return { reportingRole, goalHours: DEFAULT_GOAL_HOURS[reportingRole] };
  }
  return role;
}
