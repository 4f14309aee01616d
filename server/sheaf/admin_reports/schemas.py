from uuid import UUID

from sheaf.domain.enums import AccessStatus, ReportingRole, ReportStatus
from sheaf.reports.schemas import ReportFigures
from sheaf.schemas import CalendarDate, Instant, Month, Schema


class RoleTotals(Schema):
    """`hours` is always 0 for publishers, whose hours are not totalled."""

    participant_count: int
    hours: int
    return_visits: int
    studies: int


class Totals(Schema):
    """`activeMemberCount` is the number who took part in this month or the five before it."""

    publisher: RoleTotals
    assistant: RoleTotals
    regular: RoleTotals
    active_member_count: int


class MonthTotals(Schema):
    month: str
    totals: Totals


class ReceivedReport(Schema):
    """`memberId` and `displayName` are null once the member's data is deleted."""

    id: UUID
    member_id: UUID | None
    display_name: str | None
    group_name: str | None
    month: Month
    status: ReportStatus
    reporting_role: ReportingRole
    participated: bool
    hours: int
    credit_hours: int
    return_visits: int
    studies: int
    comments: str | None
    submitted_at: Instant
    entered_by_name: str | None
    counted_month: Month | None


class MissingMember(Schema):
    """`reportingRole` is the member's role in the requested month."""

    id: UUID
    display_name: str
    group_name: str | None
    reporting_role: ReportingRole
    access_status: AccessStatus


class MonthClosure(Schema):
    """`hasLaterChanges` is true if a counted report no longer agrees with the stored totals."""

    closed_at: Instant
    can_reopen: bool
    has_later_changes: bool


class AdminReportsResponse(Schema):
    """`carriedReports` belong to earlier, closed months and count in this month's `totals`."""

    month: Month
    received_reports: list[ReceivedReport]
    missing_members: list[MissingMember]
    carried_reports: list[ReceivedReport]
    totals: Totals
    closure: MonthClosure | None
    # Where this month's reports count while they have no `countedMonth`.
    next_open_month: str
    group_names: list[str]


class CloseMonthRequest(Schema):
    """With `expectedTotals`, the month closes only if those are still its totals."""

    expected_totals: Totals | None = None


class PaperReportRequest(ReportFigures):
    """`handedInOn` is a date in the congregation's time zone."""

    reporting_role: ReportingRole
    handed_in_on: CalendarDate


class RecordMonth(Schema):
    month: Month
    reporting_role: ReportingRole
    report: ReceivedReport | None


class RecordTotals(Schema):
    participated_month_count: int
    assistant_month_count: int
    hours: int
    credit_hours: int
    studies: int


class MemberRecord(Schema):
    member_id: UUID
    display_name: str
    group_name: str | None
    months: list[RecordMonth]
    totals: RecordTotals
