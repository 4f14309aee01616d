from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from sheaf import models
from sheaf.notifications.changes import ChangeScope, publish_change
from sheaf.photos.service import delete_unreferenced_photos
from sheaf.sync.batch import build_batch
from sheaf.sync.contacts import build_visit_batch, delete_orphaned_visits
from sheaf.sync.daily_limit import enforce_daily_limit
from sheaf.sync.schemas import PushRequest, PushResponse
from sheaf.sync.tables import CONTACTS, LOG_ENTRIES, MONTH_SETTINGS, VISITS
from sheaf.sync.timestamps import allocate_sync_timestamps


async def apply_push(
    database: AsyncSession, member: models.Member, request: PushRequest, now: datetime
) -> PushResponse:
    timestamps = iter(
        await allocate_sync_timestamps(database, member.congregation_id, request.record_count, now)
    )

    entries = await build_batch(database, LOG_ENTRIES, member.id, request.log_entries)
    await enforce_daily_limit(database, member.id, entries)
    await LOG_ENTRIES.save_records(database, member.id, entries.changes.values(), timestamps)

    settings = await build_batch(database, MONTH_SETTINGS, member.id, request.month_settings)
    await MONTH_SETTINGS.save_records(database, member.id, settings.changes.values(), timestamps)

    # Contacts are written first, because a visit in the same push may refer to one of them.
    contacts = await build_batch(database, CONTACTS, member.id, request.contacts)
    await CONTACTS.save_records(database, member.id, contacts.changes.values(), timestamps)

    visits = await build_visit_batch(database, member.id, request.visits)
    await VISITS.save_records(database, member.id, visits.changes.values(), timestamps)

    if contacts.replaced:
        await delete_orphaned_visits(database, member, contacts.changes.values(), now)
        await delete_unreferenced_photos(database, member.id)

    batches = (entries, contacts, visits, settings)
    if any(batch.changes for batch in batches):
        await publish_change(database, member.congregation_id, member.id, ChangeScope.RECORDS)
    return PushResponse(
        results=[result for batch in batches for result in batch.list_results()],
        log_entries=list(entries.superseding.values()),
        contacts=list(contacts.superseding.values()),
        visits=list(visits.superseding.values()),
        month_settings=list(settings.superseding.values()),
    )
