from uuid import UUID

from fastapi import APIRouter, status

from sheaf.auth.dependencies import AUTH_ERROR_RESPONSES, CurrentSecretary, CurrentSession
from sheaf.deletion.schemas import DeletionRequest
from sheaf.deletion.service import create_deletion_request
from sheaf.dependencies import Database, Now
from sheaf.domain.enums import AccessStatus
from sheaf.errors import ConflictError, ErrorCode, describe_errors
from sheaf.members.service import get_member_for_update

router = APIRouter(
    tags=["deletion"], responses=AUTH_ERROR_RESPONSES | describe_errors(ConflictError)
)


@router.post("/deletion-requests", status_code=status.HTTP_201_CREATED)
async def request_own_deletion(
    session: CurrentSession, database: Database, now: Now
) -> DeletionRequest:
    """Revoke the caller's sessions now, and delete their data after 24 hours.

    A removed member can call this too.
    """
    member = await get_member_for_update(
        database, session.member.congregation_id, session.member_id
    )
    return DeletionRequest.model_validate(await create_deletion_request(database, member, now))


@router.post("/admin/members/{id}/deletion-request", status_code=status.HTTP_201_CREATED)
async def request_member_deletion(
    id: UUID, secretary: CurrentSecretary, database: Database, now: Now
) -> DeletionRequest:
    """File the request for a member who cannot: one who is removed or reports on paper."""
    member = await get_member_for_update(database, secretary.congregation_id, id)
    if member.active and member.access_status is not AccessStatus.PAPER:
        raise ConflictError(
            ErrorCode.MEMBER_NOT_REMOVED, "A member with an email must be removed first."
        )
    return DeletionRequest.model_validate(await create_deletion_request(database, member, now))
