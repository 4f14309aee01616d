"""Stores a member's report, whether they sent it or the secretary entered it."""

from datetime import UTC, datetime, timedelta

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from sheaf import models
from sheaf.domain.deadlines import is_report_open
from sheaf.domain.enums import ReportingRole, ReportStatus
from sheaf.domain.roles import get_report_role
from sheaf.errors import ConflictError, ErrorCode
from sheaf.notifications.changes import Audience, ChangeScope, publish_change
from sheaf.reports.merge import merge_submission, merge_unsubmit, set_figures, set_submission_time
from sheaf.reports.schemas import Report, ReportFigures, ReportRequest, ReportResponse
from sheaf.schemas import normalize_instant
from sheaf.sync.timestamps import allocate_sync_timestamps

UNIX_EPOCH = datetime.fromtimestamp(0, UTC)


async def lock_report(
    database: AsyncSession,
    member: models.Member,
    congregation: models.Congregation,
    month: str,
    now: datetime,
) -> models.Report:
    """Return the report for writing. A new one is a draft that any edit replaces."""
    if not is_report_open(month, now, congregation.timezone):
        raise ConflictError(ErrorCode.REPORT_NOT_OPEN, "A report opens on its month's last day.")
    [sync_timestamp] = await allocate_sync_timestamps(database, congregation.id, 1, now)
    stored_report = await database.scalar(
        select(models.Report)
        .filter_by(member_id=member.id, month=month)
        .options(joinedload(models.Report.entered_by))
    )
    report = stored_report or models.Report(
        congregation_id=congregation.id,
        member_id=member.id,
        month=month,
        status=ReportStatus.DRAFT,
        updated_at=UNIX_EPOCH,
    )
    report.sync_timestamp = sync_timestamp
    return report


async def load_report_role(
    database: AsyncSession, member: models.Member, month: str
) -> ReportingRole:
    is_assistant_month = exists().where(
        models.MonthSetting.member_id == member.id,
        models.MonthSetting.month == month,
        models.MonthSetting.assistant_goal_hours.is_not(None),
        ~models.MonthSetting.deleted,
    )
    result = await database.execute(select(is_assistant_month))
    return get_report_role(member.role_history, month, result.scalar_one())


async def save_report(database: AsyncSession, member: models.Member, report: models.Report) -> None:
    database.add(report)
    await database.flush()
    await publish_change(database, member.congregation_id, member.id, ChangeScope.RECORDS)
    await publish_change(database, member.congregation_id, Audience.SECRETARIES, ChangeScope.ADMIN)


async def receive_report(
    database: AsyncSession, member: models.Member, request: ReportRequest, now: datetime
) -> ReportResponse:
    role = await load_report_role(database, member, request.month)
    report = await lock_report(database, member, member.congregation, request.month, now)
    merge_request = merge_unsubmit if request.status == "draft" else merge_submission
    outcome = merge_request(report, request, role, member.congregation, normalize_instant(now))
    await save_report(database, member, report)
    return ReportResponse(outcome=outcome, report=Report.model_validate(report))


async def enter_report(
    database: AsyncSession,
    secretary: models.Member,
    member: models.Member,
    month: str,
    figures: ReportFigures,
    submitted_at: datetime | None,
    now: datetime,
) -> models.Report:
    """Store the secretary's entry or correction, which replaces whatever is stored.

    `submitted_at` is when the report was handed in. None keeps the stored time, or uses `now`.
    """
    now = normalize_instant(now)
    role = await load_report_role(database, member, month)
    report = await lock_report(database, member, secretary.congregation, month, now)
    set_figures(report, figures, role)
    report.prefilled_hours = None
    report.entered_by = secretary
    # The stored edit may come from a phone whose clock is ahead of the server's.
    report.updated_at = max(now, report.updated_at + timedelta(milliseconds=1))
    submitted_at = min(submitted_at or report.submitted_at or now, now)
    set_submission_time(report, submitted_at, secretary.congregation, now)
    await save_report(database, member, report)
    return report
