"""Rules that span a congregation's members. Call them while the congregation is locked."""

from collections.abc import Set
from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf import models
from sheaf.domain.enums import Role
from sheaf.errors import ConflictError, ErrorCode

MAX_MEMBERS = 2000

HAS_DELETION_REQUEST = exists().where(models.DeletionRequest.member_id == models.Member.id)


async def check_member_limit(
    database: AsyncSession, congregation_id: UUID, added_count: int
) -> None:
    result = await database.execute(
        select(func.count()).where(models.Member.congregation_id == congregation_id)
    )
    if result.scalar_one() + added_count > MAX_MEMBERS:
        raise ConflictError(
            ErrorCode.MEMBER_LIMIT_EXCEEDED, f"A congregation has at most {MAX_MEMBERS} members."
        )


async def check_emails_unused(
    database: AsyncSession, congregation_id: UUID, emails: Set[str]
) -> None:
    is_pending_deletion = await database.scalar(
        select(HAS_DELETION_REQUEST)
        .select_from(models.Member)
        .join(models.Member.account)
        .where(models.Member.congregation_id == congregation_id, models.Account.email.in_(emails))
    )
    if is_pending_deletion is None:
        return
    if is_pending_deletion:
        raise ConflictError(
            ErrorCode.DELETION_PENDING, "email belongs to a member whose deletion is still open."
        )
    raise ConflictError(ErrorCode.EMAIL_IN_USE, "email belongs to a member of this congregation.")


async def check_not_last_secretary(database: AsyncSession, member: models.Member) -> None:
    """Refuse to leave other active members without a secretary who has signed in."""
    if member.role is not Role.SECRETARY or not member.active or member.first_signed_in_at is None:
        return
    other_members = select(models.Member.id).where(
        models.Member.congregation_id == member.congregation_id,
        models.Member.id != member.id,
        models.Member.active,
    )
    other_secretaries = other_members.where(
        models.Member.role == Role.SECRETARY, models.Member.first_signed_in_at.is_not(None)
    )
    if await database.scalar(select(other_members.exists() & ~other_secretaries.exists())):
        raise ConflictError(
            ErrorCode.LAST_SECRETARY, "The member is the last secretary who has signed in."
        )
