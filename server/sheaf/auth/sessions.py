"""Session tokens: a signed JWT that names a revocable row in `sessions`."""

from datetime import datetime, timedelta
from functools import lru_cache
from uuid import UUID, uuid4

import jwt
from pydantic import SecretStr
from sqlalchemy import ColumnElement, bindparam, delete, exists, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from sheaf import models
from sheaf.domain.enums import SignInMethod
from sheaf.errors import ErrorCode, UnauthorizedError
from sheaf.notifications.changes import MemberChannel, notify_members

SESSION_LIFETIME = timedelta(days=180)
TOKEN_ALGORITHM = "HS256"
VERIFIED_TOKEN_CACHE_SIZE = 4096

# PyJWT would compare `exp` with the system time; `load_session` uses the injected clock.
_jwt_codec = jwt.PyJWT(
    {"require": ["exp", "sub", "jti"], "verify_exp": False, "enforce_minimum_key_length": True}
)

# Built once, because every authenticated request executes it.
_SELECT_SESSION = (
    select(models.MemberSession)
    .where(models.MemberSession.id == bindparam("session_id"))
    .options(
        joinedload(models.MemberSession.member, innerjoin=True).options(
            joinedload(models.Member.congregation, innerjoin=True),
            joinedload(models.Member.account),
        )
    )
)


def load_signing_key(token_secret: SecretStr) -> jwt.Key:
    return jwt.Key.load(token_secret.get_secret_value(), TOKEN_ALGORITHM)


def create_session(
    database: AsyncSession,
    member: models.Member,
    sign_in_method: SignInMethod,
    token_secret: SecretStr,
    now: datetime,
) -> str:
    """Add a session for `member` and return its token."""
    session = models.MemberSession(
        id=uuid4(),
        member_id=member.id,
        sign_in_method=sign_in_method,
        created_at=now,
        expires_at=now + SESSION_LIFETIME,
    )
    database.add(session)
    claims = {"sub": str(member.id), "jti": str(session.id), "exp": session.expires_at}
    return _jwt_codec.encode(claims, load_signing_key(token_secret), TOKEN_ALGORITHM)


@lru_cache(maxsize=VERIFIED_TOKEN_CACHE_SIZE)
def verify_token(token: str, token_secret: SecretStr) -> tuple[UUID, UUID]:
    """Check the signature and return the member id and the session id.

    The result can be cached because expiry and revocation are read from the session's row.
    """
    try:
        claims = _jwt_codec.decode(token, load_signing_key(token_secret), [TOKEN_ALGORITHM])
    except jwt.InvalidTokenError:
        raise UnauthorizedError(ErrorCode.INVALID_TOKEN, "The token is invalid.") from None
    return UUID(claims["sub"]), UUID(claims["jti"])


async def load_session(
    database: AsyncSession, token: str, token_secret: SecretStr, now: datetime
) -> models.MemberSession:
    """Return the session of `token` with its member, account and congregation, in one query."""
    member_id, session_id = verify_token(token, token_secret)
    session = await database.scalar(_SELECT_SESSION, {"session_id": session_id})
    if session is not None and now < session.expires_at:
        return session

    has_deletion_request = exists().where(models.DeletionRequest.member_id == member_id)
    if await database.scalar(select(has_deletion_request)):
        raise UnauthorizedError(ErrorCode.MEMBER_DELETED, "The member's data is deleted.")
    raise UnauthorizedError(ErrorCode.INVALID_TOKEN, "The token is expired or revoked.")


async def revoke_sessions(database: AsyncSession, *conditions: ColumnElement[bool]) -> None:
    """Delete the matching sessions, and close their sockets on commit."""
    member_ids = await database.scalars(
        delete(models.MemberSession).where(*conditions).returning(models.MemberSession.member_id)
    )
    await notify_members(database, MemberChannel.ACCESS, member_ids)
