"""The job that completes deletion requests.

Deleting the member's row deletes all that they own, through ON DELETE CASCADE. Reports and talks
belong to the congregation, so they stay and lose their reference to the member.
"""

from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf import models
from sheaf.context import AppContext
from sheaf.domain.enums import DeletionStatus, ReportStatus
from sheaf.members.accounts import release_account
from sheaf.members.locks import lock_congregation
from sheaf.notifications.changes import Audience, ChangeScope, publish_change
from sheaf.sync.timestamps import allocate_sync_timestamps

PURGE_DELAY = timedelta(hours=24)


async def purge_due_members(context: AppContext) -> None:
    """Complete each due request in a transaction of its own. The row lock claims it."""
    now = context.clock.get_now()
    claim_request = (
        select(models.DeletionRequest)
        .filter_by(status=DeletionStatus.OPEN)
        .where(models.DeletionRequest.requested_at <= now - PURGE_DELAY)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    async with context.session_factory() as database:
        while request := await database.scalar(claim_request):
            await purge_member(database, request.member_id, now)
            request.status = DeletionStatus.DONE
            await database.commit()


async def purge_member(database: AsyncSession, member_id: UUID, now: datetime) -> None:
    member = await database.get_one(models.Member, member_id)
    await lock_congregation(database, member.congregation_id)
    await anonymize_reports(database, member.id)
    await resync_entered_reports(database, member, now)
    await database.execute(delete(models.Member).filter_by(id=member.id))
    if member.account_id is not None:
        await release_account(database, member.account_id)
    await publish_change(database, member.congregation_id, Audience.SECRETARIES, ChangeScope.ADMIN)


async def anonymize_reports(database: AsyncSession, member_id: UUID) -> None:
    await database.execute(
        delete(models.Report).filter_by(member_id=member_id, status=ReportStatus.DRAFT)
    )
    await database.execute(
        update(models.Report)
        .filter_by(member_id=member_id)
        .values(member_id=None, anonymous_id=uuid4(), comments=None)
    )


async def resync_entered_reports(
    database: AsyncSession, member: models.Member, now: datetime
) -> None:
    """Make other members pull the reports that `member` entered, as their copies hold the name."""
    result = await database.scalars(select(models.Report).filter_by(entered_by_id=member.id))
    reports = result.all()
    timestamps = await allocate_sync_timestamps(database, member.congregation_id, len(reports), now)
    for report, timestamp in zip(reports, timestamps, strict=True):
        report.sync_timestamp = timestamp
