"""Publishes change notifications to all workers through PostgreSQL NOTIFY."""

from collections.abc import Iterable
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.schemas import Schema

CHANGE_CHANNEL = "sheaf_changes"

_ORIGIN_SESSION_KEY = "origin_session_id"
_NOTIFY = text("SELECT pg_notify(:channel, :payload)")
_NOTIFY_MEMBERS = text(
    "SELECT pg_notify(:channel, CAST(id AS text)) FROM unnest(CAST(:member_ids AS uuid[])) AS id"
)


class ChangeScope(StrEnum):
    """`records` asks for a sync, and `admin` for a refetch of the secretary's screens."""

    RECORDS = auto()
    ADMIN = auto()


class Audience(StrEnum):
    SECRETARIES = auto()
    CONGREGATION = auto()


class MemberChannel(StrEnum):
    """Channels whose payload is the id of a member, whose sockets then reread the database."""

    # A session was revoked, or the member's role or `active` may have changed.
    ACCESS = "sheaf_access"
    # A push message was queued.
    PUSH = "sheaf_pushes"


class ChangeEvent(Schema):
    """The JSON payload on CHANGE_CHANNEL."""

    congregation_id: UUID
    # A UUID is the id of a single member.
    audience: Audience | UUID
    scope: ChangeScope
    # The session that wrote, which is not notified. None for a job or a command.
    origin_session_id: UUID | None


def set_origin_session(database: AsyncSession, session_id: UUID) -> None:
    """Attribute the changes published through `database` to the authenticated session."""
    database.info[_ORIGIN_SESSION_KEY] = session_id


async def publish_change(
    database: AsyncSession, congregation_id: UUID, audience: Audience | UUID, scope: ChangeScope
) -> None:
    """Notify `audience`, a group or one member's id, if and when the transaction commits."""
    event = ChangeEvent(
        congregation_id=congregation_id,
        audience=audience,
        scope=scope,
        origin_session_id=database.info.get(_ORIGIN_SESSION_KEY),
    )
    await database.execute(_NOTIFY, {"channel": CHANGE_CHANNEL, "payload": event.model_dump_json()})


async def notify_members(
    database: AsyncSession, channel: MemberChannel, member_ids: Iterable[UUID]
) -> None:
    """Signal every socket of `member_ids`, if and when the transaction commits."""
    await database.execute(_NOTIFY_MEMBERS, {"channel": channel, "member_ids": list(member_ids)})
