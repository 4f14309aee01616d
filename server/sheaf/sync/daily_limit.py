"""A member's entries for one date hold at most 24 hours, whichever phones saved them."""

from collections import Counter
from datetime import date
from uuid import UUID

from sqlalchemy import any_, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf import models
from sheaf.errors import ErrorCode
from sheaf.sync.batch import Batch
from sheaf.sync.records import MINUTES_PER_DAY, LogEntry

_columns = models.LogEntry.__table__.c
_SELECT_DAILY_MINUTES = (
    select(_columns.date, func.sum(_columns.minutes))
    .where(
        _columns.member_id == bindparam("member_id"),
        _columns.date == any_(bindparam("dates")),
        ~_columns.deleted,
    )
    .group_by(_columns.date)
)


def count_minutes(entry: LogEntry) -> int:
    return 0 if entry.deleted else entry.minutes


def is_increase(entry: LogEntry, replaced: LogEntry | None) -> bool:
    previous_minutes = count_minutes(replaced) if replaced and replaced.date == entry.date else 0
    return count_minutes(entry) > previous_minutes


def list_excess_entries(batch: Batch[LogEntry], stored_minutes: Counter[date]) -> list[LogEntry]:
    """Return the changes that pass the limit, after all reductions are applied."""
    daily_minutes = stored_minutes.copy()
    for entry in batch.replaced.values():
        daily_minutes[entry.date] -= count_minutes(entry)

    increases = []
    for key, entry in batch.changes.items():
        if is_increase(entry, batch.replaced.get(key)):
            increases.append(entry)
        else:
            daily_minutes[entry.date] += count_minutes(entry)

    excess_entries = []
    for entry in increases:
        if daily_minutes[entry.date] + entry.minutes > MINUTES_PER_DAY:
            excess_entries.append(entry)
        else:
            daily_minutes[entry.date] += entry.minutes
    return excess_entries


async def enforce_daily_limit(
    database: AsyncSession, member_id: UUID, batch: Batch[LogEntry]
) -> None:
    dates = list({entry.date for entry in batch.changes.values()})
    if not dates:
        return
    result = await database.execute(_SELECT_DAILY_MINUTES, {"member_id": member_id, "dates": dates})
    stored_minutes = Counter(dict(result.all()))
    # A rejection keeps the stored version of that entry, so the totals are computed again.
    while excess_entries := list_excess_entries(batch, stored_minutes):
        for entry in excess_entries:
            batch.reject_change(entry.id, ErrorCode.DAILY_LIMIT_EXCEEDED)
