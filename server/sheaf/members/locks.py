"""Row locks, held until commit. To avoid deadlocks, lock a congregation before its member."""

from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from sheaf import models


async def lock_congregation(database: AsyncSession, congregation_id: UUID) -> None:
    """Serialize the changes whose rules span several members."""
    await database.execute(
        select(models.Congregation.id).filter_by(id=congregation_id).with_for_update(key_share=True)
    )


async def lock_member(
    database: AsyncSession, *conditions: ColumnElement[bool]
) -> models.Member | None:
    """Return the matching member as it is once locked, with `account` and `congregation`."""
    members = await database.scalars(
        select(models.Member)
        .where(*conditions)
        # A join would return the account from before the wait for the lock.
        .options(selectinload(models.Member.account), selectinload(models.Member.congregation))
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    return members.one_or_none()
