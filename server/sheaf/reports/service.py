"""Stores a member's report, whether they sent it or the secretary entered it."""

from collections.abc import Collection
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from sheaf import models
from sheaf.domain.deadlines import is_report_open
from sheaf.domain.enums import ReportingRole, ReportStatus
from sheaf.domain.roles import get_report_role
from sheaf.errors import ConflictError, ErrorCode
from sheaf.notifications.changes import Audience, ChangeScope, publish_change
from sheaf.reports.merge import merge_submission, merge_unsubmit
from sheaf.reports.schemas import Report, ReportRequest, ReportResponse
from sheaf.schemas import normalize_instant
from sheaf.sync.timestamps import allocate_sync_timestamps

UNIX_EPOCH = datetime.fromtimestamp(0, UTC)

# Built once, because most members submit on the same evening.
_SELECT_REPORT = (
    select(models.Report)
    .filter_by(member_id=bindparam("member_id"), month=bindparam("month"))
    .options(joinedload(models.Report.entered_by))
)


def check_report_open(month: str, congregation: models.Congregation, now: datetime) -> None:
    if not is_report_open(month, now, congregation.timezone):
        raise ConflictError(ErrorCode.REPORT_NOT_OPEN, "A report opens on its month's last day.")


async def lock_report(
    database: AsyncSession,
    member: models.Member,
    congregation: models.Congregation,
    month: str,
    now: datetime,
) -> models.Report:
    """Return the report for writing. A new one is a draft that any edit replaces."""
    check_report_open(month, congregation, now)
    [sync_timestamp] = await allocate_sync_timestamps(database, congregation.id, 1, now)
    stored_report = await database.scalar(_SELECT_REPORT, {"member_id": member.id, "month": month})
    report = stored_report or models.Report(
        congregation_id=congregation.id,
        member_id=member.id,
        month=month,
        status=ReportStatus.DRAFT,
        updated_at=UNIX_EPOCH,
    )
    report.sync_timestamp = sync_timestamp
    return report


async def load_assistant_months(
    database: AsyncSession, member_ids: Collection[UUID], months: Collection[str]
) -> set[tuple[UUID, str]]:
    """Return the (member id, month) pairs for which a member chose to serve as an assistant."""
    result = await database.execute(
        select(models.MonthSetting.member_id, models.MonthSetting.month).where(
            models.MonthSetting.member_id.in_(member_ids),
            models.MonthSetting.month.in_(months),
            models.MonthSetting.assistant_goal_hours.is_not(None),
            ~models.MonthSetting.deleted,
        )
    )
    return {(member_id, month) for member_id, month in result}


async def load_report_role(
    database: AsyncSession, member: models.Member, month: str
) -> ReportingRole:
    assistant_months = await load_assistant_months(database, [member.id], [month])
    return get_report_role(member.role_history, month, bool(assistant_months))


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
