"""Congregations share accounts, so a secretary's request attaches one and never edits one."""

from collections.abc import Set
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf import models


async def upsert_accounts(database: AsyncSession, emails: Set[str]) -> dict[str, models.Account]:
    """Return the account of each address, by the same statement whether or not it existed."""
    if not emails:
        return {}
    # Sorted, so that concurrent imports lock shared accounts in the same order.
    statement = insert(models.Account).values([{"email": email} for email in sorted(emails)])
    accounts = await database.scalars(
        statement.on_conflict_do_update(
            index_elements=[models.Account.email], set_={"email": statement.excluded.email}
        ).returning(models.Account)
    )
    return {account.email: account for account in accounts}


async def release_account(database: AsyncSession, account_id: UUID) -> None:
    """Delete an account that has lost its last membership."""
    # The lock keeps another congregation from attaching a member after the check.
    account = await database.get_one(models.Account, account_id, with_for_update=True)
    if not await database.scalar(select(models.Member.id).filter_by(account_id=account_id)):
        await database.delete(account)
