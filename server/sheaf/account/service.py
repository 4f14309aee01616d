from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf import models
from sheaf.account.schemas import PasswordRequest
from sheaf.auth.passwords import hash_password
from sheaf.auth.rate_limits import PASSWORD_LIMIT, verify_password_attempt
from sheaf.auth.sessions import revoke_sessions
from sheaf.context import AppContext
from sheaf.domain.enums import SignInMethod
from sheaf.errors import ErrorCode, ForbiddenError

PASSWORD_RESET_WINDOW = timedelta(hours=1)


def can_reset_password(session: models.MemberSession, now: datetime) -> bool:
    is_recent = now < session.created_at + PASSWORD_RESET_WINDOW
    return session.sign_in_method is SignInMethod.LINK and is_recent


async def verify_current_password(
    database: AsyncSession, context: AppContext, account: models.Account, password: str | None
) -> None:
    """Refuse with 403, because the app takes a 401 for the end of its session."""
    if password is None:
        raise ForbiddenError(ErrorCode.CURRENT_PASSWORD_REQUIRED, "currentPassword is required.")
    if not await verify_password_attempt(
        database, context, account.email, password, account.password_hash
    ):
        raise ForbiddenError(ErrorCode.WRONG_PASSWORD, "currentPassword is wrong.")


async def set_password(
    database: AsyncSession,
    context: AppContext,
    session: models.MemberSession,
    request: PasswordRequest,
) -> None:
    """Set the account's password, and revoke its other sessions in every congregation."""
    account = await database.get_one(models.Account, session.member.account_id)
    await PASSWORD_LIMIT.lock_key(database, context, account.email)
    await database.refresh(account)
    if account.password_hash is not None and not can_reset_password(
        session, context.clock.get_now()
    ):
        await verify_current_password(database, context, account, request.current_password)

    account.password_hash = await hash_password(request.new_password)
    member_ids = select(models.Member.id).filter_by(account_id=account.id)
    await revoke_sessions(
        database,
        models.MemberSession.member_id.in_(member_ids),
        models.MemberSession.id != session.id,
    )
