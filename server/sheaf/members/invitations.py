"""Invitations are mailed after their members are committed, so a mail outage loses no member."""

from collections.abc import Iterable
from datetime import timedelta
from functools import partial
from uuid import UUID

from fastapi import BackgroundTasks
from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf import models
from sheaf.auth.links import create_link
from sheaf.auth.rate_limits import INVITATION_LIMIT
from sheaf.context import AppContext
from sheaf.domain.enums import AccessStatus, Language
from sheaf.mail.delivery import Deliveries, deliver_message, start_deliveries, wait_for_failures
from sheaf.mail.messages import build_invitation_message
from sheaf.members.locks import lock_member
from sheaf.notifications.changes import Audience, ChangeScope, publish_change

INVITATION_LIFETIME = timedelta(days=7)


def can_invite_member(member: models.Member) -> bool:
    return member.active and member.access_status not in (AccessStatus.PAPER, AccessStatus.JOINED)


async def send_invitation(context: AppContext, member_id: UUID) -> bool:
    """Mail an invitation in the member's language, store the outcome and return it."""
    async with context.session_factory.begin() as database:
        member = await lock_member(database, models.Member.id == member_id)
        if member is None or not can_invite_member(member):
            return False
        link = create_link(database, context, member, INVITATION_LIFETIME)

    is_sent = await deliver_message(context.mailer, build_invitation_message(member, link))

    async with context.session_factory.begin() as database:
        await database.execute(
            update(models.Member)
            # The address may have been corrected during the delivery.
            .filter_by(id=member.id, account_id=member.account_id)
            .values(invited_at=context.clock.get_now() if is_sent else None)
        )
        await publish_change(
            database, member.congregation_id, Audience.SECRETARIES, ChangeScope.ADMIN
        )
    return is_sent


def start_invitations(context: AppContext, member_ids: Iterable[UUID]) -> Deliveries:
    """Start mailing committed members. Pass the result to `wait_for_failures`."""
    return start_deliveries(partial(send_invitation, context), member_ids)


async def invite_member(
    database: AsyncSession,
    context: AppContext,
    background_tasks: BackgroundTasks,
    member: models.Member,
    language: Language,
) -> None:
    """Commit the request, mail `member` in `language`, and refresh `member.access_status`."""
    # Counted by congregation, so that the limit says nothing about another one's invitations.
    limit_key = f"{member.congregation_id}:{member.email}"
    await INVITATION_LIMIT.consume_attempt(database, context, limit_key)
    member.language = language
    await database.commit()
    await wait_for_failures(start_invitations(context, [member.id]), background_tasks)
    await database.refresh(member, ["invited_at"])
