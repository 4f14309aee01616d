"""The step between restoring a backup and starting the server."""

from sqlalchemy import delete, func, update
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf import models
from sheaf.auth.sessions import revoke_sessions


async def finish_restore(database: AsyncSession) -> None:
    # Random, because a counter would repeat its value if one backup were restored twice.
    await database.execute(update(models.Congregation).values(sync_epoch=func.gen_random_uuid()))
    # The backup also holds the sessions and links that were revoked or used after it was taken.
    await revoke_sessions(database)
    await database.execute(delete(models.SignInToken))
