"""Allocation of the server timestamps that order a congregation's writes for pulls."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

MICROSECONDS_PER_SECOND = 1_000_000

_ADVANCE_TIMESTAMP = text("""
    UPDATE congregations
    SET last_sync_timestamp = greatest(:clock_timestamp, last_sync_timestamp) + :record_count
    WHERE id = :congregation_id
    RETURNING last_sync_timestamp
""")


async def allocate_sync_timestamps(
    database: AsyncSession, congregation_id: UUID, record_count: int, now: datetime
) -> range:
    """Reserve `record_count` timestamps, and lock the congregation's row until commit.

    The lock makes commit order equal timestamp order, so a pull cannot skip a row. Call this
    before reading the rows to be changed: it also serializes read-modify-write sequences.
    """
    result = await database.execute(
        _ADVANCE_TIMESTAMP,
        {
            "congregation_id": congregation_id,
            "clock_timestamp": int(now.timestamp() * MICROSECONDS_PER_SECOND),
            "record_count": record_count,
        },
    )
    last_timestamp: int = result.scalar_one()
    return range(last_timestamp - record_count + 1, last_timestamp + 1)
