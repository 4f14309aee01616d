from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from sheaf import models
from sheaf.errors import ErrorCode, ForbiddenError
from sheaf.notifications.changes import Audience, ChangeScope, publish_change
from sheaf.sync.conflicts import Outcome, get_stale_edit_outcome
from sheaf.sync.timestamps import allocate_sync_timestamps
from sheaf.talks.schemas import Talk, TalkRequest, TalkResponse

TOMBSTONE_VALUES = {"title": "", "speaker": "", "origin_congregation": None, "deleted": True}


async def save_talk(
    database: AsyncSession,
    secretary: models.Member,
    talk_id: UUID,
    content: TalkRequest | None,
    updated_at: datetime,
    now: datetime,
) -> TalkResponse:
    """Store `content`, or a tombstone if it is None, unless the stored edit is later."""
    congregation_id = secretary.congregation_id
    [sync_timestamp] = await allocate_sync_timestamps(database, congregation_id, 1, now)
    values = content.model_dump() | {"deleted": False} if content else TOMBSTONE_VALUES

    talk = await database.get(models.Talk, talk_id)
    if talk is None:
        if content is None:
            return TalkResponse(outcome=Outcome.APPLIED, talk=None)
        talk = models.Talk(id=talk_id, congregation_id=congregation_id)
        database.add(talk)
    elif talk.congregation_id != congregation_id:
        raise ForbiddenError(ErrorCode.NOT_OWNER, "The talk belongs to another congregation.")
    elif updated_at <= talk.updated_at:
        has_same_values = all(getattr(talk, name) == value for name, value in values.items())
        outcome = get_stale_edit_outcome(has_same_values and updated_at == talk.updated_at)
        return TalkResponse(outcome=outcome, talk=Talk.model_validate(talk))

    for name, value in values.items():
        setattr(talk, name, value)
    talk.updated_at = updated_at
    talk.updated_by = secretary.id
    talk.sync_timestamp = sync_timestamp
    await publish_change(database, congregation_id, Audience.CONGREGATION, ChangeScope.RECORDS)
    return TalkResponse(outcome=Outcome.APPLIED, talk=Talk.model_validate(talk))
