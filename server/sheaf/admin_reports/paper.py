"""The secretary's entry, correction and withdrawal of a member's report."""

from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy.ext.asyncio import AsyncSession

from sheaf import models
from sheaf.admin_reports.schemas import PaperReportRequest
from sheaf.domain.enums import ReportStatus
from sheaf.domain.months import get_last_day, get_local_date
from sheaf.errors import ConflictError, ErrorCode, FieldError, InvalidFieldsError
from sheaf.reports.merge import set_figures, set_submission_time
from sheaf.reports.service import lock_report, save_report
from sheaf.schemas import normalize_instant

# Clock changes never skip or repeat this time.
NOON = time(12)


async def enter_report(
    database: AsyncSession,
    secretary: models.Member,
    member: models.Member,
    month: str,
    request: PaperReportRequest,
    now: datetime,
) -> None:
    congregation = secretary.congregation
    report = await lock_report(database, member, congregation, month, now)
    submitted_at = resolve_submission_time(report, request.handed_in_on, congregation.timezone, now)
    set_figures(report, request, request.reporting_role)
    set_submission_time(report, submitted_at, congregation, normalize_instant(now))
    report.prefilled_hours = None
    report.entered_by = secretary
    advance_update_time(report, now)
    await save_report(database, member, report)


async def withdraw_report(
    database: AsyncSession, member: models.Member, month: str, now: datetime
) -> None:
    """Unlike Unsubmit, this cancels no submission that is still on its way from a phone."""
    report = await lock_report(database, member, member.congregation, month, now)
    if report.status is ReportStatus.DRAFT:
        return
    if report.counted_month is not None:
        # The report that replaces it would inherit `counted_month`, and so never be counted.
        raise ConflictError(ErrorCode.REPORT_ALREADY_COUNTED, "The report has a countedMonth.")
    report.status = ReportStatus.DRAFT
    report.submitted_at = report.received_at = None
    report.entered_by = None
    advance_update_time(report, now)
    await save_report(database, member, report)


def resolve_submission_time(
    report: models.Report, handed_in_on: date, timezone: str, now: datetime
) -> datetime:
    """A correction that keeps the date keeps the stored instant, and with it the status."""
    if report.submitted_at and get_local_date(report.submitted_at, timezone) == handed_in_on:
        return report.submitted_at
    if not get_last_day(report.month) <= handed_in_on <= get_local_date(now, timezone):
        message = "must be between the last day of month and today"
        raise InvalidFieldsError([FieldError(path="handedInOn", message=message)])
    return normalize_instant(min(datetime.combine(handed_in_on, NOON, ZoneInfo(timezone)), now))


def advance_update_time(report: models.Report, now: datetime) -> None:
    # The stored edit may come from a phone whose clock is ahead of the server's.
    report.updated_at = max(normalize_instant(now), report.updated_at + timedelta(milliseconds=1))
