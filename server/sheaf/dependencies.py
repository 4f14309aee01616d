"""Dependency aliases for routes. The providers are async so that they skip the thread pool.

They call `get_context` directly, because FastAPI resolves a nested dependency anew at each use.
"""

from collections.abc import AsyncIterator
from datetime import datetime
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.context import AppContext


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]


async def get_database(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    """Yield the request's transaction, which commits on return and rolls back on an exception.

    A GET writes nothing, so it gets a session without a transaction.
    """
    context = await get_context(connection)
    if connection.scope.get("method") == "GET":
        async with context.read_session_factory() as database:
            yield database
    else:
        async with context.session_factory() as database:
            yield database
            await database.commit()


# The default scope would commit after the response, so a failed commit would answer 200.
Database = Annotated[AsyncSession, Depends(get_database, scope="function")]


async def get_current_time(connection: HTTPConnection) -> datetime:
    return (await get_context(connection)).clock.get_now()


Now = Annotated[datetime, Depends(get_current_time)]
