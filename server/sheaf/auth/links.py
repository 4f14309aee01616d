"""Single-use sign-in links.

A link proves control of the address that it was sent to. Creating one, using one and changing a
member's address all lock the member's row, so a link never opens another address's account.
"""

import base64
import hashlib
import secrets
import textwrap
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf import models
from sheaf.auth.schemas import MagicLinkRequest
from sheaf.context import AppContext
from sheaf.errors import ErrorCode, ForbiddenError, UnauthorizedError
from sheaf.mail.delivery import deliver_message
from sheaf.mail.messages import SignInLink, build_magic_link_message
from sheaf.members.locks import lock_member

MAGIC_LINK_LIFETIME = timedelta(minutes=15)
TOKEN_BYTES = 10
TOKEN_GROUP_LENGTH = 4
# Base32 has no 0, 1 or 8, so a typed one stands for the letter that it resembles.
TYPED_TOKEN_TRANSLATION = str.maketrans("018", "OIB", "- ")


def generate_token() -> str:
    characters = base64.b32encode(secrets.token_bytes(TOKEN_BYTES)).decode()
    return "-".join(textwrap.wrap(characters, TOKEN_GROUP_LENGTH))


def hash_token(token: str) -> bytes:
    return hashlib.sha256(token.upper().translate(TYPED_TOKEN_TRANSLATION).encode()).digest()


def create_link(
    database: AsyncSession, context: AppContext, member: models.Member, lifetime: timedelta
) -> SignInLink:
    """`member` must come from `lock_member`."""
    token = generate_token()
    expires_at = context.clock.get_now() + lifetime
    database.add(
        models.SignInToken(token_hash=hash_token(token), member_id=member.id, expires_at=expires_at)
    )
    url = f"{context.settings.public_url}/link?language={member.language}#{token}"
    return SignInLink(url, token, lifetime)


async def revoke_links(database: AsyncSession, member_id: UUID) -> None:
    await database.execute(delete(models.SignInToken).filter_by(member_id=member_id))


async def send_magic_link(context: AppContext, request: MagicLinkRequest) -> None:
    """Mail a link if `request` identifies an active member, and otherwise do nothing."""
    congregation_id = select(models.Congregation.id).filter_by(code=request.congregation_code)
    account_id = select(models.Account.id).filter_by(email=request.email)
    async with context.session_factory.begin() as database:
        member = await lock_member(
            database,
            models.Member.congregation_id == congregation_id.scalar_subquery(),
            models.Member.account_id == account_id.scalar_subquery(),
        )
        if member is None or not member.active:
            return
        link = create_link(database, context, member, MAGIC_LINK_LIFETIME)
    await deliver_message(context.mailer, build_magic_link_message(member, link))


async def consume_token(database: AsyncSession, token: str, now: datetime) -> models.Member:
    """Delete `token` and return its active member, with `account` and `congregation`."""
    is_valid_token = (models.SignInToken.token_hash == hash_token(token)) & (
        models.SignInToken.expires_at > now
    )
    member_id = select(models.SignInToken.member_id).where(is_valid_token)
    member = await lock_member(database, models.Member.id == member_id.scalar_subquery())
    deleted_hash = await database.scalar(
        delete(models.SignInToken).where(is_valid_token).returning(models.SignInToken.token_hash)
    )
    if member is None or deleted_hash is None:
        raise UnauthorizedError(ErrorCode.INVALID_LINK, "token is unknown, used or expired.")
    if not member.active:
        raise ForbiddenError(ErrorCode.NOT_A_MEMBER, "The member was removed.")
    return member
