from uuid import UUID

from sheaf.domain.enums import AccessStatus, Language, ReportingRole, Role
from sheaf.domain.roles import RolePeriod
from sheaf.schemas import (
    EmailAddress,
    Hours,
    Instant,
    Month,
    Name,
    Schema,
)


class Congregation(Schema):
    """`syncEpoch` changes when a backup is restored. A phone then sends all its records again."""

    id: UUID
    name: str
    code: str
    deadline_day: int
    timezone: str
    sync_epoch: UUID


class MemberBase(Schema):
    """The fields that both the member and their secretary see."""

    id: UUID
    congregation_id: UUID
    display_name: str
    email: str | None
    role: Role
    reporting_role: ReportingRole
    monthly_goal_hours: int | None
    role_history: list[RolePeriod]
    first_report_month: Month
    group_name: str | None
    active: bool
    created_at: Instant


class Member(MemberBase):
    """`reportingRole` and `monthlyGoalHours` are those of the last period in `roleHistory`."""

    language: Language
    has_password: bool


class AdminMember(MemberBase):
    """Holds nothing of the account but its address, since other congregations may share it."""

    access_status: AccessStatus


class MemberCreateRequest(Schema):
    """A member without `email` reports on paper. `reportingRole` applies to a secretary only.

    If omitted, `monthlyGoalHours` is the role's default and `firstReportMonth` the month due next.
    """

    display_name: Name
    email: EmailAddress | None = None
    role: Role = Role.PUBLISHER
    reporting_role: ReportingRole | None = None
    monthly_goal_hours: Hours | None = None
    first_report_month: Month | None = None
    group_name: Name | None = None


class MemberUpdateRequest(Schema):
    """An omitted field is unchanged. Null clears `email`, `monthlyGoalHours` and `groupName`.

    A change of role or goal applies from `fromMonth`, by default the current month.
    """

    display_name: Name | None = None
    email: EmailAddress | None = None
    role: Role | None = None
    reporting_role: ReportingRole | None = None
    monthly_goal_hours: Hours | None = None
    from_month: Month | None = None
    first_report_month: Month | None = None
    group_name: Name | None = None
    active: bool | None = None
