"""A member's private records, which only they can read."""

import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from sheaf.domain.enums import ContactStatus
from sheaf.encryption import EncryptedBytes, EncryptedText, EncryptedTextList
from sheaf.models.base import Base, MonthText, OwnerId, PrimaryKey, SyncTimestamp


class LogEntry(Base):
    __tablename__ = "log_entries"
    __table_args__ = (
        Index(None, "member_id", "sync_timestamp"),
        Index(None, "member_id", "date"),
        CheckConstraint("minutes BETWEEN 0 AND 1440", name="minutes"),
        CheckConstraint("return_visits >= 0", name="return_visits"),
    )

    id: Mapped[PrimaryKey]
    member_id: Mapped[OwnerId]
    date: Mapped[datetime.date]
    minutes: Mapped[int]
    return_visits: Mapped[int]
    note: Mapped[str | None] = mapped_column(EncryptedText)
    is_credit: Mapped[bool]
    updated_at: Mapped[datetime.datetime]
    deleted: Mapped[bool]
    sync_timestamp: Mapped[SyncTimestamp]


class Contact(Base):
    __tablename__ = "contacts"
    __table_args__ = (Index(None, "member_id", "sync_timestamp"),)

    id: Mapped[PrimaryKey]
    member_id: Mapped[OwnerId]
    label: Mapped[str] = mapped_column(EncryptedText)
    address: Mapped[str] = mapped_column(EncryptedText)
    # Not a foreign key: a contact syncs before its photo is uploaded.
    photo_id: Mapped[UUID | None]
    topics: Mapped[list[str]] = mapped_column(EncryptedTextList)
    next_visit_at: Mapped[datetime.date | None]
    status: Mapped[ContactStatus]
    updated_at: Mapped[datetime.datetime]
    deleted: Mapped[bool]
    sync_timestamp: Mapped[SyncTimestamp]


class Visit(Base):
    __tablename__ = "visits"
    __table_args__ = (Index(None, "member_id", "sync_timestamp"),)

    id: Mapped[PrimaryKey]
    member_id: Mapped[OwnerId]
    contact_id: Mapped[UUID] = mapped_column(
        ForeignKey("contacts.id", ondelete="CASCADE"), index=True
    )
    date: Mapped[datetime.date]
    topic: Mapped[str] = mapped_column(EncryptedText)
    note: Mapped[str | None] = mapped_column(EncryptedText)
    updated_at: Mapped[datetime.datetime]
    deleted: Mapped[bool]
    sync_timestamp: Mapped[SyncTimestamp]


class Photo(Base):
    """The owner is part of the key, so one member's photo id cannot collide with another's."""

    __tablename__ = "photos"

    member_id: Mapped[OwnerId] = mapped_column(primary_key=True)
    id: Mapped[PrimaryKey]
    content: Mapped[bytes] = mapped_column(EncryptedBytes)


class MonthSetting(Base):
    __tablename__ = "month_settings"
    __table_args__ = (
        CheckConstraint("assistant_goal_hours IN (15, 30)", name="assistant_goal_hours"),
        CheckConstraint("prior_hours >= 0", name="prior_hours"),
    )

    member_id: Mapped[OwnerId] = mapped_column(primary_key=True)
    month: Mapped[MonthText] = mapped_column(primary_key=True)
    assistant_goal_hours: Mapped[int | None]
    prior_hours: Mapped[int | None]
    updated_at: Mapped[datetime.datetime]
    deleted: Mapped[bool]
    sync_timestamp: Mapped[SyncTimestamp]
