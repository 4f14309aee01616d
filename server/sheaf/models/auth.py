from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column, relationship

from sheaf.domain.enums import SignInMethod
from sheaf.models.base import Base, OwnerId, PrimaryKey
from sheaf.models.members import Member


class MemberSession(Base):
    """One sign-in on one phone. Deleting the row revokes its token."""

    __tablename__ = "sessions"

    id: Mapped[PrimaryKey]
    member_id: Mapped[OwnerId] = mapped_column(index=True)
    sign_in_method: Mapped[SignInMethod]
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]

    member: Mapped[Member] = relationship(lazy="raise")


class SignInToken(Base):
    """The token of a magic link or an invitation. Using it deletes the row."""

    __tablename__ = "sign_in_tokens"

    token_hash: Mapped[bytes] = mapped_column(primary_key=True)
    member_id: Mapped[OwnerId] = mapped_column(index=True)
    expires_at: Mapped[datetime]


class RateLimitAttempt(Base):
    """An attempt that counts toward a rate limit until `expires_at`."""

    __tablename__ = "rate_limit_attempts"

    id: Mapped[PrimaryKey]
    # A hash of the limit's name and the e-mail address, which need not have an account.
    key_hash: Mapped[bytes] = mapped_column(index=True)
    expires_at: Mapped[datetime]
