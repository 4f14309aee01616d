from functools import partial

import asyncpg
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine

POOL_SIZE = 10


def create_database_engine(database_url: str) -> AsyncEngine:
    return create_async_engine(
        "postgresql+asyncpg://",
        # asyncpg parses the URL itself, so libpq parameters such as sslmode work.
        async_creator=partial(asyncpg.connect, database_url),
        pool_size=POOL_SIZE,
        # Bound values hold personal data, which must not reach the log through an exception.
        hide_parameters=True,
    )
