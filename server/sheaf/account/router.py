from fastapi import APIRouter

from sheaf.account import service
from sheaf.account.schemas import PasswordRequest, ProfileUpdateRequest
from sheaf.auth.dependencies import AUTH_ERROR_RESPONSES, CurrentMember, CurrentSession
from sheaf.dependencies import Context, Database
from sheaf.errors import RateLimitedError, describe_errors
from sheaf.members.schemas import Member

router = APIRouter(prefix="/me", tags=["account"], responses=AUTH_ERROR_RESPONSES)


@router.patch("")
async def update_profile(request: ProfileUpdateRequest, member: CurrentMember) -> Member:
    """Set the language of the caller's mail, and of the invitations that they send."""
    member.language = request.language
    return Member.model_validate(member)


@router.put("/password", responses=describe_errors(RateLimitedError))
async def set_password(
    request: PasswordRequest,
    member: CurrentMember,
    session: CurrentSession,
    database: Database,
    context: Context,
) -> Member:
    """Set the password and revoke the account's other sessions.

    `currentPassword` is required, unless the account has no password or the caller signed in by
    link within the last hour.
    """
    await service.set_password(database, context, session, request)
    return Member.model_validate(member)
