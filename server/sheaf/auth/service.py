from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from sheaf import models
from sheaf.auth.passwords import verify_password
from sheaf.auth.schemas import LoginRequest, SignInResponse
from sheaf.auth.sessions import create_session
from sheaf.context import AppContext
from sheaf.domain.enums import SignInMethod
from sheaf.errors import ErrorCode, ForbiddenError, UnauthorizedError
from sheaf.members.schemas import Congregation, Member


async def verify_credentials(database: AsyncSession, request: LoginRequest) -> models.Member:
    """Return the active member that `request` identifies, with `account` and `congregation`."""
    congregation_id = await database.scalar(
        select(models.Congregation.id).where(models.Congregation.code == request.congregation_code)
    )
    account = await database.scalar(
        select(models.Account).where(models.Account.email == request.email)
    )
    is_verified = await verify_password(
        request.password, account.password_hash if account else None
    )
    if congregation_id is None or account is None or not is_verified:
        raise UnauthorizedError(
            ErrorCode.INVALID_CREDENTIALS, "congregationCode, email or password is wrong."
        )

    member = await database.scalar(
        select(models.Member)
        .filter_by(congregation_id=congregation_id, account_id=account.id, active=True)
        .options(joinedload(models.Member.account), joinedload(models.Member.congregation))
    )
    if member is None:
        raise ForbiddenError(ErrorCode.NOT_A_MEMBER, "The account is not an active member.")
    return member


def sign_in_member(
    database: AsyncSession, context: AppContext, member: models.Member, method: SignInMethod
) -> SignInResponse:
    now = context.clock.now()
    member.first_signed_in_at = member.first_signed_in_at or now
    return SignInResponse(
        token=create_session(database, member, method, context.settings.token_secret, now),
        member=Member.model_validate(member),
        congregation=Congregation.model_validate(member.congregation),
    )
