"""Push messages about a missing report. /ws cannot wake a closed app, so each is also mailed."""

from collections.abc import Sequence
from datetime import datetime
from functools import partial
from uuid import UUID

from sqlalchemy import ColumnElement, exists, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from sheaf import models
from sheaf.context import AppContext
from sheaf.domain.enums import PushKind, ReportStatus
from sheaf.domain.months import get_local_date
from sheaf.mail.delivery import deliver_message, finish_deliveries, start_deliveries
from sheaf.mail.messages import build_missing_report_message
from sheaf.notifications.changes import MemberChannel, notify_members

_HAS_REPORT = exists().where(
    models.Report.member_id == models.PushMessage.member_id,
    models.Report.month == models.PushMessage.month,
    models.Report.status != ReportStatus.DRAFT,
)


async def create_pushes(
    database: AsyncSession,
    congregation: models.Congregation,
    members: Sequence[models.Member],
    kind: PushKind,
    month: str,
    now: datetime,
) -> None:
    """Queue a message for each of `members` who has an account and got none of `kind` today."""
    local_date = get_local_date(now, congregation.timezone)
    # Sorted, so that concurrent workers claim the rows in the same order and cannot deadlock.
    member_ids = sorted(member.id for member in members if member.account_id)
    if not member_ids:
        return
    claimed_member_ids = await database.scalars(
        insert(models.PushMessage).on_conflict_do_nothing().returning(models.PushMessage.member_id),
        [
            {"member_id": member_id, "kind": kind, "month": month, "local_date": local_date}
            for member_id in member_ids
        ],
    )
    await notify_members(database, MemberChannel.PUSH, claimed_member_ids)


async def list_open_pushes(
    context: AppContext, condition: ColumnElement[bool]
) -> list[tuple[models.PushMessage, bool]]:
    """Return (message, is from today), oldest first, for the reports that are still missing."""
    now = context.clock.get_now()
    async with context.session_factory() as database:
        result = await database.execute(
            select(models.PushMessage, models.Congregation.timezone)
            .join_from(models.PushMessage, models.Member)
            .join(models.Member.congregation)
            .where(condition, models.Member.active, ~_HAS_REPORT)
            .order_by(models.PushMessage.local_date)
        )
    return [(push, push.local_date == get_local_date(now, timezone)) for push, timezone in result]


async def list_waiting_pushes(context: AppContext, member_id: UUID) -> list[models.PushMessage]:
    """A deadline notice expires with its day, and a reminder replaces its month's earlier ones."""
    pushes = await list_open_pushes(context, models.PushMessage.member_id == member_id)
    latest_pushes = {
        (push.kind, push.month): push
        for push, is_from_today in pushes
        if is_from_today or push.kind is PushKind.REMINDER
    }
    return [push for push in latest_pushes.values() if push.acknowledged_at is None]


async def acknowledge_push(context: AppContext, member_id: UUID, push_id: UUID) -> None:
    async with context.session_factory.begin() as database:
        await database.execute(
            update(models.PushMessage)
            .filter_by(id=push_id, member_id=member_id)
            .values(acknowledged_at=context.clock.get_now())
        )


async def mail_push(context: AppContext, push_id: UUID) -> bool:
    """Mail a message unless another worker has. Return False if the delivery failed."""
    update_push = update(models.PushMessage).filter_by(id=push_id)
    # Setting `mailed_at` claims the mail without holding a connection during the delivery.
    async with context.session_factory.begin() as database:
        push = await database.scalar(
            update_push.filter_by(mailed_at=None)
            .values(mailed_at=context.clock.get_now())
            .returning(models.PushMessage)
        )
        if push is None:
            return True
        member = await database.get_one(
            models.Member,
            push.member_id,
            options=[joinedload(models.Member.account), joinedload(models.Member.congregation)],
        )
    if member.account is None:
        return False

    message = build_missing_report_message(member, push.kind, push.month)
    is_sent = await deliver_message(context.mailer, message)
    if not is_sent:
        async with context.session_factory.begin() as database:
            await database.execute(update_push.values(mailed_at=None))
    return is_sent


async def mail_unsent_pushes(context: AppContext) -> None:
    """Mail today's new messages, and retry those whose delivery failed."""
    pushes = await list_open_pushes(context, models.PushMessage.mailed_at.is_(None))
    push_ids = [push.id for push, is_from_today in pushes if is_from_today]
    await finish_deliveries(start_deliveries(partial(mail_push, context), push_ids))
