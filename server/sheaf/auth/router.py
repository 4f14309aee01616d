from fastapi import APIRouter, status

from sheaf.auth import service
from sheaf.auth.dependencies import AUTH_ERROR_RESPONSES, CurrentSession
from sheaf.auth.schemas import LoginRequest, SignInResponse
from sheaf.auth.sessions import revoke_session
from sheaf.dependencies import Context, Database
from sheaf.domain.enums import SignInMethod

router = APIRouter(prefix="/auth", tags=["auth"], responses=AUTH_ERROR_RESPONSES)


@router.post("/login")
async def log_in(request: LoginRequest, database: Database, context: Context) -> SignInResponse:
    """Sign in with a password. The code and the address ignore case and surrounding spaces."""
    member = await service.verify_credentials(database, request)
    return service.sign_in_member(database, context, member, SignInMethod.PASSWORD)


@router.post("/logout", status_code=status.HTTP_204_NO_CONTENT)
async def log_out(session: CurrentSession, database: Database) -> None:
    """Revoke the caller's session."""
    await revoke_session(database, session)
