from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sheaf.domain.enums import AccessStatus, DeletionStatus, Language, ReportingRole, Role
from sheaf.domain.roles import RolePeriod
from sheaf.models.base import (
    Base,
    CongregationId,
    MonthText,
    PrimaryKey,
    RoleHistory,
    SyncTimestamp,
)


class Congregation(Base):
    __tablename__ = "congregations"
    __table_args__ = (CheckConstraint("deadline_day BETWEEN 1 AND 28", name="deadline_day"),)

    id: Mapped[PrimaryKey]
    name: Mapped[str]
    code: Mapped[str] = mapped_column(String(6), unique=True)
    deadline_day: Mapped[int]
    timezone: Mapped[str]
    last_sync_timestamp: Mapped[SyncTimestamp] = mapped_column(default=0)
    sync_epoch: Mapped[UUID] = mapped_column(default=uuid4)


class Account(Base):
    """Credentials, shared by a person's memberships."""

    __tablename__ = "accounts"

    id: Mapped[PrimaryKey]
    # In lower case, as the EmailAddress field type returns it.
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str | None]


class Member(Base):
    __tablename__ = "members"
    __table_args__ = (
        UniqueConstraint("congregation_id", "account_id"),
        CheckConstraint("jsonb_array_length(role_history) > 0", name="role_history"),
    )

    id: Mapped[PrimaryKey]
    congregation_id: Mapped[CongregationId]
    # NULL for a member who reports on paper.
    account_id: Mapped[UUID | None] = mapped_column(ForeignKey("accounts.id"), index=True)
    display_name: Mapped[str]
    role: Mapped[Role]
    role_history: Mapped[list[RolePeriod]] = mapped_column(RoleHistory)
    first_report_month: Mapped[MonthText]
    group_name: Mapped[str | None]
    language: Mapped[Language] = mapped_column(default=Language.EN)
    active: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[datetime]
    # When the mail server accepted the latest invitation to the current address.
    invited_at: Mapped[datetime | None]
    first_signed_in_at: Mapped[datetime | None]

    congregation: Mapped[Congregation] = relationship(lazy="raise")
    account: Mapped[Account | None] = relationship(lazy="raise")

    @property
    def reporting_role(self) -> ReportingRole:
        return self.role_history[-1].reporting_role

    @property
    def monthly_goal_hours(self) -> int | None:
        return self.role_history[-1].monthly_goal_hours

    @property
    def email(self) -> str | None:
        return self.account.email if self.account else None

    @property
    def has_password(self) -> bool:
        return self.account is not None and self.account.password_hash is not None

    @property
    def access_status(self) -> AccessStatus:
        if self.account_id is None:
            return AccessStatus.PAPER
        if self.first_signed_in_at is not None:
            return AccessStatus.JOINED
        return AccessStatus.INVITED if self.invited_at else AccessStatus.INVITATION_UNSENT


class DeletionRequest(Base):
    __tablename__ = "deletion_requests"

    id: Mapped[PrimaryKey]
    # Not a foreign key: the id outlives the member, so that their tokens get `member_deleted`.
    member_id: Mapped[UUID] = mapped_column(unique=True)
    status: Mapped[DeletionStatus] = mapped_column(default=DeletionStatus.OPEN, index=True)
    requested_at: Mapped[datetime]
