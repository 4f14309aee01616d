from datetime import date, datetime

from sqlalchemy import Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped

from sheaf.domain.enums import PushKind
from sheaf.models.base import Base, MonthText, OwnerId, PrimaryKey


class PushMessage(Base):
    """A deadline notice or a secretary's reminder about the report for `month`.

    Inserting the row claims the work among workers: a member gets one message of each kind a day,
    and one deadline notice for each month.
    """

    __tablename__ = "push_messages"
    __table_args__ = (
        UniqueConstraint("member_id", "kind", "local_date"),
        Index(None, "member_id", "month", unique=True, postgresql_where=text("kind = 'deadline'")),
    )

    id: Mapped[PrimaryKey]
    member_id: Mapped[OwnerId]
    kind: Mapped[PushKind]
    month: Mapped[MonthText]
    # The date of creation in the congregation's time zone.
    local_date: Mapped[date]
    mailed_at: Mapped[datetime | None]
    acknowledged_at: Mapped[datetime | None]
