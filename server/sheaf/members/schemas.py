from uuid import UUID

from sheaf.domain.enums import Language, ReportingRole, Role
from sheaf.domain.roles import RolePeriod
from sheaf.schemas import Instant, Month, Schema


class Congregation(Schema):
    id: UUID
    name: str
    code: str
    deadline_day: int
    timezone: str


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
