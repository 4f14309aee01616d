"""The rules that tie visits to their contact."""

from collections.abc import Iterable, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf import models
from sheaf.errors import ErrorCode
from sheaf.sync.batch import Batch, build_batch
from sheaf.sync.records import Contact, Visit
from sheaf.sync.tables import VISITS
from sheaf.sync.timestamps import allocate_sync_timestamps


async def build_visit_batch(
    database: AsyncSession, member_id: UUID, visits: Sequence[Visit]
) -> Batch[Visit]:
    """A visit needs one of the member's contacts, and is stored deleted if that one is deleted."""
    if not visits:
        return Batch(keys=[], changes={})
    result = await database.execute(
        select(models.Contact.id, models.Contact.deleted).where(
            models.Contact.member_id == member_id,
            models.Contact.id.in_({visit.contact_id for visit in visits}),
        )
    )
    is_contact_deleted = {row.id: row.deleted for row in result}
    for visit in visits:
        if is_contact_deleted.get(visit.contact_id):
            visit.mark_deleted()

    batch = await build_batch(database, VISITS, member_id, visits)
    for visit in list(batch.changes.values()):
        if visit.contact_id not in is_contact_deleted:
            batch.reject_change(visit.id, ErrorCode.CONTACT_NOT_FOUND)
    return batch


async def delete_orphaned_visits(
    database: AsyncSession, member: models.Member, contacts: Iterable[Contact], now: datetime
) -> None:
    """Delete the remaining visits of those `contacts` that are deleted."""
    deletion_times = {contact.id: contact.updated_at for contact in contacts if contact.deleted}
    if not deletion_times:
        return
    rows = await database.scalars(
        select(models.Visit).where(
            models.Visit.member_id == member.id,
            models.Visit.contact_id.in_(deletion_times),
            ~models.Visit.deleted,
        )
    )
    visits = [Visit.model_validate(row) for row in rows]
    for visit in visits:
        visit.mark_deleted()
        visit.updated_at = max(visit.updated_at, deletion_times[visit.contact_id])
    timestamps = await allocate_sync_timestamps(database, member.congregation_id, len(visits), now)
    await VISITS.save_records(database, member.id, visits, iter(timestamps))
