"""Aliases that authenticate a route. The member has `account` and `congregation` loaded."""

from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from sheaf import models
from sheaf.auth.sessions import load_session
from sheaf.dependencies import Database, get_context
from sheaf.domain.enums import Role
from sheaf.errors import ErrorCode, ForbiddenError, UnauthorizedError, describe_errors
from sheaf.notifications.changes import set_origin_session

# The `responses` of a router whose routes use these aliases.
AUTH_ERROR_RESPONSES = describe_errors(UnauthorizedError, ForbiddenError)

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def get_current_session(
    credentials: BearerCredentials, database: Database, connection: HTTPConnection
) -> models.MemberSession:
    if credentials is None:
        raise UnauthorizedError(ErrorCode.INVALID_TOKEN, "The bearer token is missing.")
    context = await get_context(connection)
    session = await load_session(
        database, credentials.credentials, context.settings.token_secret, context.clock.get_now()
    )
    set_origin_session(database, session.id)
    return session


# Also accepts a removed member, who can still sign out and request deletion.
CurrentSession = Annotated[models.MemberSession, Depends(get_current_session)]


async def get_current_member(session: CurrentSession) -> models.Member:
    if not session.member.active:
        raise ForbiddenError(ErrorCode.NOT_A_MEMBER, "The member was removed.")
    return session.member


CurrentMember = Annotated[models.Member, Depends(get_current_member)]


async def get_current_secretary(member: CurrentMember) -> models.Member:
    if member.role is not Role.SECRETARY:
        raise ForbiddenError(ErrorCode.SECRETARY_REQUIRED, "The secretary role is required.")
    return member


CurrentSecretary = Annotated[models.Member, Depends(get_current_secretary)]
