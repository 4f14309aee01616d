from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf import models
from sheaf.auth.rate_limits import PASSWORD_LIMIT, verify_password_attempt
from sheaf.auth.schemas import LoginRequest, SignInResponse
from sheaf.auth.sessions import create_session
from sheaf.context import AppContext
from sheaf.domain.enums import SignInMethod
from sheaf.errors import ErrorCode, ForbiddenError, UnauthorizedError
from sheaf.members.locks import lock_member
from sheaf.members.schemas import Congregation, Member
from sheaf.notifications.changes import Audience, ChangeScope, publish_change


async def verify_credentials(
    database: AsyncSession, context: AppContext, request: LoginRequest
) -> models.Member:
    """Return the active member that `request` identifies, with `account` and `congregation`."""
    congregation_id = await database.scalar(
        select(models.Congregation.id).where(models.Congregation.code == request.congregation_code)
    )
    await PASSWORD_LIMIT.lock_key(database, context, request.email)
    account = await database.scalar(
        select(models.Account).where(models.Account.email == request.email)
    )
    # An unknown code fails and counts like a wrong password, or the limit would confirm a guess.
    password_hash = account.password_hash if account and congregation_id else None
    is_verified = await verify_password_attempt(
        database, context, request.email, request.password, password_hash
    )
    if account is None or not is_verified:
        raise UnauthorizedError(
            ErrorCode.INVALID_CREDENTIALS, "congregationCode, email or password is wrong."
        )

    member = await lock_member(
        database,
        models.Member.congregation_id == congregation_id,
        models.Member.account_id == account.id,
    )
    if member is None or not member.active:
        raise ForbiddenError(ErrorCode.NOT_A_MEMBER, "The account is not an active member.")
    return member


async def sign_in_member(
    database: AsyncSession, context: AppContext, member: models.Member, method: SignInMethod
) -> SignInResponse:
    now = context.clock.get_now()
    if member.first_signed_in_at is None:
        member.first_signed_in_at = now
        await publish_change(
            database, member.congregation_id, Audience.SECRETARIES, ChangeScope.ADMIN
        )
    return SignInResponse(
        token=create_session(database, member, method, context.settings.token_secret, now),
        member=Member.model_validate(member),
        congregation=Congregation.model_validate(member.congregation),
    )
