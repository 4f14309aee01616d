from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sheaf.domain.enums import ReportingRole, ReportStatus
from sheaf.encryption import EncryptedText
from sheaf.models.base import (
    Base,
    CongregationId,
    MemberReference,
    MonthText,
    PrimaryKey,
    SyncTimestamp,
)
from sheaf.models.members import Member


class Report(Base):
    __tablename__ = "reports"
    __table_args__ = (
        UniqueConstraint("member_id", "month"),
        Index(None, "member_id", "sync_timestamp"),
        Index(None, "congregation_id", "month"),
        Index(None, "congregation_id", "counted_month"),
        CheckConstraint("(status = 'draft') = (submitted_at IS NULL)", name="submitted_at"),
        CheckConstraint("LEAST(hours, credit_hours, return_visits, studies) >= 0", name="figures"),
    )

    id: Mapped[PrimaryKey]
    congregation_id: Mapped[CongregationId]
    # NULL once the member's data is deleted.
    member_id: Mapped[MemberReference]
    # One random id for all reports of a deleted member, who thus still counts as one active member.
    anonymous_id: Mapped[UUID | None]
    month: Mapped[MonthText]
    status: Mapped[ReportStatus]
    participated: Mapped[bool]
    hours: Mapped[int]
    # NULL if the secretary entered the figures.
    prefilled_hours: Mapped[int | None]
    credit_hours: Mapped[int]
    return_visits: Mapped[int]
    studies: Mapped[int]
    comments: Mapped[str | None] = mapped_column(EncryptedText)
    reporting_role: Mapped[ReportingRole]
    submitted_at: Mapped[datetime | None]
    received_at: Mapped[datetime | None]
    # The `updated_at` of the latest Unsubmit, which cancels every submission up to that instant.
    unsubmitted_at: Mapped[datetime | None]
    entered_by_id: Mapped[MemberReference] = mapped_column(index=True)
    # The closed month whose totals include this report. Only reopening clears it, not Unsubmit.
    counted_month: Mapped[MonthText | None]
    updated_at: Mapped[datetime]
    sync_timestamp: Mapped[SyncTimestamp]

    member: Mapped[Member | None] = relationship(lazy="raise", foreign_keys="Report.member_id")
    entered_by: Mapped[Member | None] = relationship(
        lazy="raise", foreign_keys="Report.entered_by_id"
    )

    @property
    def entered_by_name(self) -> str | None:
        return self.entered_by.display_name if self.entered_by else None


class ClosedMonth(Base):
    __tablename__ = "closed_months"

    congregation_id: Mapped[CongregationId] = mapped_column(primary_key=True)
    month: Mapped[MonthText] = mapped_column(primary_key=True)
    closed_at: Mapped[datetime]
    # The totals as they were sent. Later corrections to reports don't change them.
    totals: Mapped[dict[str, object]] = mapped_column(JSONB)
