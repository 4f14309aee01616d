"""Closes and reopens months. Both hold the congregation's lock, as every report write does."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf import models
from sheaf.admin_reports.queries import load_closed_months, match_received_reports
from sheaf.admin_reports.schemas import Totals
from sheaf.admin_reports.totals import compute_totals, match_counted_reports
from sheaf.errors import ConflictError, ErrorCode
from sheaf.members.locks import lock_congregation
from sheaf.notifications.changes import Audience, ChangeScope, publish_change
from sheaf.reports.service import check_report_open
from sheaf.sync.timestamps import allocate_sync_timestamps


async def close_month(
    database: AsyncSession,
    congregation: models.Congregation,
    month: str,
    expected_totals: Totals | None,
    now: datetime,
) -> None:
    check_report_open(month, congregation, now)
    await lock_congregation(database, congregation.id)
    closed_months = await load_closed_months(database, congregation.id)
    if month in closed_months:
        return

    scope = match_received_reports(congregation.id)
    totals = (await compute_totals(database, scope, [month], closed_months))[month]
    if expected_totals is not None and expected_totals != totals:
        raise ConflictError(ErrorCode.TOTALS_CHANGED, "The totals differ from expectedTotals.")
    database.add(
        models.ClosedMonth(
            congregation_id=congregation.id, month=month, closed_at=now, totals=totals.model_dump()
        )
    )
    is_included = scope & match_counted_reports([month], closed_months)
    await set_counted_month(database, congregation.id, is_included, month, now)


async def reopen_month(
    database: AsyncSession, congregation_id: UUID, month: str, now: datetime
) -> None:
    await lock_congregation(database, congregation_id)
    closed_months = await load_closed_months(database, congregation_id)
    if month not in closed_months:
        return
    if month != max(closed_months):
        raise ConflictError(ErrorCode.LATER_MONTH_CLOSED, "month is not the latest closed month.")

    await database.delete(closed_months[month])
    # This includes drafts, since an Unsubmit keeps `counted_month`.
    is_included = models.Report.counted_month == month
    await set_counted_month(database, congregation_id, is_included, None, now)


async def set_counted_month(
    database: AsyncSession,
    congregation_id: UUID,
    condition: ColumnElement[bool],
    counted_month: str | None,
    now: datetime,
) -> None:
    """Leave `updated_at` alone, so that an edit still pending on a phone is not superseded."""
    result = await database.scalars(
        select(models.Report.id).where(models.Report.congregation_id == congregation_id, condition)
    )
    report_ids = result.all()
    timestamps = await allocate_sync_timestamps(database, congregation_id, len(report_ids), now)
    changes = [
        {"id": report_id, "counted_month": counted_month, "sync_timestamp": timestamp}
        for report_id, timestamp in zip(report_ids, timestamps, strict=True)
    ]
    if changes:
        await database.execute(update(models.Report), changes)
    await publish_change(database, congregation_id, Audience.SECRETARIES, ChangeScope.ADMIN)
