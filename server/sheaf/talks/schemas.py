from uuid import UUID

from sheaf.schemas import Instant, Name, Schema, ShortText
from sheaf.sync.conflicts import Outcome


class TalkRequest(Schema):
    date: Instant
    title: Name
    speaker: ShortText
    origin_congregation: ShortText | None = None
    updated_at: Instant


class Talk(Schema):
    id: UUID
    date: Instant
    title: str
    speaker: str
    origin_congregation: str | None
    updated_by: UUID | None
    updated_at: Instant
    deleted: bool


class TalkResponse(Schema):
    """`talk` is the stored copy, or null after deleting a talk that was never stored."""

    outcome: Outcome
    talk: Talk | None
