from datetime import datetime

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from sheaf.models.base import Base, CongregationId, MemberReference, PrimaryKey, SyncTimestamp


class Talk(Base):
    __tablename__ = "talks"
    __table_args__ = (Index(None, "congregation_id", "sync_timestamp"),)

    id: Mapped[PrimaryKey]
    congregation_id: Mapped[CongregationId]
    date: Mapped[datetime]
    title: Mapped[str]
    speaker: Mapped[str]
    origin_congregation: Mapped[str | None]
    updated_by: Mapped[MemberReference] = mapped_column(index=True)
    updated_at: Mapped[datetime]
    deleted: Mapped[bool]
    sync_timestamp: Mapped[SyncTimestamp]
