import type { Schemas } from '../../api/schemas';
import { getChangedFields } from '../../domain/edits';
import type { AdminMember, Month, ReportingRole, Role } from '../../domain/records';

export interface MemberFormValues {
  displayName: string;
  email: string;
  role: Role;
  reportingRole: ReportingRole;
  /** 0 for no goal. */
  goalHours: number;
  /** The month from which a changed reporting role or goal applies. */
  fromMonth: Month;
  firstReportMonth: Month;
  groupName: string;
}

export function getInitialValues(
  member: AdminMember | undefined,
  currentMonth: Month,
  nextDueMonth: Month,
): MemberFormValues {
  // The form shows the last period, so editing a planned change must not move it to an earlier month.
  const lastChangeMonth = member?.roleHistory.slice(1).at(-1)?.fromMonth ?? currentMonth;
  return {
    displayName: member?.displayName ?? '',
    email: member?.email ?? '',
    role: member?.role ?? 'publisher',
    reportingRole: member?.reportingRole ?? 'publisher',
    goalHours: member?.monthlyGoalHours ?? 0,
    fromMonth: lastChangeMonth > currentMonth ? lastChangeMonth : currentMonth,
    firstReportMonth: member?.firstReportMonth ?? nextDueMonth,
    groupName: member?.groupName ?? '',
  };
}

type RoleValues = Pick<MemberFormValues, 'reportingRole' | 'goalHours'>;

export function startsRolePeriod(values: RoleValues, initialValues: RoleValues): boolean {
  return (
    values.reportingRole !== initialValues.reportingRole ||
    values.goalHours !== initialValues.goalHours
  );
}

export function buildCreateRequest(values: MemberFormValues): Schemas['MemberCreateRequest'] {
  return {
    displayName: values.displayName.trim(),
    email: values.email.trim() || null,
    role: values.role,
    reportingRole: values.reportingRole,
    monthlyGoalHours: values.goalHours || null,
    firstReportMonth: values.firstReportMonth,
    groupName: values.groupName.trim() || null,
  };
}

/** Holds only what was edited, so that it does not undo another secretary's changes. */
export function buildUpdateRequest(
  values: MemberFormValues,
  initialValues: MemberFormValues,
): Schemas['MemberUpdateRequest'] {
  const fields = buildCreateRequest(values);
  const changes = getChangedFields({ initial: buildCreateRequest(initialValues), edited: fields });
  const { reportingRole, monthlyGoalHours } = fields;
  return startsRolePeriod(values, initialValues)
    ? { ...changes, reportingRole, monthlyGoalHours, fromMonth: values.fromMonth }
    : changes;
}
