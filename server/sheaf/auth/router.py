from fastapi import APIRouter, BackgroundTasks, Response, status

from sheaf import models
from sheaf.auth import links, service
from sheaf.auth.dependencies import AUTH_ERROR_RESPONSES, CurrentSession
from sheaf.auth.rate_limits import MAGIC_LINK_LIMIT
from sheaf.auth.schemas import LoginRequest, MagicLinkRequest, SignInResponse, VerifyRequest
from sheaf.auth.sessions import revoke_sessions
from sheaf.dependencies import Context, Database
from sheaf.domain.enums import SignInMethod
from sheaf.errors import RateLimitedError, describe_errors

router = APIRouter(prefix="/auth", tags=["auth"], responses=AUTH_ERROR_RESPONSES)


@router.post("/login", responses=describe_errors(RateLimitedError))
async def log_in(request: LoginRequest, database: Database, context: Context) -> SignInResponse:
    """Sign in with a password. The code and the address ignore case and surrounding spaces."""
    member = await service.verify_credentials(database, context, request)
    return await service.sign_in_member(database, context, member, SignInMethod.PASSWORD)


@router.post(
    "/magic",
    status_code=status.HTTP_202_ACCEPTED,
    response_class=Response,
    responses=describe_errors(RateLimitedError),
)
async def request_magic_link(
    request: MagicLinkRequest,
    database: Database,
    context: Context,
    background_tasks: BackgroundTasks,
) -> None:
    """Mail a sign-in link to an active member.

    The member is looked up after the response, so neither it nor its timing reveals an account.
    """
    await MAGIC_LINK_LIMIT.consume_attempt(database, context, request.email)
    background_tasks.add_task(links.send_magic_link, context, request)


@router.post("/verify")
async def verify_link(
    request: VerifyRequest, database: Database, context: Context
) -> SignInResponse:
    """Sign in with the single-use token of a magic link or an invitation."""
    member = await links.consume_token(database, request.token, context.clock.get_now())
    return await service.sign_in_member(database, context, member, SignInMethod.LINK)


@router.post("/logout", status_code=status.HTTP_204_NO_CONTENT)
async def log_out(session: CurrentSession, database: Database) -> None:
    """Revoke the caller's session."""
    await revoke_sessions(database, models.MemberSession.id == session.id)
