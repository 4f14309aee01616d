"""Re-encrypts stored values with the first of ENCRYPTION_KEYS, so the others can be removed."""

from sqlalchemy import select, tuple_, update
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker

from sheaf import models
from sheaf.encryption import ENCRYPTED_TYPES

BATCH_SIZE = 100


async def reencrypt_table(
    session_factory: async_sessionmaker[AsyncSession], model: type[models.Base]
) -> int:
    table = model.__table__
    encrypted_columns = [column for column in table.c if isinstance(column.type, ENCRYPTED_TYPES)]
    if not encrypted_columns:
        return 0
    key_columns = list(table.primary_key)
    # The row locks keep a running server's concurrent edit from being overwritten.
    first_query = (
        select(*key_columns, *encrypted_columns)
        .order_by(*key_columns)
        .limit(BATCH_SIZE)
        .with_for_update(key_share=True)
    )
    query = first_query
    row_count = 0
    while True:
        async with session_factory.begin() as database:
            # The column types decrypt on read, and encrypt with the first key on write.
            rows = [dict(row) for row in (await database.execute(query)).mappings()]
            if not rows:
                return row_count
            await database.execute(update(model), rows)
        row_count += len(rows)
        last_key = tuple(rows[-1][column.name] for column in key_columns)
        query = first_query.where(tuple_(*key_columns) > last_key)


async def reencrypt_database(session_factory: async_sessionmaker[AsyncSession]) -> int:
    """Return the number of rows written. After an interruption it is safe to run this again."""
    row_count = 0
    for mapper in models.Base.registry.mappers:
        row_count += await reencrypt_table(session_factory, mapper.class_)
    return row_count
